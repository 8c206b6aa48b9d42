import { useFocusedStore, useRuntime, useSetting, useTrafficSnapshot } from '@/runtime/hooks';

/** True while the phone's GPS is enabled and permitted, and the own position is still unknown. */
export function useIsWaitingForPhoneFix(): boolean {
  const isEnabled = useSetting('isPhoneGpsEnabled');
  const status = useFocusedStore(useRuntime().stores.device, (state) => state.permissions.location);
  const { position } = useTrafficSnapshot().ownShip;
  return isEnabled && status === 'granted' && position === null;
}
