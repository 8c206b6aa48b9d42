import { convertToFix } from '@/services/device/phoneFix';

const COORDINATES = { latitude: 60, longitude: 5, accuracy: 5, speed: 5.144, heading: 90 };

const convertLocation = (changes, ageMs = 0) =>
  convertToFix({ coords: { ...COORDINATES, ...changes }, timestamp: 0 }, ageMs);

it('converts metres per second to knots', () => {
  expect(convertLocation({})).toEqual({ lat: 60, lon: 5, sog: expect.closeTo(10), cog: 90 });
});

it('reads the -1 of iOS as unknown motion', () => {
  expect(convertLocation({ speed: -1, heading: -1 })).toMatchObject({ sog: null, cog: null });
});

it('reads the course 0 of Android as unknown', () => {
  expect(convertLocation({ heading: 0 }).cog).toBeNull();
});

it('rejects an approximate location', () => {
  expect(convertLocation({ accuracy: 2000 })).toBeNull();
});

it('rejects a cached location', () => {
  expect(convertLocation({}, 600_000)).toBeNull();
});
