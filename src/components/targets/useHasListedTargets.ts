import { useConnectionState, useTrafficSnapshot } from '@/runtime/hooks';

/** False while the connection is down: its last targets must not pass for the present traffic. */
export function useHasListedTargets(): boolean {
  const { isDown } = useConnectionState();
  return useTrafficSnapshot().targets.length > 0 && !isDown;
}
