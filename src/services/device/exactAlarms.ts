import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { PermissionService, PermissionStatus } from '../types';

/** Implemented in `modules/android-system`. */
interface ExactAlarmsModule {
  hasPermission(): boolean;
  openPermissionSettings(): void;
}

export function createExactAlarmsService(): PermissionService {
  const nativeModule =
    Platform.OS === 'android' ? requireNativeModule<ExactAlarmsModule>('ExactAlarms') : null;

  async function getPermission(): Promise<PermissionStatus> {
    return nativeModule === null || nativeModule.hasPermission() ? 'granted' : 'requestable';
  }

  return {
    getPermission,
    // There is no prompt. The runtime reads the result when the app returns to the foreground.
    async requestPermission() {
      nativeModule?.openPermissionSettings();
      return getPermission();
    },
  };
}
