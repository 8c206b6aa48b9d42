import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Funnel from 'lucide-react-native/icons/funnel';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useStore } from 'zustand';

import { strings } from '@/i18n/strings';
import { useRuntime, useSetting } from '@/runtime/hooks';

import { SwitchRow } from '../controls/SwitchRow';
import { REQUIRED_PERMISSIONS, useSetSwitchSetting, type SwitchName } from './useSetSwitchSetting';

const ICONS: Record<SwitchName, LucideIcon> = {
  isSoundEnabled: Volume2,
  isGuardZoneEnabled: Shield,
  isKeepAwakeEnabled: Smartphone,
  isBackgroundWatchEnabled: BellRing,
  hideSlow: Funnel,
  showDangerSectors: ChartPie,
  showTrails: Ellipsis,
  isPhoneGpsEnabled: LocateFixed,
};

export function SettingSwitch({ name }: { name: SwitchName }) {
  const isOn = useSetting(name);
  const setSetting = useSetSwitchSetting(name);
  const statuses = useStore(useRuntime().stores.device, (state) => state.permissions);
  const missingPermission = REQUIRED_PERMISSIONS[name]?.find(
    (permission) => statuses[permission] !== 'granted',
  );
  const warning = isOn && missingPermission ? strings.permissions[missingPermission].missing : null;
  const { title, hint } = strings.settings.switches[name];

  return (
    <SwitchRow
      icon={ICONS[name]}
      title={title}
      hint={warning ?? hint}
      hintColor={warning ? 'caution' : undefined}
      isOn={isOn}
      onChange={setSetting}
    />
  );
}
