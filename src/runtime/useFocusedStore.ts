import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import type { TrafficSnapshot } from '@/engine/traffic/types';
import type { ConnectionState } from '@/services/connection/types';

import { useRuntime } from './RuntimeContext';

const subscribeToNothing = () => () => {};

/** Subscribes only while the screen is visible, so a hidden tab does not render on each refresh. */
export function useFocusedStore<State, Slice>(
  store: StoreApi<State>,
  selectSlice: (state: State) => Slice,
): Slice {
  const subscribe = useIsFocused() ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => selectSlice(store.getState()));
}

export function useTrafficSnapshot(): TrafficSnapshot {
  return useFocusedStore(useRuntime().stores.traffic, (snapshot) => snapshot);
}

export function useConnectionState(): ConnectionState {
  return useFocusedStore(useRuntime().stores.connection, (state) => state);
}
