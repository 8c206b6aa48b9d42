export const RANGE_LADDER_NM: readonly number[] = [0.25, 0.5, 1, 2, 3, 6, 12, 24, 48];

const MIN_PINCH_SCALE = 1.2;

/** Returns `rangeNm` itself at either end of the ladder. */
export function stepRange(rangeNm: number, direction: -1 | 1): number {
  return RANGE_LADDER_NM[RANGE_LADDER_NM.indexOf(rangeNm) + direction] ?? rangeNm;
}

/** Snaps to the nearest step. A deliberate pinch moves at least one step. */
export function getRangeAfterPinch(rangeNm: number, scale: number): number {
  const nearestRangeNm = snapToNearestRange(rangeNm / scale);
  const isDeliberate = scale >= MIN_PINCH_SCALE || scale <= 1 / MIN_PINCH_SCALE;
  if (nearestRangeNm !== rangeNm || !isDeliberate) return nearestRangeNm;
  return stepRange(rangeNm, scale > 1 ? -1 : 1);
}

/** Nearness is measured as a ratio, because a pinch scales. */
function snapToNearestRange(rangeNm: number): number {
  const getDeviation = (stepNm: number) => Math.abs(Math.log(stepNm / rangeNm));
  return RANGE_LADDER_NM.reduce((nearestNm, stepNm) =>
    getDeviation(stepNm) < getDeviation(nearestNm) ? stepNm : nearestNm,
  );
}

/** The shortest range that shows `distanceNm`, or the longest range when none does. */
export function findEnclosingRange(distanceNm: number): number {
  return RANGE_LADDER_NM.find((stepNm) => stepNm > distanceNm) ?? Math.max(...RANGE_LADDER_NM);
}
