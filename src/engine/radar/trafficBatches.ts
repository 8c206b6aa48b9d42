import type { Position } from '../geo/projection';
import { isFixedStation } from '../traffic/targetKind';
import { MINUTES_PER_HOUR } from '../units';
import { formatMove, formatPoint } from './pathData';
import { getSymbolPath } from './symbolPaths';
import { getSymbolShape } from './symbolShapes';
import {
  getBowDirectionDeg,
  getSymbolName,
  getSymbolTone,
  SYMBOL_TONES,
  type SymbolTone,
} from './targetAppearance';
import { formatHull, formatTrail } from './targetPaths';
import type { PlottedTarget, RadarInput } from './types';
import { predictPoint, type VectorFrame } from './vectorFrame';

/** The path data of every target of one colour. Each field is drawn as one SVG path. */
export interface TrafficBatch {
  tone: SymbolTone;
  isDimmed: boolean;
  trails: string;
  hulls: string;
  vectors: string;
  headingLines: string;
  filledSymbols: string;
  outlinedSymbols: string;
}

interface BatchContext {
  input: RadarInput;
  center: Position;
  frame: VectorFrame;
}

/** Returns one batch per tone in use, in drawing order. */
export function createTrafficBatches(
  plottedTargets: readonly PlottedTarget[],
  isDimmed: boolean,
  context: BatchContext,
): TrafficBatch[] {
  const batchesByTone: Partial<Record<SymbolTone, TrafficBatch>> = {};
  for (const plottedTarget of plottedTargets) {
    const tone = getSymbolTone(plottedTarget.target, context.input.isConnectionDown);
    const batch = (batchesByTone[tone] ??= createEmptyBatch(tone, isDimmed));
    appendTarget(batch, plottedTarget, context);
  }
  return SYMBOL_TONES.flatMap((tone) => batchesByTone[tone] ?? []);
}

function createEmptyBatch(tone: SymbolTone, isDimmed: boolean): TrafficBatch {
  return {
    tone,
    isDimmed,
    trails: '',
    hulls: '',
    vectors: '',
    headingLines: '',
    filledSymbols: '',
    outlinedSymbols: '',
  };
}

function appendTarget(
  batch: TrafficBatch,
  plottedTarget: PlottedTarget,
  { input, center, frame }: BatchContext,
): void {
  const { target } = plottedTarget;
  const { viewport } = frame;
  const isMobile = !isFixedStation(target.kind) && target.kind !== 'distressBeacon';
  const directionDeg = isMobile ? getBowDirectionDeg(target.report) : null;
  const angleDeg = directionDeg === null ? 0 : directionDeg - viewport.upDirectionDeg;
  const size = batch.isDimmed ? 'small' : 'regular';
  const move = formatMove(plottedTarget);

  const symbolName = getSymbolName(target);
  const symbol = move + getSymbolPath(symbolName, angleDeg, size);
  if (getSymbolShape(symbolName).isFilled) batch.filledSymbols += symbol;
  else batch.outlinedSymbols += symbol;
  if (!isMobile) return;

  if (symbolName === 'classA' && target.report.heading !== null) {
    batch.headingLines += move + getSymbolPath('headingLine', angleDeg, size);
  }
  if (target.velocityKn !== null) {
    const durationHours = input.settings.vectorMin / MINUTES_PER_HOUR;
    const vectorEnd = predictPoint(plottedTarget, target.velocityKn, durationHours, frame);
    batch.vectors += move + 'L' + formatPoint(vectorEnd);
  }
  batch.hulls += formatHull(plottedTarget, viewport);
  // In dense traffic, dots could not be matched to their vessels.
  if (input.settings.showTrails && !batch.isDimmed) {
    batch.trails += formatTrail(target, center, viewport, input.snapshot.nowMs);
  }
}
