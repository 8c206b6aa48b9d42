import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/hooks';

import { ALARM_BANNER_HEIGHT } from '../alarms/AlarmBanner';
import { ScreenAlarmBanner } from '../alarms/ScreenAlarmBanner';
import { OwnShipReadouts } from './OwnShipReadouts';
import { StatusControls } from './StatusControls';

/** The own-ship readouts, which an alarm replaces. With status controls the height never changes. */
export function RadarHeader({ hasStatusControls }: { hasStatusControls: boolean }) {
  const hasAlarm = useStore(
    useRuntime().stores.alarms,
    (state) => state.alarms.length > 0 || state.isTestActive,
  );
  return (
    <View style={hasStatusControls && styles.fixedHeight}>
      {hasAlarm ? (
        <ScreenAlarmBanner />
      ) : (
        <>
          {hasStatusControls && <StatusControls />}
          <OwnShipReadouts />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fixedHeight: { height: ALARM_BANNER_HEIGHT } });
