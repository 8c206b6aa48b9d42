import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { Fix } from '@/engine/traffic/types';
import { strings } from '@/i18n/strings';
import { createEventChannel } from '@/utils/eventChannel';

import type { LocationService } from '../types';
import { convertPermissionResponse } from './permissionStatus';
import { convertToFix } from './phoneFix';

const BACKGROUND_TASK_NAME = 'searoom-watch';

/** Updates must also arrive at anchor: in the background they replace the refresh timer. */
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would ask for network location each time the app returns to the foreground.
  mayShowUserSettingsDialog: false,
};

const fixChannel = createEventChannel<Fix | null>();

function handleLocation(location: Location.LocationObject): void {
  fixChannel.emitValue(convertToFix(location, Date.now()));
}

// The system can deliver a location before any view exists, so this must run at module scope.
TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
  BACKGROUND_TASK_NAME,
  async ({ data }) => {
    data?.locations?.forEach(handleLocation);
  },
);

export function createLocationService(): LocationService {
  let foregroundSubscription: Location.LocationSubscription | null = null;

  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermissionResponse),
    requestPermission: () =>
      Location.requestForegroundPermissionsAsync().then(convertPermissionResponse),
    subscribe: fixChannel.subscribe,

    async setMode(mode) {
      foregroundSubscription?.remove();
      foregroundSubscription = null;
      // The registration outlives the process, so one from an earlier launch is stopped too.
      if (await TaskManager.isTaskRegisteredAsync(BACKGROUND_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(BACKGROUND_TASK_NAME);
      }

      // Android starts background updates without an error even when location is switched off.
      if (mode !== 'off' && !(await Location.hasServicesEnabledAsync())) {
        throw new Error(`Location services are disabled, so mode ${mode} cannot start`);
      }
      if (mode === 'foreground') {
        foregroundSubscription = await Location.watchPositionAsync(UPDATE_OPTIONS, handleLocation);
      } else if (mode === 'background') {
        await startBackgroundUpdates();
      }
    },
  };
}

function startBackgroundUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(BACKGROUND_TASK_NAME, {
    ...UPDATE_OPTIONS,
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: strings.alarms.backgroundWatch.title,
      notificationBody: strings.alarms.backgroundWatch.body,
      killServiceOnDestroy: true,
    },
  });
}
