import fc from 'fast-check';

import { findTargetAtPoint } from '@/engine/radar/hitTest';
import { formatSectorArcs } from '@/engine/radar/ringPaths';

import {
  createFixLine,
  createStationLines,
  HEAD_ON_VESSEL,
  OWN_POSITION,
  VESSEL_MMSI,
} from '../../../testSupport/lines';
import { createScene, listPathPoints } from '../../../testSupport/scene';
import { createSnapshot } from '../../../testSupport/traffic';

const EASTBOUND_FIX = createFixLine({ sog: 10, cog: 90 });

const getBatch = (station, options) =>
  createScene([EASTBOUND_FIX, createStationLines(station)], options).prominentBatches[0];

it.each([
  ['north', [0, -60]],
  ['course', [-60, 0]],
])('draws, in %s up, a target 2 nm north at %j', (orientation, expectedPoint) => {
  expect(listPathPoints(getBatch({}, { settings: { orientation } }).filledSymbols)).toEqual([
    expectedPoint,
  ]);
});

it.each([
  ['true', 6, [0, -90]],
  ['true', 12, [0, -120]],
  ['relative', 6, [-30, -90]],
])('ends a %s vector of %i min at %j', (vectorMode, vectorMin, expectedPoint) => {
  expect(listPathPoints(getBatch({}, { settings: { vectorMode, vectorMin } }).vectors)[1]).toEqual(
    expectedPoint,
  );
});

it.each([
  [1, true],
  [18, false],
])('gives type %i a heading line: %s', (type, expected) => {
  expect(getBatch({ type, heading: 10 }).headingLines !== '').toBe(expected);
});

it('draws every target grey while the connection is down', () => {
  expect(getBatch({}, { isConnectionDown: true }).tone).toBe('stale');
});

it.each([
  [true, [[0, -60]]],
  [false, []],
])('draws, with showTrails %s, the trail %j', (showTrails, expectedPoints) => {
  const snapshot = createSnapshot([createFixLine(), createStationLines({ sog: 30 })], { ageS: 60 });

  expect(listPathPoints(getBatch({}, { snapshot, settings: { showTrails } }).trails)).toEqual(
    expectedPoints,
  );
});

describe('a hull of 185 m', () => {
  const staticLines = createStationLines({ type: 5, dimA: 185, dimB: 0, dimC: 9, dimD: 9 });
  const getHull = (rangeNm, heading) =>
    createScene([createFixLine(), staticLines, createStationLines({ distanceNm: 0.1, heading })], {
      settings: { rangeNm },
    }).prominentBatches[0].hulls;

  it('has its bow 0.1 nm from the antenna along the heading', () => {
    expect(listPathPoints(getHull(0.5, 90))[0]).toEqual([36, -36]);
  });

  it.each([
    ['smaller than its symbol', 1, 90],
    ['without a heading', 0.5, null],
  ])('is not drawn %s', (_description, rangeNm, heading) => {
    expect(getHull(rangeNm, heading)).toBe('');
  });
});

it('joins both positions at the CPA of the selected target', () => {
  const anchoredVessel = createStationLines({ lat: 60 + 1 / 60, lon: 5 + 2 / 30, sog: 0 });

  const { encounter } = createScene([EASTBOUND_FIX, anchoredVessel], { selectedMmsi: VESSEL_MMSI });

  expect(listPathPoints(encounter.separation)).toEqual([
    [60, 0],
    [60, -30],
  ]);
});

it('points at a dangerous target beyond the range', () => {
  const { pointers } = createScene([createFixLine(), createStationLines(HEAD_ON_VESSEL)], {
    settings: { rangeNm: 0.5 },
  });

  expect(listPathPoints(pointers)).toEqual([[0, -168]]);
});

it('draws targets but no own ship around a fallback centre', () => {
  const scene = createScene([createStationLines()], { fallbackCenter: OWN_POSITION });

  expect(scene).toMatchObject({ ownShip: null, plottedTargets: [{ y: expect.closeTo(-60) }] });
});

it.each([
  [-83, 1],
  [-35, null],
  [-97, 2],
])('hits, at y = %i, the target %s', (y, expectedMmsi) => {
  const { plottedTargets } = createScene([
    createFixLine(),
    createStationLines({ mmsi: 1 }),
    createStationLines({ mmsi: 2, distanceNm: 3.55 }),
  ]);

  expect(findTargetAtPoint(plottedTargets, { x: 0, y })?.mmsi ?? null).toBe(expectedMmsi);
});

it('lets no NaN reach a path or a label', () => {
  const createValue = (min, max) =>
    fc.oneof(fc.constantFrom(min, 0, max), fc.double({ min, max, noNaN: true }));
  const motion = { sog: fc.option(createValue(0, 102)), cog: fc.option(createValue(0, 359)) };
  const fix = fc.record({ lat: createValue(-90, 90), lon: createValue(-180, 180), ...motion });
  const station = fc.record({
    type: fc.constantFrom(1, 9, 19, 21),
    offsetDeg: createValue(-0.02, 0.02),
    heading: fc.option(fc.nat(359)),
    dimA: fc.nat(511),
    dimC: fc.nat(63),
    ...motion,
  });
  const settings = fc.record({
    rangeNm: fc.constantFrom(0.25, 48),
    orientation: fc.constantFrom('course', 'heading'),
    vectorMode: fc.constantFrom('true', 'relative'),
  });

  fc.assert(
    fc.property(fix, station, settings, (ownFix, fields, radarSettings) => {
      const snapshot = createSnapshot(
        [
          createFixLine(ownFix),
          createStationLines({ ...fields, lat: ownFix.lat + fields.offsetDeg, lon: ownFix.lon }),
        ],
        { ageS: 1 },
      );
      const scene = createScene([], {
        snapshot,
        settings: radarSettings,
        selectedMmsi: VESSEL_MMSI,
      });

      const text = JSON.stringify(
        [scene, formatSectorArcs(snapshot.dangerSectors, 180)],
        (_key, value) => (typeof value === 'number' ? String(value) : value),
      );
      expect(text).not.toMatch(/NaN|Infinity/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
