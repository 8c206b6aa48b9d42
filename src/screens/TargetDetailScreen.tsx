import CircleOff from 'lucide-react-native/icons/circle-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionLostNotice } from '@/components/connections/ConnectionNotices';
import { Button } from '@/components/controls/Button';
import { Divider } from '@/components/controls/Card';
import { EmptyState } from '@/components/controls/EmptyState';
import { Notice } from '@/components/controls/Notice';
import { BackButton, Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { DetailSections } from '@/components/targetDetail/DetailSections';
import { DismissBeaconButton } from '@/components/targetDetail/DismissBeaconButton';
import { EncounterCard } from '@/components/targetDetail/EncounterCard';
import { TargetHeading } from '@/components/targetDetail/TargetHeading';
import { useShowOnRadar } from '@/components/targets/useShowOnRadar';
import { formatMmsi } from '@/engine/ais/mmsi';
import { findTarget } from '@/engine/traffic/trafficSnapshot';
import type { Target, TrafficSnapshot } from '@/engine/traffic/types';
import { strings } from '@/i18n/strings';
import type { RootScreenProps } from '@/navigation/routes';
import { useConnectionState, useTrafficSnapshot } from '@/runtime/hooks';
import { CONTENT_COLUMN_STYLE, SCREEN_PADDING } from '@/theme/metrics';

const text = strings.targetDetail;

export function TargetDetailScreen({ route }: RootScreenProps<'TargetDetail'>) {
  return (
    <Screen title={text.title} leftAction={<BackButton />}>
      <TargetDetail mmsi={route.params.mmsi} />
    </Screen>
  );
}

function TargetDetail({ mmsi }: { mmsi: number }) {
  const snapshot = useTrafficSnapshot();
  const target = findTarget(snapshot, mmsi);
  const [lastKnownTarget, setLastKnownTarget] = useState(target);
  if (target !== null && target !== lastKnownTarget) setLastKnownTarget(target);

  if (target !== null) return <TrackedTarget target={target} snapshot={snapshot} />;
  if (snapshot.activeBeaconMmsis.includes(mmsi)) {
    return (
      <EmptyState
        icon={LifeBuoy}
        tone="alarm"
        title={`${strings.targets.kinds.distressBeacon} ${formatMmsi(mmsi)}`}
        hint={text.beaconWithoutPositionHint}
      >
        <DismissBeaconButton mmsi={mmsi} />
      </EmptyState>
    );
  }
  return (
    <ScrollContent>
      {lastKnownTarget && <TargetHeading target={lastKnownTarget} isCurrent={false} />}
      <Notice icon={CircleOff} tone="caution" title={text.removedTitle} hint={text.removedHint} />
      {lastKnownTarget && <DetailSections target={lastKnownTarget} nowMs={snapshot.nowMs} />}
    </ScrollContent>
  );
}

function TrackedTarget({ target, snapshot }: { target: Target; snapshot: TrafficSnapshot }) {
  const showOnRadar = useShowOnRadar();
  const { isDown } = useConnectionState();
  return (
    <>
      <ScrollContent>
        <TargetHeading target={target} isCurrent={!isDown} />
        {isDown && <ConnectionLostNotice hint={text.lastValuesHint} />}
        <EncounterCard target={target} snapshot={snapshot} />
        <DetailSections target={target} nowMs={snapshot.nowMs} />
        {target.isActiveBeacon && <DismissBeaconButton mmsi={target.mmsi} />}
      </ScrollContent>
      <Divider />
      <View style={styles.footer}>
        <Button icon={Radar} title={text.showOnRadar} onPress={() => showOnRadar(target)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { ...CONTENT_COLUMN_STYLE, padding: SCREEN_PADDING } });
