import { createLogClock } from '../../dev/replay/logClock';

it.each([
  ['stands still without a time', [null, null], [0, 0]],
  ['rolls over at midnight', [86_399_000, 1000], [0, 2000]],
  ['never moves backwards', [5000, 3000, 6000], [0, 0, 1000]],
])('%s', (_description, timesOfDayMs, expectedTimesMs) => {
  expect(timesOfDayMs.map(createLogClock())).toEqual(expectedTimesMs);
});
