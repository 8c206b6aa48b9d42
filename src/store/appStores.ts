import { createStore } from 'zustand/vanilla';

import type { AlarmStatus } from '@/engine/alarms/types';
import type { TrialMotion } from '@/engine/collision/types';
import type { Position } from '@/engine/geo/projection';
import { EMPTY_SNAPSHOT } from '@/engine/traffic/trafficSnapshot';
import type { TrafficSnapshot } from '@/engine/traffic/types';
import { IDLE_CONNECTION_STATE } from '@/services/connection/connection';
import type { ConnectionState } from '@/services/connection/types';
import type { LoadProblem } from '@/services/storage/recordFile';
import type { PermissionStatus } from '@/services/types';

import { createMessagesStore } from './messagesStore';
import { createProfilesStore } from './profilesStore';
import { createSettingsStore } from './settingsStore';

export type CollectionName = 'settings' | 'profiles' | 'messages';

export const PERMISSION_NAMES = ['location', 'notifications', 'exactAlarms'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export const DEVICE_FEATURES = ['sound', ...PERMISSION_NAMES, 'keepAwake'] as const;
export type DeviceFeature = (typeof DEVICE_FEATURES)[number];

interface AlarmsState extends AlarmStatus {
  isTestActive: boolean;
}

interface RadarUiState {
  selectedMmsi: number | null;
  /** The centre of the plot while the own position is unknown. */
  fallbackCenter: Position | null;
  trial: TrialMotion | null;
}

export interface DeviceState {
  /** Null until the system has reported it. */
  hasWifi: boolean | null;
  isForeground: boolean;
  /** Clock time of the last return to the foreground. */
  resumedAtMs?: number;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The error message of each feature whose last call failed. */
  faults: Partial<Record<DeviceFeature, string>>;
}

interface StorageState {
  isLoaded: boolean;
  /** Emptied once the user has seen them. */
  loadProblems: readonly { collectionName: CollectionName; problem: LoadProblem }[];
  hasUnsavedChanges: boolean;
}

export function createAppStores(createId: () => string) {
  return {
    settings: createSettingsStore(),
    profiles: createProfilesStore(createId),
    messages: createMessagesStore(createId),
    connection: createStore<ConnectionState>(() => IDLE_CONNECTION_STATE),
    traffic: createStore<TrafficSnapshot>(() => EMPTY_SNAPSHOT),
    alarms: createStore<AlarmsState>(() => ({
      alarms: [],
      tone: null,
      silencedUntilMs: null,
      isTestActive: false,
    })),
    radarUi: createStore<RadarUiState>(() => ({
      selectedMmsi: null,
      fallbackCenter: null,
      trial: null,
    })),
    device: createStore<DeviceState>(() => ({
      hasWifi: null,
      isForeground: true,
      permissions: {
        location: 'requestable',
        notifications: 'requestable',
        exactAlarms: 'requestable',
      },
      faults: {},
    })),
    storage: createStore<StorageState>(() => ({
      isLoaded: false,
      loadProblems: [],
      hasUnsavedChanges: false,
    })),
  };
}

export type AppStores = ReturnType<typeof createAppStores>;
