import {
  ACTIVE_BEACON,
  BEACON_MMSI,
  createFixLine,
  createStationLines,
} from '../../../testSupport/lines';
import { createSnapshot, createTestTraffic, getTarget } from '../../../testSupport/traffic';

const TEST_BEACON = { ...ACTIVE_BEACON, navStatus: null };

it.each([970000001, 972000001, 974000001])('treats MMSI %i as a distress beacon', (mmsi) => {
  expect(getTarget(createSnapshot([createStationLines({ mmsi })]), mmsi).kind).toBe(
    'distressBeacon',
  );
});

it.each([
  ['MOB ACTIVE', [BEACON_MMSI]],
  ['MOB TEST', []],
  ['INACTIVE', []],
])('lists, after the text %s, the active beacons %j', (text, expectedMmsis) => {
  expect(
    createSnapshot([createStationLines({ type: 14, mmsi: BEACON_MMSI, text })]).activeBeaconMmsis,
  ).toEqual(expectedMmsis);
});

it('does not take a ship with navigation status 14 for a beacon', () => {
  expect(createSnapshot([createStationLines({ navStatus: 14 })]).activeBeaconMmsis).toEqual([]);
});

it('keeps a beacon active when a later report has another status', () => {
  expect(
    createSnapshot([createStationLines(ACTIVE_BEACON), createStationLines(TEST_BEACON)])
      .activeBeaconMmsis,
  ).toEqual([BEACON_MMSI]);
});

it('never makes a test beacon dangerous', () => {
  const snapshot = createSnapshot([
    createFixLine({ sog: 10, cog: 90 }),
    createStationLines(TEST_BEACON),
  ]);

  expect(snapshot.urgentTargets).toEqual([]);
});

it('keeps a silent active beacon at its last position', () => {
  const snapshot = createSnapshot(
    [createStationLines({ ...ACTIVE_BEACON, lat: 60.5, lon: 5, sog: 2 })],
    { ageS: 86_400 },
  );

  expect(getTarget(snapshot, BEACON_MMSI).position).toMatchObject({ lat: 60.5, lon: 5 });
});

it('removes a dismissed beacon', () => {
  const traffic = createTestTraffic();
  traffic.receiveLines([createStationLines(ACTIVE_BEACON)]);

  traffic.tracker.dismissBeacon(BEACON_MMSI);

  expect(traffic.getSnapshot()).toMatchObject({ targets: [], activeBeaconMmsis: [] });
});
