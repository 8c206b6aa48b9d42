import fc from 'fast-check';

import { computeClosestApproach } from '@/engine/collision/closestApproach';
import { createPolarVector, subtractVectors } from '@/engine/geo/vector';

import { createFixLine, createStationLines, OWN_POSITION } from '../../../testSupport/lines';
import { createSnapshot, createTestTraffic } from '../../../testSupport/traffic';

const ANCHORED_AHEAD = { distanceNm: 1, sog: 0 };

const getSectors = (stations, fix) =>
  createSnapshot([
    createFixLine({ sog: 6, ...fix }),
    ...stations.map((station) => createStationLines(station)),
  ]).dangerSectors;
const matchSector = (startDeg, endDeg) => ({
  startDeg: expect.closeTo(startDeg, 1),
  endDeg: expect.closeTo(endDeg, 1),
});

it('spans asin(0.5) either side of a vessel anchored 1 nm north', () => {
  expect(getSectors([ANCHORED_AHEAD])).toEqual([matchSector(330, 30)]);
});

it('merges overlapping sectors', () => {
  const stations = [
    { ...ANCHORED_AHEAD, mmsi: 1, bearingDeg: 90 },
    { ...ANCHORED_AHEAD, mmsi: 2, bearingDeg: 130 },
  ];

  expect(getSectors(stations)).toEqual([matchSector(60, 160)]);
});

it('is the full ring when no course is clear', () => {
  expect(getSectors([{ distanceNm: 1.5, cog: 180, sog: 30 }])).toEqual([
    { startDeg: 0, endDeg: 360 },
  ]);
});

it('includes a course that only postpones a present danger', () => {
  const sectors = getSectors([{ distanceNm: 3, cog: 180, sog: 10 }]);

  expect(isInSector(180, sectors)).toBe(true);
});

it.each([
  ['a vessel that cannot be reached in time', [{ distanceNm: 3, sog: 0 }], {}],
  ['a navigation aid', [{ type: 21, distanceNm: 1 }], {}],
  ['an own speed below 0.5 kn', [{ distanceNm: 1, cog: 180 }], { sog: 0.4 }],
])('has no sector for %s', (_description, stations, fix) => {
  expect(getSectors(stations, fix)).toEqual([]);
});

it('has no sector on a feed, although the phone is under way', () => {
  const traffic = createTestTraffic({ sourceType: 'feed' });
  traffic.tracker.applyPhoneFix({ ...OWN_POSITION, sog: 6, cog: 0 }, 0);

  traffic.receiveLines([createStationLines(ANCHORED_AHEAD)]);

  expect(traffic.getSnapshot().dangerSectors).toEqual([]);
});

it('contains a course exactly when the danger rule holds on it, to within 1°', () => {
  const createTenths = (min, max) =>
    fc.noBias(fc.integer({ min: min * 10, max: max * 10 })).map((value) => value / 10);
  const direction = createTenths(0, 359);
  const vessel = fc.record({
    bearingDeg: direction,
    distanceNm: createTenths(0.1, 3),
    cog: direction,
    sog: createTenths(0, 25),
  });
  const observedShapes = new Set();

  fc.assert(
    fc.property(
      fc.record({ cog: direction, sog: createTenths(0.5, 20) }),
      fc.array(vessel, { minLength: 1, maxLength: 6 }),
      (fix, vessels) => {
        const snapshot = createSnapshot([
          createFixLine(fix),
          ...vessels.map((fields, index) => createStationLines({ ...fields, mmsi: index + 1 })),
        ]);
        const sectors = snapshot.dangerSectors;
        sectors.forEach((sector) => observedShapes.add(classifySector(sector)));

        const wrongCourses = Array.from({ length: 360 }, (_, courseDeg) => courseDeg).filter(
          (courseDeg) =>
            [0, -0.5, 0.5].every(
              (offsetDeg) =>
                isDangerousCourse(courseDeg + offsetDeg, snapshot) !==
                isInSector(courseDeg, sectors),
            ),
        );
        expect(wrongCourses).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
  expect(observedShapes).toEqual(new Set(['plain', 'acrossNorth', 'fullRing']));
});

function classifySector({ startDeg, endDeg }) {
  if (endDeg - startDeg === 360) return 'fullRing';
  return startDeg > endDeg ? 'acrossNorth' : 'plain';
}

function isInSector(courseDeg, sectors) {
  return sectors.some(({ startDeg, endDeg }) =>
    startDeg < endDeg
      ? courseDeg >= startDeg && courseDeg <= endDeg
      : courseDeg >= startDeg || courseDeg <= endDeg,
  );
}

function isDangerousCourse(courseDeg, { targets, ownShip }) {
  const ownVelocityKn = createPolarVector(courseDeg, ownShip.sog);
  return targets.some(({ relativePositionNm, velocityKn, isDangerous }) => {
    const { cpaNm, tcpaMin } = computeClosestApproach(
      relativePositionNm,
      subtractVectors(velocityKn, ownVelocityKn),
    );
    return cpaNm < 0.5 && tcpaMin !== null && (isDangerous || Number(tcpaMin.toFixed(1)) <= 12);
  });
}
