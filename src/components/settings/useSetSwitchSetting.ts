import type { strings } from '@/i18n/strings';
import { useRuntime } from '@/runtime/hooks';
import type { PermissionName } from '@/store/appStores';

export type SwitchName = keyof typeof strings.settings.switches;

export const REQUIRED_PERMISSIONS: Partial<Record<SwitchName, PermissionName[]>> = {
  isPhoneGpsEnabled: ['location'],
  isBackgroundWatchEnabled: ['location', 'notifications', 'exactAlarms'],
};

/** Returns the action that sets a switch, and asks for the permissions that it needs. */
export function useSetSwitchSetting(name: SwitchName): (isOn: boolean) => void {
  const { stores, permissions } = useRuntime();
  return (isOn) => {
    stores.settings.getState().updateSettings({ [name]: isOn });
    if (isOn) void permissions.requestPermissions(REQUIRED_PERMISSIONS[name] ?? []);
  };
}
