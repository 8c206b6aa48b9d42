import { isUrgent } from '../traffic/targetOrder';
import type { Target } from '../traffic/types';
import {
  createSymbolBox,
  getRingLabelBox,
  listCandidateBoxes,
  overlapsAnyBox,
  type LabelBox,
} from './labelBoxes';
import { INNER_RING_RATIOS } from './ringPaths';
import type { PlottedTarget, RadarInput } from './types';
import { CENTER_POINT } from './viewport';

export interface TargetLabel {
  target: Target;
  text: string;
  box: LabelBox;
}

const MAX_LABEL_COUNT = 20;
const LABEL_CLEARANCE_PT = 13;
const RINGED_LABEL_CLEARANCE_PT = 20;

/** The inner rings whose distance is drawn: a target label takes precedence over it. */
export function listLabelledRingRatios(labels: readonly TargetLabel[], radiusPt: number): number[] {
  const boxes = labels.map(({ box }) => box);
  return INNER_RING_RATIOS.filter(
    (ratio) => !overlapsAnyBox(getRingLabelBox(radiusPt * ratio), boxes),
  );
}

/** Gives each target, in order of priority, the first free position beside its symbol, if any. */
export function layOutLabels(
  prominentTargets: readonly PlottedTarget[],
  input: RadarInput,
): TargetLabel[] {
  const { radiusPt, selectedMmsi } = input;
  const symbolBoxes = prominentTargets.map(createSymbolBox);
  const ringBoxes = INNER_RING_RATIOS.map((ratio) => getRingLabelBox(radiusPt * ratio));
  const reservedBoxes =
    input.snapshot.ownShip.position === null ? [] : [createSymbolBox(CENTER_POINT)];

  const labels: TargetLabel[] = [];
  for (const plottedTarget of prominentTargets) {
    const { target } = plottedTarget;
    const isImportant = target.mmsi === selectedMmsi || isUrgent(target);
    if (target.isStale && !isImportant) continue;

    const text = input.getLabelText(target);
    const clearancePt = isImportant ? RINGED_LABEL_CLEARANCE_PT : LABEL_CLEARANCE_PT;
    const candidates = listCandidateBoxes(
      plottedTarget,
      estimateTextWidthPt(text),
      clearancePt,
      radiusPt,
    ).filter((candidate) => !overlapsAnyBox(candidate, reservedBoxes));
    const candidatesOffRings = candidates.filter(
      (candidate) => !overlapsAnyBox(candidate, ringBoxes),
    );
    // Only the first label may cover another target's symbol or, failing that, a ring distance.
    const isRequired = isImportant && labels.length === 0;
    const fallbackBox = isRequired ? (candidatesOffRings[0] ?? candidates[0]) : undefined;
    const box =
      candidatesOffRings.find((candidate) => !overlapsAnyBox(candidate, symbolBoxes)) ??
      fallbackBox;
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
