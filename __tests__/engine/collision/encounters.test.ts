import { computeBowCrossing } from '@/engine/collision/bowCrossing';

import { encodeGga } from '../../../dev/nmea/encodeSentences';
import {
  createFixLine,
  createStationLines,
  HEAD_ON_VESSEL,
  OWN_POSITION,
} from '../../../testSupport/lines';
import { createSnapshot, getTarget } from '../../../testSupport/traffic';

/** Own ship heads north at 6 kn. */
function createEncounter({ eastNm, northNm, cog, sog }, ageS) {
  const vesselLines = createStationLines({
    lat: 60 + northNm / 60,
    lon: 5 + eastNm / 30,
    cog,
    sog,
  });
  return createSnapshot([createFixLine({ sog: 6, cog: 0 }), vesselLines], { ageS });
}

const matchNumber = (expected) => (expected === null ? null : expect.closeTo(expected, 2));

// In the crossings the relative velocity is (∓8, −6) kn, of magnitude 10.
// prettier-ignore
const ENCOUNTERS = [
  { name: 'head-on', eastNm: 0.2, northNm: 3, cog: 180, sog: 12, cpaNm: 0.2, tcpaMin: 10, crossing: null },
  { name: 'crossing from starboard', eastNm: 1.6, northNm: 1.7, cog: 270, sog: 8, cpaNm: 0.4, tcpaMin: 13.8, crossing: ['ahead', 0.5] },
  { name: 'crossing from port', eastNm: -1.6, northNm: 0.95, cog: 90, sog: 8, cpaNm: 0.2, tcpaMin: 11.1, crossing: ['astern', 0.25] },
  { name: 'overtaking', eastNm: -0.1, northNm: -1, cog: 0, sog: 16, cpaNm: 0.1, tcpaMin: 6, crossing: null },
  { name: 'parallel', eastNm: 0.3, northNm: 0.4, cog: 0, sog: 6, cpaNm: 0.5, tcpaMin: null, crossing: null },
  { name: 'stationary', eastNm: 0.3, northNm: 1, cog: null, sog: 0.4, cpaNm: 0.3, tcpaMin: 10, crossing: null },
  { name: 'moving away', eastNm: 0.6, northNm: -0.8, cog: 90, sog: 8, cpaNm: 1, tcpaMin: null, crossing: null },
];

describe.each(ENCOUNTERS)('a vessel $name', (encounter) => {
  const snapshot = createEncounter(encounter);

  it('has the worked closest approach', () => {
    expect(getTarget(snapshot)).toMatchObject({
      cpaNm: matchNumber(encounter.cpaNm),
      tcpaMin: matchNumber(encounter.tcpaMin),
    });
  });

  it('has the worked bow crossing', () => {
    const { crossing } = encounter;

    expect(computeBowCrossing(getTarget(snapshot), snapshot.ownShip)).toEqual(
      crossing && { side: crossing[0], distanceNm: matchNumber(crossing[1]) },
    );
  });
});

it('keeps the CPA steady between reports', () => {
  expect(getTarget(createEncounter(ENCOUNTERS[1], 60))).toMatchObject({
    cpaNm: matchNumber(0.4),
    tcpaMin: matchNumber(12.8),
  });
});

describe('the danger rule', () => {
  const getVessel = (station, fixLine = createFixLine()) =>
    getTarget(createSnapshot([fixLine, createStationLines(station)]));

  it.each([
    [0.49, true],
    [0.51, false],
  ])('at CPA %f nm is %s', (eastNm, expected) => {
    expect(getTarget(createEncounter({ eastNm, northNm: 1, cog: 180, sog: 6 })).isDangerous).toBe(
      expected,
    );
  });

  it.each([
    [12.04, true],
    [12.06, false],
  ])('at TCPA %f min is %s', (tcpaMin, expected) => {
    expect(getVessel({ ...HEAD_ON_VESSEL, distanceNm: tcpaMin / 6 }).isDangerous).toBe(expected);
  });

  it.each([-70.123456, -33.3, 0.01, 45.67891, 52, 78.9])(
    'holds exactly on the TCPA limit at latitude %f',
    (lat) => {
      expect(
        getVessel({ ...HEAD_ON_VESSEL, lat: lat + 2 / 60 }, createFixLine({ lat })).isDangerous,
      ).toBe(true);
    },
  );

  it('does not hold for a close vessel that is moving away', () => {
    expect(getVessel({ distanceNm: 0.1, cog: 0 }).isDangerous).toBe(false);
  });

  it.each([{ sog: null }, { sog: 5, cog: null }])('guesses no CPA for the motion %j', (motion) => {
    expect(getVessel(motion)).toMatchObject({ cpaNm: null, tcpaMin: null, isDangerous: false });
  });

  it('holds for a vessel of unknown motion inside the CPA distance', () => {
    expect(getVessel({ sog: null, distanceNm: 0.4 }).isDangerous).toBe(true);
  });

  it('holds for a vessel inside the CPA distance while the own motion is unknown', () => {
    expect(getVessel({ distanceNm: 0.4 }, encodeGga(OWN_POSITION)).isDangerous).toBe(true);
  });
});
