import { computeVelocityKn, type Motion } from '../geo/motion';
import { hasUsablePosition, type Position } from '../geo/projection';
import type { FixSentence, MotionSentence } from '../nmea/types';
import type { Fix } from '../traffic/types';
import { createMotionEstimator } from './motionEstimator';
import { getFreshReading, type Reading } from './reading';

/** How much older than the position an RMC or VTG may be and still give its motion. */
const MAX_MOTION_LAG_MS = 10_000;

interface GpsTracker {
  applySentence(sentence: FixSentence | MotionSentence, nowMs: number): void;
  getLastFix(): Reading<Fix> | null;
}

/** Combines the source's RMC, GGA and VTG into one fix. */
export function createGpsTracker(): GpsTracker {
  const motionEstimator = createMotionEstimator();
  let position: Reading<Position> | null = null;
  let rmcMotion: Reading<Motion> | null = null;
  let vtgMotion: Reading<Motion> | null = null;
  let estimatedMotion: Reading<Motion | null> | null = null;

  function applySentence(sentence: FixSentence | MotionSentence, nowMs: number): void {
    if (sentence.kind === 'motion') {
      if (computeVelocityKn(sentence) !== null) vtgMotion = { value: sentence, timeMs: nowMs };
      return;
    }
    if (sentence.position === null || !hasUsablePosition(sentence.position)) return;

    position = { value: sentence.position, timeMs: nowMs };
    if (sentence.sentenceType === 'RMC') {
      rmcMotion = { value: sentence, timeMs: nowMs };
    } else {
      // The sentence's own time is unaffected by WiFi delivering several fixes at once.
      const value = motionEstimator.addPosition(sentence.position, sentence.timeOfDayMs ?? nowMs);
      estimatedMotion = { value, timeMs: nowMs };
    }
  }

  function selectMotion(positionTimeMs: number): Motion | null {
    const motions = [rmcMotion, vtgMotion, estimatedMotion].flatMap(
      (reading) => getFreshReading(reading, MAX_MOTION_LAG_MS, positionTimeMs)?.value ?? [],
    );
    return motions.find((motion) => computeVelocityKn(motion) !== null) ?? motions[0] ?? null;
  }

  function getLastFix(): Reading<Fix> | null {
    if (position === null) return null;
    const { lat, lon } = position.value;
    const motion = selectMotion(position.timeMs);
    return {
      value: { lat, lon, sog: motion?.sog ?? null, cog: motion?.cog ?? null },
      timeMs: position.timeMs,
    };
  }

  return { applySentence, getLastFix };
}
