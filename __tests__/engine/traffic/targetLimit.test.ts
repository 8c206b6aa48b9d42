import {
  ACTIVE_BEACON,
  BEACON_MMSI,
  createFixLine,
  createStationLines,
  HEAD_ON_VESSEL,
  VESSEL_MMSI,
} from '../../../testSupport/lines';
import { createSnapshot, createTestTraffic } from '../../../testSupport/traffic';

const createFleetLines = (count, fields) =>
  Array.from({ length: count }, (_, index) => createStationLines({ mmsi: index + 1, ...fields }));

it.each([
  [999, false],
  [1000, true],
])('reports the limit at %i targets: %s', (count, isReached) => {
  expect(createSnapshot(createFleetLines(count)).isTargetLimitReached).toBe(isReached);
});

it('drops the target with the oldest report', () => {
  const { targetsByMmsi } = createSnapshot([
    ...createFleetLines(1001),
    createStationLines({ mmsi: 1 }),
  ]);

  expect([targetsByMmsi.size, targetsByMmsi.has(2)]).toEqual([1000, false]);
});

it('drops a target beyond 48 nm before older ones nearby', () => {
  const { targetsByMmsi } = createSnapshot([
    createFixLine(),
    ...createFleetLines(1000),
    createStationLines({ distanceNm: 49 }),
  ]);

  expect(targetsByMmsi.has(VESSEL_MMSI)).toBe(false);
});

it.each([
  ['a dangerous vessel', HEAD_ON_VESSEL, VESSEL_MMSI],
  ['an active beacon', ACTIVE_BEACON, BEACON_MMSI],
])('keeps %s through a burst of 4,000 others', (_description, station, mmsi) => {
  const { targetsByMmsi } = createSnapshot([
    createFixLine(),
    createStationLines(station),
    ...createFleetLines(4000),
  ]);

  expect(targetsByMmsi.has(mmsi)).toBe(true);
});

it('keeps the selected target', () => {
  const traffic = createTestTraffic();
  traffic.tracker.setSelectedMmsi(1);

  traffic.receiveLines(createFleetLines(1500));

  expect(traffic.getSnapshot().targetsByMmsi.has(1)).toBe(true);
});

it('drops the least urgent when every target is dangerous', () => {
  const leastUrgentLines = createStationLines({ ...HEAD_ON_VESSEL, distanceNm: 1.5 });

  const { targetsByMmsi } = createSnapshot([
    createFixLine(),
    ...createFleetLines(1000, HEAD_ON_VESSEL),
    leastUrgentLines,
  ]);

  expect([targetsByMmsi.size, targetsByMmsi.has(VESSEL_MMSI)]).toEqual([1000, false]);
});

it('remembers the name of a dropped target that reports again', () => {
  const traffic = createTestTraffic();
  traffic.receiveLines([
    createStationLines({ type: 19, name: 'HELGA' }),
    ...createFleetLines(1000),
  ]);
  traffic.getSnapshot();

  traffic.receiveLines([createStationLines()]);

  expect(traffic.getSnapshot().targetsByMmsi.get(VESSEL_MMSI).staticData.name).toBe('HELGA');
});
