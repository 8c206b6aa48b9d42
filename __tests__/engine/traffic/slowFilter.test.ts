import { isHiddenAsSlow } from '@/engine/traffic/slowFilter';

import {
  ACTIVE_BEACON,
  createFixLine,
  createStationLines,
  VESSEL_MMSI,
} from '../../../testSupport/lines';
import { createSnapshot } from '../../../testSupport/traffic';

describe('hide slow', () => {
  function isHidden(station, selectedMmsi = null) {
    const { targets } = createSnapshot([
      createFixLine({ sog: 6 }),
      createStationLines({ distanceNm: 5, ...station }),
    ]);
    return isHiddenAsSlow(targets[0], { hideSlow: true, slowThresholdKn: 1 }, selectedMmsi);
  }

  it.each([0.9, null])('hides a vessel with SOG %s', (sog) => {
    expect(isHidden({ sog })).toBe(true);
  });

  it.each([
    ['a vessel at the threshold', { sog: 1 }],
    ['a navigation aid', { type: 21 }],
    ['a base station', { type: 4 }],
    ['a dangerous vessel', { sog: 0, distanceNm: 0.5 }],
    ['a distress beacon', ACTIVE_BEACON],
  ])('shows %s', (_description, station) => {
    expect(isHidden(station)).toBe(false);
  });

  it('shows the selected vessel', () => {
    expect(isHidden({ sog: 0 }, VESSEL_MMSI)).toBe(false);
  });
});
