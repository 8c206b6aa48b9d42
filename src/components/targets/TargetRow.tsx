import { StyleSheet, View } from 'react-native';

import { isReportOverdue } from '@/engine/traffic/staleness';
import { isFixedStation } from '@/engine/traffic/targetKind';
import { isUrgent } from '@/engine/traffic/targetOrder';
import type { Target } from '@/engine/traffic/types';
import {
  formatDirection,
  formatDistance,
  formatSpeed,
  formatTcpa,
  type Units,
} from '@/i18n/format/quantities';
import { formatTargetKind, formatTargetName, formatTargetType } from '@/i18n/format/targetText';
import { joinLabelParts, joinParts } from '@/i18n/format/text';
import { formatAge } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import type { ColorName } from '@/theme/palettes';

import { AppText, useHasLargeText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { TargetTile } from './TargetTile';

interface TargetRowProps {
  target: Target;
  nowMs: number;
  units: Units;
  tileBackground?: ColorName;
  onPress(): void;
}

export function TargetRow({ target, nowMs, units, tileBackground, onPress }: TargetRowProps) {
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? undefined : 1;
  const name = formatTargetName(target);
  const summary = formatSummary(target, nowMs, units);
  const cpa = formatDistance(target.cpaNm, units);
  const tcpa = formatTcpa(target.tcpaMin);
  const labelParts = [
    name,
    target.isDangerous && strings.targets.dangerous,
    summary,
    `${strings.quantities.cpa} ${cpa}`,
    `${strings.quantities.tcpa} ${tcpa}`,
  ];
  const urgentColor = isUrgent(target) ? 'alarm' : null;

  return (
    <Touchable label={joinLabelParts(labelParts)} onPress={onPress} style={styles.row}>
      <TargetTile target={target} background={tileBackground} />
      <View style={styles.texts}>
        <View style={!hasLargeText && styles.line}>
          <AppText
            variant="strong"
            color={target.isStale && !target.isActiveBeacon ? 'secondaryText' : 'primaryText'}
            numberOfLines={lineCount}
            style={styles.leadingText}
          >
            {name}
          </AppText>
          <AppText variant="strong" color={urgentColor ?? 'primaryText'}>
            {cpa}
          </AppText>
        </View>
        <View style={!hasLargeText && styles.line}>
          <AppText
            variant="hint"
            color="secondaryText"
            numberOfLines={lineCount}
            style={styles.leadingText}
          >
            {summary}
          </AppText>
          <AppText variant="hint" color={urgentColor ?? 'secondaryText'}>
            {tcpa}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

function formatSummary(target: Target, nowMs: number, units: Units): string {
  const typeText = formatTargetType(target) ?? formatTargetKind(target);
  const activityText = formatActivity(target, nowMs, units);
  if (target.distanceNm === null) return joinParts([typeText, activityText]);
  return joinParts([
    formatDistance(target.distanceNm, units),
    formatDirection(target.bearingDeg),
    activityText ?? typeText,
  ]);
}

/** The age of an old or critical report, else the speed. Returns null for a fresh fixed station. */
function formatActivity(target: Target, nowMs: number, units: Units): string | null {
  const isOld = target.isStale || isReportOverdue(target, nowMs);
  if (isOld || target.isActiveBeacon) return formatAge(nowMs - target.lastSeen);
  return isFixedStation(target.kind) ? null : formatSpeed(target.report.sog, units);
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    paddingHorizontal: 12,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  leadingText: { flexShrink: 1 },
});
