import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { TrialMotion } from '@/engine/collision/types';
import type { ConnectionProfile } from '@/services/connection/types';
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

export function useSelectedMmsi(): number | null {
  return useStore(useRuntime().stores.radarUi, (state) => state.selectedMmsi);
}

export function useTrialMotion(): TrialMotion | null {
  return useStore(useRuntime().stores.radarUi, (state) => state.trial);
}
