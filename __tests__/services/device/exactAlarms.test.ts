import { createExactAlarmsService } from '@/services/device/exactAlarms';

import { setAndroidPlatform } from '../../../testSupport/platform';

function installAndroidModule({ hasPermission }) {
  setAndroidPlatform();
  const nativeModule = { hasPermission: () => hasPermission, openPermissionSettings: jest.fn() };
  globalThis.expo.modules.ExactAlarms = nativeModule;
  return nativeModule;
}

it('needs no permission on iOS', async () => {
  await expect(createExactAlarmsService().getPermission()).resolves.toBe('granted');
});

it.each([
  [true, 'granted'],
  [false, 'requestable'],
])('reads hasPermission %s on Android as %s', async (hasPermission, expected) => {
  installAndroidModule({ hasPermission });

  await expect(createExactAlarmsService().getPermission()).resolves.toBe(expected);
});

it('requests the permission through the system settings', async () => {
  const nativeModule = installAndroidModule({ hasPermission: false });

  await createExactAlarmsService().requestPermission();

  expect(nativeModule.openPermissionSettings).toHaveBeenCalledTimes(1);
});
