import { createFixLine, createStationLines, VESSEL_MMSI } from '../../../testSupport/lines';
import { createScene } from '../../../testSupport/scene';

const BEARINGS_DEG = Array.from({ length: 72 }, (_, index) => index * 5);

function createSmallScene(station, name = 'ATLANTIC CONVEYOR XX') {
  return createScene([createFixLine(), createStationLines(station)], {
    radiusPt: 110,
    selectedMmsi: VESSEL_MMSI,
    getLabelText: () => name,
  });
}

it.each([0.2, 1, 2, 3, 4, 5, 5.9])(
  'fits the long name of a selected vessel %d nm out into a small plot at every bearing',
  (distanceNm) => {
    const cornerDistancesPt = BEARINGS_DEG.map((bearingDeg) => {
      const { x, y, width, height } = createSmallScene({ bearingDeg, distanceNm }).labels[0].box;
      return Math.hypot(Math.abs(x) + width / 2, Math.abs(y) + height / 2);
    });

    expect(Math.max(...cornerDistancesPt)).toBeLessThanOrEqual(110);
  },
);

it('puts the label of a vessel just north of own ship on its far side', () => {
  const { labels } = createScene([createFixLine(), createStationLines({ distanceNm: 1.3 })]);

  expect(labels[0].box.y).toBeCloseTo(-58.5, 0);
});

describe('a ring distance', () => {
  const station = { bearingDeg: 120, distanceNm: 3 };

  it('is omitted under a symbol', () => {
    const scene = createScene([
      createFixLine(),
      createStationLines({ bearingDeg: 180, distanceNm: 2.7 }),
    ]);

    expect(scene.labelledRingRatios).toEqual([0.25, 0.75]);
  });

  it('is omitted under a selected label that fits nowhere else', () => {
    expect(createSmallScene(station).labelledRingRatios).toEqual([0.25, 0.75]);
  });

  it('is kept when the selected label fits beside it', () => {
    expect(createSmallScene(station, 'HELGA').labelledRingRatios).toEqual([0.25, 0.5, 0.75]);
  });
});
