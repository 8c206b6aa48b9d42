import { useIsFocused } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Alarm } from '@/engine/alarms/types';
import { navigateToTab, useRootNavigation } from '@/navigation/routes';

import { useShowOnRadar } from '../targets/useShowOnRadar';
import { AlarmBanner } from './AlarmBanner';

interface ScreenAlarmBannerProps {
  onBeforeNavigate?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The alarm banner of the visible screen. Tapping it leads to the alarm's target. */
export function ScreenAlarmBanner({ onBeforeNavigate, style }: ScreenAlarmBannerProps) {
  const navigation = useRootNavigation();
  const showOnRadar = useShowOnRadar();

  function handlePressAlarm({ target }: Alarm): void {
    onBeforeNavigate?.();
    if (target === null) navigateToTab(navigation, 'Radar');
    else showOnRadar(target);
  }

  return useIsFocused() ? <AlarmBanner onPressAlarm={handlePressAlarm} style={style} /> : null;
}
