import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatMmsi } from '@/engine/ais/mmsi';
import { getSymbolTone } from '@/engine/radar/targetAppearance';
import type { Target } from '@/engine/traffic/types';
import { formatBowCrossing, formatTargetKind, formatTargetName } from '@/i18n/format/targetText';
import { joinParts } from '@/i18n/format/text';
import { formatAge } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import { useRootNavigation } from '@/navigation/routes';
import { useConnectionState, useSetting, useTrafficSnapshot } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

import { AppText } from '../controls/AppText';
import { Card } from '../controls/Card';
import { Icon } from '../controls/Icon';
import { formatReadout, ReadoutRow } from '../controls/ReadoutRow';
import { Touchable } from '../controls/Touchable';
import { createTargetReadouts } from '../targets/targetReadouts';
import { TargetTile } from '../targets/TargetTile';

const MIN_DISPLAYED_AGE_MS = 30_000;

export function TargetStrip({ target, style }: { target: Target; style: StyleProp<ViewStyle> }) {
  const navigation = useRootNavigation();
  const { nowMs, ownShip } = useTrafficSnapshot();
  const { isDown } = useConnectionState();
  const { isCompact } = useLayout();
  const units = useSetting('units');

  const name = formatTargetName(target);
  const mmsi = formatMmsi(target.mmsi);
  const subtitle = joinParts([
    name !== mmsi && mmsi,
    formatBowCrossing(target, ownShip, units) ?? formatTargetKind(target),
  ]);
  const ageMs = nowMs - target.lastSeen;
  const { cpa, tcpa, distance, bearing, sog, cog } = createTargetReadouts(target, units, isCompact);
  const allReadouts = [cpa, tcpa, distance, bearing, sog, cog];

  return (
    <Card tone={getSymbolTone(target, isDown) === 'danger' ? 'alarm' : 'neutral'} style={style}>
      <Touchable
        testID="target-strip"
        label={[name, subtitle, ...allReadouts.map(formatReadout)].join(', ')}
        accessibilityHint={strings.radar.openDetailHint}
        onPress={() => navigation.navigate('TargetDetail', { mmsi: target.mmsi })}
        style={styles.content}
      >
        <View style={styles.header}>
          <TargetTile target={target} isConnectionDown={isDown} />
          <View style={styles.texts}>
            <View style={styles.nameRow}>
              <AppText variant="strong" numberOfLines={1} style={styles.texts}>
                {name}
              </AppText>
              {ageMs > MIN_DISPLAYED_AGE_MS && (
                <AppText variant="hint" color="caution">
                  {formatAge(ageMs)}
                </AppText>
              )}
              <Icon icon={ChevronRight} color="secondaryText" />
            </View>
            <AppText
              variant="hint"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {subtitle}
            </AppText>
          </View>
        </View>
        {isCompact ? (
          <ReadoutRow isCompact readouts={allReadouts} />
        ) : (
          <>
            <ReadoutRow readouts={[cpa, distance, sog]} />
            <ReadoutRow readouts={[tcpa, bearing, cog]} />
          </>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: 12, paddingVertical: 10, justifyContent: 'space-between' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  texts: { flex: 1 },
});
