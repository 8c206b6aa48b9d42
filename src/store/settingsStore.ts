import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from './settingsSchema';

interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore() {
  return createStore<SettingsState>((set) => ({
    settings: DEFAULT_SETTINGS,
    updateSettings: (changes) => set(({ settings }) => ({ settings: { ...settings, ...changes } })),
  }));
}
