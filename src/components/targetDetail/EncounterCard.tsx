import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { isUrgent } from '@/engine/traffic/targetOrder';
import type { Target, TrafficSnapshot } from '@/engine/traffic/types';
import { formatBowCrossing } from '@/i18n/format/targetText';
import { joinParts } from '@/i18n/format/text';
import { formatAge } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import { useSetting } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

import { AppText, useHasLargeText } from '../controls/AppText';
import { Card, CardContent } from '../controls/Card';
import { Icon } from '../controls/Icon';
import { formatReadout, ReadoutRow, type ReadoutContent } from '../controls/ReadoutRow';
import { createTargetReadouts } from '../targets/targetReadouts';

const NARROW_COLUMN_COUNT = 2;

export function EncounterCard({ target, snapshot }: { target: Target; snapshot: TrafficSnapshot }) {
  const units = useSetting('units');
  const { cpa, tcpa, distance, bearing } = createTargetReadouts(target, units);
  const tone = getTone(target);
  const color = tone === 'neutral' ? 'secondaryText' : tone;
  const headline = joinParts([
    describeState(target, snapshot.nowMs),
    formatBowCrossing(target, snapshot.ownShip, units),
  ]);

  return (
    <Card tone={tone}>
      <CardContent>
        <View style={styles.headline}>
          <Icon icon={tone === 'alarm' ? TriangleAlert : Info} color={color} size={18} />
          <AppText variant="control" color={color} style={styles.headlineText}>
            {headline}
          </AppText>
        </View>
        <ReadoutGrid
          readouts={target.isActiveBeacon ? [distance, bearing] : [cpa, tcpa, distance, bearing]}
        />
      </CardContent>
    </Card>
  );
}

function ReadoutGrid({ readouts }: { readouts: readonly ReadoutContent[] }) {
  const { isCompact, isLandscape } = useLayout();
  const hasLargeText = useHasLargeText();
  if (hasLargeText)
    return <AppText variant="strong">{readouts.map(formatReadout).join('\n')}</AppText>;

  const fitsOneRow = !isCompact || isLandscape || readouts.length <= NARROW_COLUMN_COUNT;
  if (fitsOneRow) return <ReadoutRow readouts={readouts} />;
  return (
    <>
      <ReadoutRow readouts={readouts.slice(0, NARROW_COLUMN_COUNT)} />
      <ReadoutRow readouts={readouts.slice(NARROW_COLUMN_COUNT)} />
    </>
  );
}

function getTone(target: Target): 'alarm' | 'caution' | 'neutral' {
  if (isUrgent(target)) return 'alarm';
  return target.isStale ? 'caution' : 'neutral';
}

function describeState(target: Target, nowMs: number): string {
  const { states } = strings.targetDetail;
  if (target.kind === 'distressBeacon')
    return target.isActiveBeacon ? states.distress : states.test;
  if (target.isDangerous) return states.dangerous;
  if (target.isStale) return states.formatStale(formatAge(nowMs - target.lastSeen));
  if (target.distanceNm === null) return strings.ownPosition.unknown;
  if (target.cpaNm === null) return states.unknownMotion;
  return target.tcpaMin === null ? states.opening : states.closing;
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  headlineText: { flex: 1 },
});
