import type { AlarmTone } from '@/engine/alarms/types';
import type { Fix } from '@/engine/traffic/types';
import type { Unsubscribe } from '@/utils/eventChannel';

import type { Clock } from './clock';
import type { LineSource, Protocol } from './connection/types';

export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the present value, then on every change. */
  subscribe(listener: (hasWifi: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** `background` also keeps the process running, and can be entered only in the foreground. */
export type LocationMode = 'off' | 'foreground' | 'background';

export interface LocationService extends PermissionService {
  /** Receives foreground and background updates. `fix` is null when it is imprecise or old. */
  subscribe(listener: (fix: Fix | null) => void): Unsubscribe;
  setMode(mode: LocationMode): Promise<void>;
}

export interface AlarmOutputService {
  /** Loops `tone`, or resumes it after an interruption. Null stops the sound. */
  setTone(tone: AlarmTone | null): Promise<void>;
  setVibrating(isVibrating: boolean): void;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface AlarmNotification extends NotificationText {
  tone: AlarmTone | null;
  shouldVibrate: boolean;
  /** In the foreground the notification must not cover the app's own banner. */
  isForeground: boolean;
}

export interface NotificationService extends PermissionService {
  /** Replaces the previous alarm notification. */
  showAlarm(notification: AlarmNotification): Promise<void>;
  dismissAlarm(): Promise<void>;
  /** Replaces the previously scheduled watchdog notification. */
  scheduleWatchdog(text: NotificationText, delayMs: number): Promise<void>;
  cancelWatchdog(): Promise<void>;
}

/** Everything that the app needs from the device. The entry point chooses the implementations. */
export interface AppServices {
  clock: Clock;
  storage: KeyValueStorage;
  network: NetworkService;
  lifecycle: LifecycleService;
  location: LocationService;
  alarmOutput: AlarmOutputService;
  notifications: NotificationService;
  /** Without this permission, Android can deliver a scheduled notification late. */
  exactAlarms: PermissionService;
  createLineSource(protocol: Protocol): LineSource;
  createId(): string;
  copyText(text: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  playSelectionHaptic(): void;
  openSystemSettings(): Promise<void>;
}
