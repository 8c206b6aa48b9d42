import { findEnclosingRange, getRangeAfterPinch, stepRange } from '@/engine/radar/rangeLadder';

it.each([
  [6, -1, 3],
  [6, 1, 12],
  [0.25, -1, 0.25],
  [48, 1, 48],
])('steps %f nm by %i to %f nm', (rangeNm, direction, expectedNm) => {
  expect(stepRange(rangeNm, direction)).toBe(expectedNm);
});

it.each([
  [1.05, 6],
  [1.25, 3],
  [2.9, 2],
  [0.8, 12],
  [0.01, 48],
  [100, 0.25],
])('snaps a pinch of %f at 6 nm to %f nm', (scale, expectedNm) => {
  expect(getRangeAfterPinch(6, scale)).toBe(expectedNm);
});

it.each([
  [7, 12],
  [100, 48],
])('encloses %i nm in the range %i nm', (distanceNm, expectedNm) => {
  expect(findEnclosingRange(distanceNm)).toBe(expectedNm);
});
