import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { TrialMotion } from '@/engine/collision/types';
import type { TrafficSnapshot } from '@/engine/traffic/types';
import type { ConnectionProfile, ConnectionState } from '@/services/connection/types';
import { selectActiveProfile } from '@/store/profilesStore';
import type { Settings } from '@/store/settingsSchema';

import type { AppRuntime } from './appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (runtime === null)
    throw new Error('useRuntime must be called below a RuntimeContext provider');
  return runtime;
}

export function useSettings(): Settings {
  return useStore(useRuntime().stores.settings, (state) => state.settings);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useRuntime().stores.settings, (state) => state.settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useRuntime().stores.settings.getState().updateSettings;
}

export function useActiveProfile(): ConnectionProfile | null {
  return useStore(useRuntime().stores.profiles, selectActiveProfile);
}

export function useIsWifiMissing(): boolean {
  return useStore(useRuntime().stores.device, (state) => state.hasWifi === false);
}

export function useSelectedMmsi(): number | null {
  return useStore(useRuntime().stores.radarUi, (state) => state.selectedMmsi);
}

export function useTrialMotion(): TrialMotion | null {
  return useStore(useRuntime().stores.radarUi, (state) => state.trial);
}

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
  return useStore(useRuntime().stores.connection);
}
