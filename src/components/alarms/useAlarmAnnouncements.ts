import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getAlarmKey } from '@/engine/alarms/alarmMonitor';
import { describeAlarm } from '@/i18n/format/alarmText';
import { useRuntime } from '@/runtime/hooks';

/** Has the screen reader speak each alarm once, as it reaches the top of the banner. */
export function useAlarmAnnouncements(): void {
  const { stores } = useRuntime();
  useEffect(() => {
    return stores.alarms.subscribe(({ alarms: [alarm] }, { alarms: [previousAlarm] }) => {
      if (alarm === undefined) return;
      if (previousAlarm !== undefined && getAlarmKey(previousAlarm) === getAlarmKey(alarm)) return;
      const { title, subject, detail } = describeAlarm(
        alarm,
        stores.settings.getState().settings.units,
      );
      AccessibilityInfo.announceForAccessibility(`${title}, ${subject}, ${detail}`);
    });
  }, [stores]);
}
