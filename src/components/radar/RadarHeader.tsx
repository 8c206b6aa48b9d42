import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/hooks';

import { ALARM_BANNER_HEIGHT } from '../alarms/AlarmBanner';
import { ScreenAlarmBanner } from '../alarms/ScreenAlarmBanner';
import { OwnShipReadouts } from './OwnShipReadouts';
import { StatusControls } from './StatusControls';

/** A phone's status controls and own-ship readouts. An alarm replaces them at the same height. */
export function RadarHeader() {
  const hasAlarm = useStore(
    useRuntime().stores.alarms,
    (state) => state.alarms.length > 0 || state.isTestActive,
  );
  return (
    <View style={styles.fixedHeight}>
      {hasAlarm ? (
        <ScreenAlarmBanner />
      ) : (
        <>
          <StatusControls />
          <OwnShipReadouts />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fixedHeight: { height: ALARM_BANNER_HEIGHT } });
