import type { Motion } from '../geo/motion';
import { projectPosition, type Position } from '../geo/projection';
import { getDirectionDeg, getMagnitude } from '../geo/vector';
import { MS_PER_DAY, MS_PER_HOUR } from '../units';
import type { Reading } from './reading';

/** Position noise dominates a shorter baseline, and a longer one lags in a turn. */
const MIN_BASELINE_MS = 3000;
const PREFERRED_BASELINE_MS = 10_000;
const MAX_BASELINE_MS = 60_000;

interface MotionEstimator {
  /** Returns the motion since an earlier position, or null while there is no usable baseline. */
  addPosition(position: Position, timeOfDayMs: number): Motion | null;
}

export function createMotionEstimator(): MotionEstimator {
  let history: Reading<Position>[] = [];

  function addPosition(position: Position, timeOfDayMs: number): Motion | null {
    const getAgeMs = ({ timeMs }: Reading<Position>) =>
      (timeOfDayMs - timeMs + MS_PER_DAY) % MS_PER_DAY;

    // Newest first, ending with the baseline.
    history = history.filter((entry) => getAgeMs(entry) > 0 && getAgeMs(entry) <= MAX_BASELINE_MS);
    const baselineIndex = history.findIndex((entry) => getAgeMs(entry) >= PREFERRED_BASELINE_MS);
    if (baselineIndex >= 0) history.length = baselineIndex + 1;
    const baseline = history[history.length - 1];
    history.unshift({ value: position, timeMs: timeOfDayMs });
    if (baseline === undefined || getAgeMs(baseline) < MIN_BASELINE_MS) return null;

    const displacementNm = projectPosition(position, baseline.value);
    const distanceNm = getMagnitude(displacementNm);
    return {
      sog: (distanceNm * MS_PER_HOUR) / getAgeMs(baseline),
      cog: distanceNm === 0 ? null : getDirectionDeg(displacementNm),
    };
  }

  return { addPosition };
}
