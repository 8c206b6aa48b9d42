import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { findNearestTarget } from '@/engine/traffic/targetOrder';
import { listUnlocatedBeaconMmsis } from '@/engine/traffic/trafficSnapshot';
import type { Target, TrafficSnapshot } from '@/engine/traffic/types';
import { formatInteger } from '@/i18n/en/grammar';
import { strings } from '@/i18n/strings';
import { useConnectionState, useRuntime, useSettings, useTrafficSnapshot } from '@/runtime/hooks';
import type { ConnectionState } from '@/services/connection/types';
import { useLayout } from '@/theme/useLayout';

import { describeMissingData } from '../connections/connectionPresentation';
import { AppText } from '../controls/AppText';
import { Card, Divider } from '../controls/Card';
import { ReadoutRow } from '../controls/ReadoutRow';
import { TargetRow } from '../targets/TargetRow';

const text = strings.radar;

/** Fills the strip's space while nothing is selected. */
export function TrafficSummary({ style }: { style: StyleProp<ViewStyle> }) {
  const snapshot = useTrafficSnapshot();
  const connection = useConnectionState();
  const featuredTarget = snapshot.urgentTargets[0] ?? findNearestTarget(snapshot.targets);

  if (featuredTarget !== null && !connection.isDown) {
    return (
      <Card style={[styles.summary, style]}>
        <FeaturedTarget target={featuredTarget} snapshot={snapshot} />
      </Card>
    );
  }

  const { title, hint } = describeEmptySummary(snapshot, connection);
  return (
    <Card tone={connection.isDown ? 'caution' : 'neutral'} style={[styles.emptySummary, style]}>
      <AppText variant="strong" color={connection.isDown ? 'caution' : 'primaryText'}>
        {title}
      </AppText>
      <AppText variant="hint" color="secondaryText" style={styles.hint}>
        {hint}
      </AppText>
    </Card>
  );
}

function FeaturedTarget({ target, snapshot }: { target: Target; snapshot: TrafficSnapshot }) {
  const { stores } = useRuntime();
  const { rangeNm, units } = useSettings();
  const { isCompact } = useLayout();
  const { targets, urgentTargets, nowMs } = snapshot;
  const urgentCount = urgentTargets.length + listUnlocatedBeaconMmsis(snapshot).length;
  const caption = urgentTargets.length > 0 ? text.mostUrgent : text.nearest;
  const inRangeCount = targets.filter(
    ({ distanceNm }) => distanceNm !== null && distanceNm <= rangeNm,
  ).length;

  return (
    <>
      {!isCompact && (
        <View>
          <View style={styles.counts}>
            <ReadoutRow
              readouts={[
                { label: text.targetCount, value: formatInteger(targets.length) },
                { label: text.inRangeCount, value: formatInteger(inRangeCount) },
                {
                  label: text.dangerousCount,
                  value: formatInteger(urgentCount),
                  color: urgentCount > 0 ? 'alarm' : 'primaryText',
                },
              ]}
            />
          </View>
          <Divider />
        </View>
      )}
      <View>
        <View style={styles.captions}>
          <AppText variant="caption" color="secondaryText">
            {isCompact ? text.formatCaptionWithTotal(caption, targets.length) : caption}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {strings.targets.cpaColumn}
          </AppText>
        </View>
        <TargetRow
          target={target}
          nowMs={nowMs}
          units={units}
          onPress={() => stores.radarUi.setState({ selectedMmsi: target.mmsi })}
        />
      </View>
    </>
  );
}

function describeEmptySummary({ targets }: TrafficSnapshot, connection: ConnectionState) {
  const missingData = describeMissingData(connection);
  if (missingData !== null) {
    // `noTrafficData` would contradict the targets that remain on the plot.
    const title = targets.length > 0 ? missingData.title : text.noTrafficData;
    return { title, hint: strings.connectionStatus.lostHint };
  }
  if (targets.length === 0)
    return { title: strings.targets.emptyTitle, hint: strings.targets.emptyHint };
  return { title: strings.targets.formatCount(targets.length), hint: text.noCpaHint };
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  counts: { paddingHorizontal: 12, paddingVertical: 13 },
  captions: {
    paddingHorizontal: 12,
    paddingTop: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  emptySummary: { paddingHorizontal: 12, alignItems: 'center', justifyContent: 'center', gap: 4 },
  hint: { textAlign: 'center' },
});
