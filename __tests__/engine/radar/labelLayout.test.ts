import { listLabelledRingRatios } from '@/engine/radar/labelLayout';

import { createFixLine, createStationLines, VESSEL_MMSI } from '../../../testSupport/lines';
import { createScene } from '../../../testSupport/scene';

const SMALL_RADIUS_PT = 110;
const BEARINGS_DEG = Array.from({ length: 72 }, (_, index) => index * 5);

function layOutSelectedLabel(station, name = 'ATLANTIC CONVEYOR XX') {
  return createScene([createFixLine(), createStationLines(station)], {
    radiusPt: SMALL_RADIUS_PT,
    selectedMmsi: VESSEL_MMSI,
    getLabelText: () => name,
  }).labels;
}

it.each([0.2, 1, 2, 3, 4, 5, 5.9])(
  'labels a selected vessel with a long name at every bearing, %d nm out on a small plot',
  (distanceNm) => {
    const unlabelledBearingsDeg = BEARINGS_DEG.filter(
      (bearingDeg) => layOutSelectedLabel({ bearingDeg, distanceNm }).length === 0,
    );

    expect(unlabelledBearingsDeg).toEqual([]);
  },
);

it('omits the ring distance that the selected label covers', () => {
  const labels = layOutSelectedLabel({ bearingDeg: 180, distanceNm: 2 });

  expect(listLabelledRingRatios(labels, SMALL_RADIUS_PT)).toEqual([0.25, 0.5]);
});

it('keeps every ring distance when the selected label fits beside them', () => {
  const labels = layOutSelectedLabel({ bearingDeg: 180, distanceNm: 2 }, 'HELGA');

  expect(listLabelledRingRatios(labels, SMALL_RADIUS_PT)).toEqual([0.25, 0.5, 0.75]);
});
