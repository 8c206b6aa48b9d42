import Moon from 'lucide-react-native/icons/moon';

import { strings } from '@/i18n/strings';
import { useSetting, useUpdateSettings } from '@/runtime/hooks';

import { AlarmPill } from '../alarms/AlarmPill';
import { StatusChip } from '../connections/StatusChip';
import { Pill } from '../controls/Pill';
import { ControlRow } from './ControlRow';

export function StatusControls() {
  const isNight = useSetting('isNightThemeEnabled');
  const updateSettings = useUpdateSettings();
  return (
    <ControlRow
      left={<StatusChip />}
      right={
        <>
          <AlarmPill />
          <Pill
            role="switch"
            icon={Moon}
            tone={isNight ? 'brand' : 'neutral'}
            label={strings.radar.nightTheme}
            aria-checked={isNight}
            onPress={() => updateSettings({ isNightThemeEnabled: !isNight })}
          />
        </>
      }
    />
  );
}
