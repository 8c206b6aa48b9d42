import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createLocationService } from '@/services/device/location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  await expect(createLocationService().getPermission()).resolves.toBe(expectedStatus);
});

it('passes on a location from the background task', async () => {
  const listener = jest.fn();
  createLocationService().subscribe(listener);
  const coords = { latitude: 60, longitude: 5, accuracy: 5, speed: 0, heading: 0 };
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  await runTask({ data: { locations: [{ coords, timestamp: Date.now() }] } });

  expect(listener).toHaveBeenCalledWith({ lat: 60, lon: 5, sog: 0, cog: null });
});

it('stops background updates that remain from an earlier launch', async () => {
  TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(true);

  await createLocationService().setMode('off');

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('refuses to keep watch while location is switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(createLocationService().setMode('background')).rejects.toThrow('disabled');
});
