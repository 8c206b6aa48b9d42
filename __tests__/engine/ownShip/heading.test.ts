import { appendChecksum } from '../../../dev/nmea/encodeSentences';
import { createFixLine, createStationLines } from '../../../testSupport/lines';
import { createSnapshot } from '../../../testSupport/traffic';

const HDT = appendChecksum('$HEHDT,10.0,T');
const HDG = appendChecksum('$IIHDG,180.0,5.0,W,10.0,W');
const HDM = appendChecksum('$IIHDM,358.0,M');
const VDO = createStationLines({ heading: 77 }, 'AIVDO');
const RMC_WITH_VARIATION = appendChecksum('$GPRMC,120000,A,6000.0,N,00500.0,E,0,0,010127,4.0,E');

const getHeading = (lines, ageS) => createSnapshot(lines, { ageS }).ownShip.heading;

it.each([
  ['HDT over HDG', [HDT, HDG], 10],
  ['HDG over HDM', [HDG, HDM], 165],
  ['HDM over VDO', [HDM, VDO], 2],
  ['VDO over nothing', [VDO], 77],
])('prefers %s', (_description, lines, expectedHeading) => {
  expect(getHeading([RMC_WITH_VARIATION, ...lines])).toBe(expectedHeading);
});

it('uses the variation of the last RMC that had one', () => {
  expect(getHeading([RMC_WITH_VARIATION, createFixLine(), HDM])).toBe(2);
});

it('falls back to the magnetic model', () => {
  // NOAA's test value for WMM2025 at 80° S, 120° W is 68.78° E.
  expect(getHeading([createFixLine({ lat: -80, lon: -120 }), HDM])).toBeCloseTo(66.78, 1);
});

it('gives no heading from a magnetic one whose variation is unknown', () => {
  expect(getHeading([HDM])).toBeNull();
});

it.each([
  [30, 10],
  [31, null],
])('gives, after %i s, heading %s', (ageS, expectedHeading) => {
  expect(getHeading([HDT], ageS)).toBe(expectedHeading);
});
