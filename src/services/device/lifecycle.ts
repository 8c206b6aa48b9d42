import { AppState } from 'react-native';

import type { LifecycleService } from '../types';

export function createLifecycleService(): LifecycleService {
  return {
    subscribe(listener) {
      // iOS is `inactive` behind a permission prompt or Control Centre, with the app still visible.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}

export async function waitUntilForeground(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
