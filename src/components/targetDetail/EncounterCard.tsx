import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { isUrgent } from '@/engine/traffic/targetOrder';
import type { OwnShip, Target } from '@/engine/traffic/types';
import { formatBowCrossing } from '@/i18n/format/targetText';
import { joinParts } from '@/i18n/format/text';
import { strings } from '@/i18n/strings';
import { useSetting } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

import { AppText, useHasLargeText } from '../controls/AppText';
import { Card, CardContent } from '../controls/Card';
import { Icon } from '../controls/Icon';
import { formatReadout, ReadoutRow } from '../controls/ReadoutRow';
import { createTargetReadouts } from '../targets/targetReadouts';

export function EncounterCard({ target, ownShip }: { target: Target; ownShip: OwnShip }) {
  const units = useSetting('units');
  const { cpa, tcpa, distance, bearing } = createTargetReadouts(target, units);
  const { isCompact } = useLayout();
  const hasLargeText = useHasLargeText();
  const readouts = target.isActiveBeacon ? [distance, bearing] : [cpa, tcpa, distance, bearing];
  const isAlarm = isUrgent(target);
  const color = isAlarm ? 'alarm' : 'secondaryText';

  return (
    <Card tone={isAlarm ? 'alarm' : 'neutral'}>
      <CardContent>
        <View style={styles.headline}>
          <Icon icon={isAlarm ? TriangleAlert : Info} color={color} size={18} />
          <AppText variant="control" color={color} style={styles.headlineText}>
            {joinParts([describeState(target), formatBowCrossing(target, ownShip, units)])}
          </AppText>
        </View>
        {hasLargeText ? (
          <AppText variant="strong">{readouts.map(formatReadout).join('\n')}</AppText>
        ) : (
          <ReadoutRow isCompact={isCompact} readouts={readouts} />
        )}
      </CardContent>
    </Card>
  );
}

function describeState(target: Target): string {
  const { states } = strings.targetDetail;
  if (target.kind === 'distressBeacon')
    return target.isActiveBeacon ? states.distress : states.test;
  if (target.isDangerous) return states.dangerous;
  if (target.isStale) return states.stale;
  if (target.distanceNm === null) return strings.ownPosition.unknown;
  if (target.cpaNm === null) return states.unknownMotion;
  return target.tcpaMin === null ? states.opening : states.closing;
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  headlineText: { flex: 1 },
});
