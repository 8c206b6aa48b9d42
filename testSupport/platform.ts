import { Platform } from 'react-native';

import { registerCleanup } from './cleanup';

/** Sets `Platform.OS`, which is `ios` by default, until the end of the current test. */
export function setAndroidPlatform(): void {
  const replacedProperty = jest.replaceProperty(Platform, 'OS', 'android');
  registerCleanup(() => replacedProperty.restore());
}
