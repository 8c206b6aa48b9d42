import { formatCoordinate } from '@/i18n/format/coordinates';
import { formatDirection, formatDistance } from '@/i18n/format/quantities';
import { findFlagCountry } from '@/i18n/format/targetText';
import { formatEta, formatWallTime } from '@/i18n/format/time';

it.each([
  [4, '004°'],
  [359.6, '000°'],
  [null, '—'],
])('formats the direction %s as %s', (directionDeg, expected) => {
  expect(formatDirection(directionDeg)).toBe(expected);
});

it.each([
  [0.144, 'nautical', '0.14 nm'],
  [9.999, 'nautical', '10.0 nm'],
  [1, 'metric', '1.85 km'],
])('formats %f nm in %s units as %s', (distanceNm, units, expected) => {
  expect(formatDistance(distanceNm, units)).toBe(expected);
});

it.each([
  [-1.5, '001° 30.000′ W'],
  [4.9999999, '005° 00.000′ E'],
])('formats the longitude %f as %s', (lon, expected) => {
  expect(formatCoordinate({ lat: 0, lon }, 'lon')).toBe(expected);
});

it.each([
  [{ month: 3, day: 5, hour: 6, minute: 0 }, '5 Mar, 06:00 UTC'],
  [{ month: 3, day: 5, hour: null, minute: null }, '5 Mar'],
  [{ month: null, day: null, hour: 0, minute: 0 }, null],
])('formats the ETA %j', (eta, expected) => {
  expect(formatEta(eta)).toBe(expected);
});

it('gives the date of a time on an earlier day', () => {
  expect(formatWallTime(new Date('2027-01-07T23:05:00'), new Date('2027-01-08T01:00:00'))).toBe(
    '7 Jan 23:05',
  );
});

it.each([
  [244000001, 'Netherlands'],
  [2320001, 'United Kingdom'],
  [111257001, 'Norway'],
  [992111234, 'Germany'],
  [972123456, null],
  [123456789, null],
])('finds the flag of MMSI %i', (mmsi, expected) => {
  expect(findFlagCountry(mmsi)).toBe(expected);
});
