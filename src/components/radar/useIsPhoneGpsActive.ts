import { useFocusedStore, useRuntime, useSetting } from '@/runtime/hooks';

/** True when the phone's GPS is enabled and permitted, whether or not it has a fix. */
export function useIsPhoneGpsActive(): boolean {
  const status = useFocusedStore(useRuntime().stores.device, (state) => state.permissions.location);
  return useSetting('isPhoneGpsEnabled') && status === 'granted';
}
