import { isUrgent } from '../traffic/targetOrder';
import type { Target } from '../traffic/types';
import { INNER_RING_RATIOS } from './ringPaths';
import type { PlottedTarget, RadarInput } from './types';
import { CENTER_POINT, type Point } from './viewport';

/** `x` and `y` are the centre. All values are in points. */
export interface LabelBox extends Point {
  readonly width: number;
  readonly height: number;
}

export interface TargetLabel {
  target: Target;
  text: string;
  box: LabelBox;
}

const MAX_LABEL_COUNT = 20;
const LABEL_HEIGHT_PT = 13;
const RING_LABEL_WIDTH_PT = 32;
const SYMBOL_BOX_SIZE_PT = 18;
const LABEL_CLEARANCE_PT = 13;
const RINGED_LABEL_CLEARANCE_PT = 20;

/** The ring distances sit inside each inner ring, below the centre. */
export function getRingLabelBox(ringRadiusPt: number): LabelBox {
  const y = ringRadiusPt - LABEL_HEIGHT_PT / 2 - 2;
  return { x: 0, y, width: RING_LABEL_WIDTH_PT, height: LABEL_HEIGHT_PT };
}

/** Gives each target, in order of priority, the first free position beside its symbol, if any. */
export function layOutLabels(
  prominentTargets: readonly PlottedTarget[],
  input: RadarInput,
): TargetLabel[] {
  const { radiusPt, selectedMmsi } = input;
  const symbolBoxes = prominentTargets.map(createSymbolBox);
  const reservedBoxes = INNER_RING_RATIOS.map((ratio) => getRingLabelBox(radiusPt * ratio));
  if (input.snapshot.ownShip.position !== null) reservedBoxes.push(createSymbolBox(CENTER_POINT));

  const labels: TargetLabel[] = [];
  for (const plottedTarget of prominentTargets) {
    const { target } = plottedTarget;
    const isImportant = target.mmsi === selectedMmsi || isUrgent(target);
    if (target.isStale && !isImportant) continue;

    const text = input.getLabelText(target);
    const clearancePt = isImportant ? RINGED_LABEL_CLEARANCE_PT : LABEL_CLEARANCE_PT;
    const freeBoxes = listCandidateBoxes(
      plottedTarget,
      estimateTextWidthPt(text),
      clearancePt,
    ).filter(
      (candidate) => isInsideRing(candidate, radiusPt) && !overlapsAnyBox(candidate, reservedBoxes),
    );
    // Only the first label may cover another target's symbol.
    const fallbackBox = isImportant && labels.length === 0 ? freeBoxes[0] : undefined;
    const box =
      freeBoxes.find((candidate) => !overlapsAnyBox(candidate, symbolBoxes)) ?? fallbackBox;
    if (box === undefined) continue;

    reservedBoxes.push(box);
    labels.push({ target, text, box });
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}

/** Upper bounds of the advance widths of Inter SemiBold at 10.5 pt. */
function estimateTextWidthPt(text: string): number {
  const wideCount = text.match(/[MWmw%@]/g)?.length ?? 0;
  const narrowCount = text.match(/[Iil .,'!:]/g)?.length ?? 0;
  return wideCount * 11 + narrowCount * 3.6 + (text.length - wideCount - narrowCount) * 7.6 + 2;
}

function createSymbolBox({ x, y }: Point): LabelBox {
  return { x, y, width: SYMBOL_BOX_SIZE_PT, height: SYMBOL_BOX_SIZE_PT };
}

/** Below, then above, each also shifted towards the centre, then on either side. */
function listCandidateBoxes({ x, y }: Point, width: number, clearancePt: number): LabelBox[] {
  const offsetX = clearancePt + width / 2;
  const offsetY = clearancePt + LABEL_HEIGHT_PT / 2;
  const shiftedX = x - (Math.sign(x) * (width - SYMBOL_BOX_SIZE_PT)) / 2;
  const height = LABEL_HEIGHT_PT;
  return [
    { x, y: y + offsetY, width, height },
    { x: shiftedX, y: y + offsetY, width, height },
    { x, y: y - offsetY, width, height },
    { x: shiftedX, y: y - offsetY, width, height },
    { x: x + offsetX, y, width, height },
    { x: x - offsetX, y, width, height },
  ];
}

function isInsideRing(box: LabelBox, radiusPt: number): boolean {
  return Math.hypot(Math.abs(box.x) + box.width / 2, Math.abs(box.y) + box.height / 2) <= radiusPt;
}

function overlapsAnyBox(box: LabelBox, otherBoxes: readonly LabelBox[]): boolean {
  return otherBoxes.some(
    (other) =>
      Math.abs(box.y - other.y) < (box.height + other.height) / 2 &&
      Math.abs(box.x - other.x) < (box.width + other.width) / 2,
  );
}
