import { parseCoordinate } from '@/utils/parseCoordinate';

it.each([
  '50.7683',
  '50,7683',
  ' +50.7683° ',
  '50 46.1 N',
  'n50 46,1',
  '50°46\'06"N',
  '50º 46’ 06” n',
  '50° 46.100′ N',
])('reads the latitude %j', (text) => {
  expect(parseCoordinate(text, 'lat').value).toBeCloseTo(50.7683, 4);
});

it.each(['-0.5', '−0,5', '-0 30', '000°30.0 w'])('reads the western longitude %j', (text) => {
  expect(parseCoordinate(text, 'lon').value).toBe(-0.5);
});

it.each([
  ['', /^Enter degrees/],
  ['50.5 30', /^Enter degrees/],
  ['50.7683, -1.29', /^Enter degrees/],
  ['N 50 S', /^Enter degrees/],
  ['50 60', /under 60/],
  ['0046.1 N', /^Enter degrees/],
  ['91', /more than 90°/],
  ['50 E', /must be N or S/],
  ['-50 S', /not both/],
])('explains what is wrong with the latitude %j', (text, expectedError) => {
  expect(parseCoordinate(text, 'lat').error).toMatch(expectedError);
});
