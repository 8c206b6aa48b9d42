import type { AppServices, PermissionStatus } from '@/services/types';
import { PERMISSION_NAMES, type AppStores, type PermissionName } from '@/store/appStores';

import type { DeviceCallQueue } from './deviceCallQueue';

export interface PermissionController {
  /** Reads the permissions again, which the user can change in the system settings. */
  refreshPermissions(): Promise<void>;
  /** Shows the system's prompts one after another, skipping what is already granted or blocked. */
  requestPermissions(names: readonly PermissionName[]): Promise<void>;
}

export function createPermissionController(
  services: AppServices,
  stores: AppStores,
  enqueueCall: DeviceCallQueue,
): PermissionController {
  function setStatus(name: PermissionName, status: PermissionStatus): void {
    stores.device.setState(({ permissions }) => ({
      permissions: { ...permissions, [name]: status },
    }));
  }

  return {
    async refreshPermissions() {
      await Promise.all(
        PERMISSION_NAMES.map((name) =>
          enqueueCall(name, async () => setStatus(name, await services[name].getPermission())),
        ),
      );
    },
    async requestPermissions(names) {
      for (const name of names) {
        if (stores.device.getState().permissions[name] !== 'requestable') continue;
        await enqueueCall(name, async () =>
          setStatus(name, await services[name].requestPermission()),
        );
      }
    },
  };
}
