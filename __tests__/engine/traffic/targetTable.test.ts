import { createFixLine, createStationLines, HEAD_ON_VESSEL } from '../../../testSupport/lines';
import { createSnapshot, createTestTraffic, getTarget } from '../../../testSupport/traffic';

it.each([
  [1, 'classA'],
  [18, 'classB'],
  [19, 'classB'],
  [9, 'sar'],
  [21, 'aton'],
  [4, 'base'],
])('makes type %i a target of kind %s', (type, expectedKind) => {
  expect(getTarget(createSnapshot([createStationLines({ type })])).kind).toBe(expectedKind);
});

it.each([{ mmsi: 0 }, { lat: 0, lon: 0 }, { lat: null }, { type: 5 }])(
  'creates no target from %j',
  (fields) => {
    expect(createSnapshot([createStationLines(fields)]).targets).toEqual([]);
  },
);

describe('static data', () => {
  it('is kept until the first position arrives', () => {
    const snapshot = createSnapshot([
      createStationLines({ type: 5, name: 'HELGA' }),
      createStationLines(),
    ]);

    expect(getTarget(snapshot).staticData.name).toBe('HELGA');
  });

  it('is merged from both parts of type 24', () => {
    const snapshot = createSnapshot([
      createStationLines({ type: 18 }),
      createStationLines({ type: 24, name: 'HELGA' }),
      createStationLines({ type: 24, part: 'B', callsign: 'DA1' }),
    ]);

    expect(getTarget(snapshot).staticData).toMatchObject({ name: 'HELGA', callsign: 'DA1' });
  });

  it('is kept for at most 5,000 stations without a position', () => {
    const nameLines = Array.from({ length: 5001 }, (_, index) =>
      createStationLines({ type: 24, mmsi: index + 1, name: 'HELGA' }),
    );

    const { targets } = createSnapshot([
      ...nameLines,
      createStationLines({ mmsi: 1 }),
      createStationLines({ mmsi: 2 }),
    ]);

    expect(targets.map(({ staticData }) => staticData.name)).toEqual([null, 'HELGA']);
  });
});

it.each([
  [359, 10],
  [360, 7],
])('has, after a type 27 that follows a precise report by %i s, SOG %i', (timeS, expectedSog) => {
  const traffic = createTestTraffic();
  traffic.receiveLines([createStationLines({ sog: 10 })]);

  traffic.receiveLines([createStationLines({ type: 27, sog: 7 })], timeS);

  expect(getTarget(traffic.getSnapshot(timeS)).report.sog).toBe(expectedSog);
});

describe('staleness', () => {
  function getTargetAtTime(timeS, laterLines = []) {
    const traffic = createTestTraffic();
    traffic.receiveLines([createStationLines({ ...HEAD_ON_VESSEL, distanceNm: 1.2 })]);
    traffic.receiveLines([createFixLine(), laterLines], timeS);
    return traffic.getSnapshot(timeS).targets[0];
  }

  it('has not set in before 6 minutes', () => {
    expect(getTargetAtTime(359)).toMatchObject({ isStale: false, isDangerous: true });
  });

  it('leaves a target without a CPA and not dangerous', () => {
    expect(getTargetAtTime(360)).toMatchObject({ isStale: true, cpaNm: null, isDangerous: false });
  });

  it('stops dead reckoning', () => {
    expect(getTargetAtTime(900).distanceNm).toBeCloseTo(0.2);
  });

  it('is not postponed by static data', () => {
    expect(getTargetAtTime(360, createStationLines({ type: 5 })).isStale).toBe(true);
  });

  it.each([
    [1079, true],
    [1080, false],
  ])('keeps a target after %i s: %s', (timeS, isKept) => {
    expect(getTargetAtTime(timeS) !== undefined).toBe(isKept);
  });
});

it('keeps one trail point a minute for the last 6 minutes', () => {
  const traffic = createTestTraffic();

  for (let timeS = 0; timeS <= 1200; timeS += 2)
    traffic.receiveLines([createStationLines()], timeS);

  const { trail } = getTarget(traffic.getSnapshot(1200));
  expect(trail.map(({ timeMs }) => timeMs / 60_000)).toEqual([14, 15, 16, 17, 18, 19, 20]);
});
