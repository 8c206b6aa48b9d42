import { isUrgent } from '../traffic/targetOrder';
import type { Target } from '../traffic/types';
import {
  createInwardBox,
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
/** A label inside this box would read as own ship's name. */
const OWN_SHIP_AREA: LabelBox = { ...CENTER_POINT, width: 32, height: 48 };

/** The inner rings whose distance is drawn: a prominent symbol or its label takes precedence. */
export function listLabelledRingRatios(
  prominentTargets: readonly PlottedTarget[],
  labels: readonly TargetLabel[],
  radiusPt: number,
): number[] {
  const boxes = [...prominentTargets.map(createSymbolBox), ...labels.map(({ box }) => box)];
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
  const reservedBoxes: LabelBox[] = [];
  if (input.snapshot.ownShip.position !== null) {
    reservedBoxes.push(createSymbolBox(CENTER_POINT));
    symbolBoxes.push(OWN_SHIP_AREA);
  }

  const labels: TargetLabel[] = [];
  for (const plottedTarget of prominentTargets) {
    const { target } = plottedTarget;
    const isImportant = target.mmsi === selectedMmsi || isUrgent(target);
    if (target.isStale && !isImportant) continue;

    const text = input.getLabelText(target);
    const clearancePt = isImportant ? RINGED_LABEL_CLEARANCE_PT : LABEL_CLEARANCE_PT;
    const widthPt = estimateTextWidthPt(text);
    const candidates = excludeOverlappingBoxes(
      listCandidateBoxes(plottedTarget, widthPt, clearancePt, radiusPt),
      reservedBoxes,
    );
    const candidatesOffSymbols = excludeOverlappingBoxes(candidates, symbolBoxes);
    let [box] = excludeOverlappingBoxes(candidatesOffSymbols, ringBoxes);
    // Only the first label may cover a ring distance or, failing that, another target's symbol.
    if (isImportant && labels.length === 0) {
      box ??= candidatesOffSymbols[0] ?? candidates[0];
      box ??= createInwardBox(plottedTarget, widthPt, clearancePt);
    }
    if (box === undefined) continue;

    reservedBoxes.push(box);
    labels.push({ target, text, box });
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}

function excludeOverlappingBoxes(
  boxes: readonly LabelBox[],
  obstacles: readonly LabelBox[],
): LabelBox[] {
  return boxes.filter((box) => !overlapsAnyBox(box, obstacles));
}

/** Upper bounds of the advance widths of Inter SemiBold at 10.5 pt. */
function estimateTextWidthPt(text: string): number {
  const wideCount = text.match(/[MWmw%@]/g)?.length ?? 0;
  const narrowCount = text.match(/[Iil .,'!:]/g)?.length ?? 0;
  return wideCount * 11 + narrowCount * 3.6 + (text.length - wideCount - narrowCount) * 7.6 + 2;
}
