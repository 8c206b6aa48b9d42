import { sortTargets } from '@/engine/traffic/targetOrder';

import {
  ACTIVE_BEACON,
  BEACON_MMSI,
  createFixLine,
  createStationLines,
} from '../../../testSupport/lines';
import { createSnapshot, listMmsis } from '../../../testSupport/traffic';

const SAFE_TRAFFIC = [
  createStationLines({ mmsi: 1, distanceNm: 2 }),
  createStationLines({ mmsi: 2, type: 19, name: 'ANNA', distanceNm: 3 }),
  createStationLines({ mmsi: 3, type: 19, name: 'BERTA', distanceNm: 9, cog: 180 }),
  createStationLines({ mmsi: 4, distanceNm: 1, sog: null }),
];

it.each([
  ['distance', [4, 1, 2, 3]],
  ['cpa', [3, 1, 2, 4]],
  ['name', [2, 3, 1, 4]],
])('sorts by %s with unknown values last', (sort, expectedMmsis) => {
  expect(listMmsis(sortTargets(createSnapshot([createFixLine(), ...SAFE_TRAFFIC]), sort))).toEqual(
    expectedMmsis,
  );
});

it('sorts by name without an own position', () => {
  expect(listMmsis(sortTargets(createSnapshot(SAFE_TRAFFIC), 'distance'))).toEqual([2, 3, 1, 4]);
});

it('lists beacons, dangerous vessels by TCPA, other dangerous targets, then the rest', () => {
  const snapshot = createSnapshot([
    createFixLine({ sog: 10 }),
    createStationLines({ mmsi: 1, bearingDeg: 180, distanceNm: 0.1, cog: 180 }),
    createStationLines({ mmsi: 2, type: 21, distanceNm: 0.2 }),
    createStationLines({ mmsi: 3, distanceNm: 1, sog: 0 }),
    createStationLines({ mmsi: 4, distanceNm: 1.5, cog: 180 }),
    createStationLines({ ...ACTIVE_BEACON, distanceNm: 9 }),
  ]);

  expect(listMmsis(sortTargets(snapshot, 'distance'))).toEqual([BEACON_MMSI, 4, 3, 2, 1]);
});
