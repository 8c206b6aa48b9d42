import { strings } from '@/i18n/strings';
import type { AppServices, LocationMode } from '@/services/types';
import type { AppStores } from '@/store/appStores';
import { selectActiveProfile } from '@/store/profilesStore';

import type { DeviceCallQueue } from './deviceCallQueue';

const WATCHDOG_DELAY_MS = 60_000;
const WATCHDOG_RENEWAL_INTERVAL_MS = 15_000;

/** Keeps the app running while a source is active, and warns the user if it stops anyway. */
interface WatchController {
  updateWatch(nowMs: number): void;
  /** Makes the next update repeat its device calls. */
  invalidateWatch(): void;
}

interface AppliedState {
  isKeepAwakeActive: boolean;
  /** Undefined means unknown: the system keeps these two from an earlier launch. */
  locationMode?: LocationMode;
  watchdogRenewedAtMs?: number | null;
}

export function createWatchController(
  services: AppServices,
  stores: AppStores,
  enqueueCall: DeviceCallQueue,
): WatchController {
  let applied: AppliedState = { isKeepAwakeActive: false };

  const getSourceType = () => selectActiveProfile(stores.profiles.getState())?.sourceType ?? null;

  function selectLocationMode(): LocationMode {
    const { settings } = stores.settings.getState();
    if (getSourceType() === null || stores.device.getState().permissions.location !== 'granted')
      return 'off';
    if (settings.isBackgroundWatchEnabled && getSourceType() === 'device') return 'background';
    return settings.isPhoneGpsEnabled ? 'foreground' : 'off';
  }

  function updateLocationMode(): void {
    const mode = selectLocationMode();
    if (mode === applied.locationMode) return;
    applied.locationMode = mode;
    void enqueueCall('location', () => services.location.setMode(mode));
  }

  function updateKeepAwake(): void {
    const isActive =
      getSourceType() !== null && stores.settings.getState().settings.isKeepAwakeEnabled;
    if (isActive === applied.isKeepAwakeActive) return;
    applied.isKeepAwakeActive = isActive;
    void enqueueCall('keepAwake', () => services.setKeepAwake(isActive));
  }

  function updateWatchdog(nowMs: number): void {
    const { notifications } = services;
    const isPermitted = stores.device.getState().permissions.notifications === 'granted';
    if (getSourceType() !== 'device' || !isPermitted) {
      if (applied.watchdogRenewedAtMs !== null)
        void enqueueCall('notifications', notifications.cancelWatchdog);
      applied.watchdogRenewedAtMs = null;
    } else if (nowMs - (applied.watchdogRenewedAtMs ?? -Infinity) >= WATCHDOG_RENEWAL_INTERVAL_MS) {
      applied.watchdogRenewedAtMs = nowMs;
      void enqueueCall('notifications', () =>
        notifications.scheduleWatchdog(strings.alarms.watchdog, WATCHDOG_DELAY_MS),
      );
    }
  }

  return {
    updateWatch(nowMs) {
      updateWatchdog(nowMs);
      // Android refuses both of these calls from the background.
      if (!stores.device.getState().isForeground) return;
      updateKeepAwake();
      updateLocationMode();
    },
    invalidateWatch() {
      applied = { isKeepAwakeActive: false };
    },
  };
}
