import type { Fix } from '@/engine/traffic/types';
import type { AppServices } from '@/services/types';
import { createAppStores, type AppStores } from '@/store/appStores';
import { createPersistence, type Persistence } from '@/store/persistence';
import { selectActiveProfile } from '@/store/profilesStore';
import type { Unsubscribe } from '@/utils/eventChannel';

import { bindAlarmOutput } from './alarmOutput';
import { createDeviceCallQueue } from './deviceCallQueue';
import { createPermissionController, type PermissionController } from './permissionController';
import { createSourceController, type SourceController } from './sourceController';
import { createTrafficController, type TrafficController } from './trafficController';
import { createTrialController, type TrialController } from './trialController';
import { createWatchController } from './watchController';

const REFRESH_INTERVAL_MS = 1000;
/** Shorter than the refresh interval, so that timer jitter cannot skip a refresh. */
const TIMER_INTERVAL_MS = 250;

/** The whole app except its views. It keeps watch with no component mounted. */
export interface AppRuntime {
  services: AppServices;
  stores: AppStores;
  persistence: Persistence;
  traffic: TrafficController;
  source: SourceController;
  trial: TrialController;
  permissions: PermissionController;
  /** Loads the stores, then connects the active source. */
  start(): Promise<void>;
  /** Stops the timer and device events, disconnects, and saves pending changes. */
  stop(): Promise<void>;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const { clock } = services;
  const stores = createAppStores(services.createId);
  const persistence = createPersistence(stores, services.storage);
  const enqueueDeviceCall = createDeviceCallQueue(stores.device);
  const traffic = createTrafficController(stores, clock, () => source.getConnectionState());
  const source: SourceController = createSourceController(services, stores, traffic, refreshIfDue);
  const trial = createTrialController(stores, clock);
  const permissions = createPermissionController(services, stores, enqueueDeviceCall);
  const watch = createWatchController(services, stores, enqueueDeviceCall);
  bindAlarmOutput(services, stores, enqueueDeviceCall);
  let subscriptions: Unsubscribe[] = [];
  let lastRefreshAtMs = -Infinity;

  function refreshRuntime(nowMs: number): void {
    lastRefreshAtMs = nowMs;
    source.checkTimeouts();
    traffic.refreshTraffic();
    trial.endTrialIfExpired(nowMs);
    watch.updateWatch(nowMs);
    persistence.saveChangesIfDue(nowMs);
  }

  /** Android stops timers in the background, so lines and locations call this too. */
  function refreshIfDue(nowMs: number): void {
    if (nowMs - lastRefreshAtMs >= REFRESH_INTERVAL_MS) refreshRuntime(nowMs);
  }

  function handleProfilesChange(): void {
    source.setProfile(selectActiveProfile(stores.profiles.getState()));
    watch.updateWatch(clock.getNowMs());
  }

  function handleWifiChange(hasWifi: boolean): void {
    const isWifiRegained = hasWifi && stores.device.getState().hasWifi === false;
    stores.device.setState({ hasWifi });
    if (isWifiRegained) source.retryConnection();
  }

  function handleLifecycleChange(isForeground: boolean): void {
    stores.device.setState({ isForeground });
    if (isForeground) {
      stores.device.setState({ resumedAtMs: clock.getNowMs() });
      source.retryConnection();
      void permissions.refreshPermissions().then(watch.invalidateWatch);
    }
    refreshRuntime(clock.getNowMs());
    void persistence.saveChanges();
  }

  function handlePhoneFix(fix: Fix | null): void {
    if (fix !== null) traffic.applyPhoneFix(fix);
    refreshIfDue(clock.getNowMs());
  }

  async function start(): Promise<void> {
    await permissions.refreshPermissions();
    await persistence.loadStores();
    const timer = setInterval(() => refreshIfDue(clock.getNowMs()), TIMER_INTERVAL_MS);
    subscriptions = [
      () => clearInterval(timer),
      stores.profiles.subscribe(handleProfilesChange),
      stores.settings.subscribe(() => watch.updateWatch(clock.getNowMs())),
      services.network.subscribe(handleWifiChange),
      services.lifecycle.subscribe(handleLifecycleChange),
      services.location.subscribe(handlePhoneFix),
    ];
    handleProfilesChange();
    refreshRuntime(clock.getNowMs());
  }

  async function stop(): Promise<void> {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    source.setProfile(null);
    await persistence.saveChanges();
  }

  return { services, stores, persistence, traffic, source, trial, permissions, start, stop };
}
