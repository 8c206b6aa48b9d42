import { createTestWatch } from '../../../testSupport/alarms';
import {
  ACTIVE_BEACON,
  BEACON_MMSI,
  createFixLine,
  createStationLines,
} from '../../../testSupport/lines';

describe('distress', () => {
  const ACTIVATION_TEXT = createStationLines({ type: 14, mmsi: BEACON_MMSI, text: 'MOB ACTIVE' });

  it('is raised for a beacon that has no position yet', () => {
    expect(createTestWatch().runSeconds(1, [ACTIVATION_TEXT])).toEqual(['distress']);
  });

  it('is not raised again by later transmissions', () => {
    const watch = createTestWatch();
    watch.runSeconds(1, [ACTIVATION_TEXT]);
    watch.acknowledgeAlarms();

    expect(watch.runSeconds(600, [ACTIVATION_TEXT, createStationLines(ACTIVE_BEACON)])).toEqual([]);
  });

  it('is not raised for a test', () => {
    expect(
      createTestWatch().runSeconds(5, [createStationLines({ ...ACTIVE_BEACON, navStatus: null })]),
    ).toEqual([]);
  });
});

describe('guardZone', () => {
  const settings = { isGuardZoneEnabled: true, guardZoneNm: 2 };
  const createLines = (station) => [
    createFixLine(),
    createStationLines({ distanceNm: 1.9, ...station }),
  ];

  it('is off by default', () => {
    expect(createTestWatch().runSeconds(5, createLines())).toEqual([]);
  });

  it('is raised once for a moving vessel inside the ring', () => {
    expect(createTestWatch({ settings }).runSeconds(300, createLines())).toEqual(['guardZone']);
  });

  it('lists the nearest vessel first', () => {
    const watch = createTestWatch({ settings });

    watch.runSeconds(1, [
      ...createLines({ mmsi: 1 }),
      createStationLines({ mmsi: 2, distanceNm: 1 }),
    ]);

    expect(watch.getStatus().alarms.map(({ mmsi }) => mmsi)).toEqual([2, 1]);
  });

  it.each([{ distanceNm: 2.1 }, { sog: 0.4 }, { type: 9 }])('is not raised for %j', (station) => {
    expect(createTestWatch({ settings }).runSeconds(5, createLines(station))).toEqual([]);
  });

  it('is not raised again for a vessel that wavers on the ring', () => {
    const watch = createTestWatch({ settings });
    watch.runSeconds(5, createLines());
    watch.runSeconds(30, createLines({ distanceNm: 2.1 }));

    expect(watch.runSeconds(5, createLines())).toEqual([]);
  });
});
