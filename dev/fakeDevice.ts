import type { AlarmTone } from '@/engine/alarms/types';
import type { Fix } from '@/engine/traffic/types';
import { createMonotonicClock } from '@/services/clock';
import type { LineSourceState } from '@/services/connection/types';
import type {
  AppServices,
  LocationMode,
  NotificationText,
  PermissionService,
  PermissionStatus,
} from '@/services/types';
import type { PermissionName } from '@/store/appStores';
import { createEventChannel } from '@/utils/eventChannel';

import {
  createFakeLineSource,
  OPEN_SCRIPT,
  type FakeLineSource,
  type ScriptStep,
} from './fakeLineSource';

interface FakeDeviceState {
  storedItems: Map<string, string>;
  permissions: Record<PermissionName, PermissionStatus>;
  /** What the user answers to a permission prompt. */
  promptResult: PermissionStatus;
  /** What each new line source plays. */
  script: readonly ScriptStep[];
  /** Added to the clock, to skip time without waiting. */
  clockOffsetMs: number;
  locationMode: LocationMode;
  tone: AlarmTone | null;
  isVibrating: boolean;
  isKeepAwakeActive: boolean;
  alarmNotification: NotificationText | null;
  /** Wall time. */
  watchdogDueAtMs: number | null;
  clipboardText: string | null;
  isSystemSettingsOpen: boolean;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A stand-in for every device service. `state` holds its inputs and what the app did to it. */
export function createFakeDevice() {
  const state: FakeDeviceState = {
    storedItems: new Map(),
    permissions: { location: 'requestable', notifications: 'requestable', exactAlarms: 'granted' },
    promptResult: 'granted',
    script: OPEN_SCRIPT,
    clockOffsetMs: 0,
    locationMode: 'off',
    tone: null,
    isVibrating: false,
    isKeepAwakeActive: false,
    alarmNotification: null,
    watchdogDueAtMs: null,
    clipboardText: null,
    isSystemSettingsOpen: false,
  };
  const clock = createMonotonicClock();
  const wifiChannel = createEventChannel<boolean>();
  const foregroundChannel = createEventChannel<boolean>();
  const fixChannel = createEventChannel<Fix | null>();
  const lineSources: FakeLineSource[] = [];

  async function recordChanges(changes: Partial<FakeDeviceState>): Promise<void> {
    Object.assign(state, changes);
  }

  function createPermissionService(name: PermissionName): PermissionService {
    return {
      getPermission: async () => state.permissions[name],
      async requestPermission() {
        state.permissions[name] = state.promptResult;
        return state.promptResult;
      },
    };
  }

  const services: AppServices = {
    clock: { getNowMs: () => clock.getNowMs() + state.clockOffsetMs },
    storage: {
      getItem: async (key) => state.storedItems.get(key) ?? null,
      setItem: async (key, value) => void state.storedItems.set(key, value),
    },
    network: wifiChannel,
    lifecycle: foregroundChannel,
    location: {
      ...createPermissionService('location'),
      subscribe: fixChannel.subscribe,
      setMode: (locationMode) => recordChanges({ locationMode }),
    },
    alarmOutput: {
      setTone: (tone) => recordChanges({ tone }),
      setVibrating: (isVibrating) => void recordChanges({ isVibrating }),
    },
    notifications: {
      ...createPermissionService('notifications'),
      showAlarm: (alarmNotification) => recordChanges({ alarmNotification }),
      dismissAlarm: () => recordChanges({ alarmNotification: null }),
      scheduleWatchdog: (_text, delayMs) =>
        recordChanges({ watchdogDueAtMs: Date.now() + delayMs }),
      cancelWatchdog: () => recordChanges({ watchdogDueAtMs: null }),
    },
    exactAlarms: createPermissionService('exactAlarms'),
    createLineSource() {
      const lineSource = createFakeLineSource(state.script);
      lineSources.push(lineSource);
      return lineSource;
    },
    createId: () => crypto.randomUUID(),
    copyText: (clipboardText) => recordChanges({ clipboardText }),
    setKeepAwake: (isKeepAwakeActive) => recordChanges({ isKeepAwakeActive }),
    playSelectionHaptic() {},
    openSystemSettings: () => recordChanges({ isSystemSettingsOpen: true }),
  };

  const listOpenSources = () => lineSources.filter((source) => source.getEndpoint() !== null);
  return {
    state,
    services,
    lineSources,
    listOpenSources,
    emitLines: (lines: readonly string[]) => listOpenSources().at(-1)?.emitLines(lines),
    emitSocketState: (socketState: LineSourceState) =>
      listOpenSources().at(-1)?.emitState(socketState),
    emitWifi: wifiChannel.emitValue,
    emitForeground: foregroundChannel.emitValue,
    emitFix: fixChannel.emitValue,
  };
}
