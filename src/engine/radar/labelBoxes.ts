import type { Point } from './viewport';

/** `x` and `y` are the centre. All values are in points. */
export interface LabelBox extends Point {
  readonly width: number;
  readonly height: number;
}

const LABEL_HEIGHT_PT = 13;
const RING_LABEL_WIDTH_PT = 32;
const SYMBOL_BOX_SIZE_PT = 18;

/** The ring distances sit inside each inner ring, below the centre. */
export function getRingLabelBox(ringRadiusPt: number): LabelBox {
  const y = ringRadiusPt - LABEL_HEIGHT_PT / 2 - 2;
  return { x: 0, y, width: RING_LABEL_WIDTH_PT, height: LABEL_HEIGHT_PT };
}

export function createSymbolBox({ x, y }: Point): LabelBox {
  return { x, y, width: SYMBOL_BOX_SIZE_PT, height: SYMBOL_BOX_SIZE_PT };
}

/**
 * The positions inside `radiusPt` for a symbol's label: below, then above, each also shifted towards
 * the centre, then on either side.
 */
export function listCandidateBoxes(
  { x, y }: Point,
  width: number,
  clearancePt: number,
  radiusPt: number,
): LabelBox[] {
  const offsetX = clearancePt + width / 2;
  const offsetY = clearancePt + LABEL_HEIGHT_PT / 2;
  const shiftedX = moveTowardsZero(x, (width - SYMBOL_BOX_SIZE_PT) / 2);
  const height = LABEL_HEIGHT_PT;
  return [
    { x, y: y + offsetY, width, height },
    { x: shiftedX, y: y + offsetY, width, height },
    { x, y: y - offsetY, width, height },
    { x: shiftedX, y: y - offsetY, width, height },
    { x: x + offsetX, y, width, height },
    { x: x - offsetX, y, width, height },
  ].filter((box) => isInsideRing(box, radiusPt));
}

/** A position diagonally towards the centre, for a long label on the rim of a small plot. */
export function createInwardBox({ x, y }: Point, width: number, clearancePt: number): LabelBox {
  const offsetY = clearancePt + 1.5 * LABEL_HEIGHT_PT;
  return {
    x: moveTowardsZero(x, clearancePt + width / 2),
    y: y > 0 ? y - offsetY : y + offsetY,
    width,
    height: LABEL_HEIGHT_PT,
  };
}

function moveTowardsZero(coordinate: number, distance: number): number {
  return Math.sign(coordinate) * Math.max(0, Math.abs(coordinate) - distance);
}

function isInsideRing(box: LabelBox, radiusPt: number): boolean {
  return Math.hypot(Math.abs(box.x) + box.width / 2, Math.abs(box.y) + box.height / 2) <= radiusPt;
}

export function overlapsAnyBox(box: LabelBox, otherBoxes: readonly LabelBox[]): boolean {
  return otherBoxes.some(
    (other) =>
      Math.abs(box.y - other.y) < (box.height + other.height) / 2 &&
      Math.abs(box.x - other.x) < (box.width + other.width) / 2,
  );
}
