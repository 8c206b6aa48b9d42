import { MS_PER_DAY } from '@/engine/units';

/**
 * Returns a function that converts a log's time of day to the time since its first. The result
 * rolls over at midnight and never moves backwards, although two GPS receivers may disagree.
 */
export function createLogClock(): (timeOfDayMs: number | null) => number {
  let latestTimeOfDayMs: number | null = null;
  let elapsedMs = 0;

  return (timeOfDayMs) => {
    if (timeOfDayMs === null) return elapsedMs;
    const stepMs = (timeOfDayMs - (latestTimeOfDayMs ?? timeOfDayMs) + MS_PER_DAY) % MS_PER_DAY;
    const isBackwardStep = stepMs > MS_PER_DAY / 2;
    if (isBackwardStep) return elapsedMs;
    latestTimeOfDayMs = timeOfDayMs;
    elapsedMs += stepMs;
    return elapsedMs;
  };
}
