/** Milliseconds since launch. Every age and timeout is measured on this clock. */
export interface Clock {
  getNowMs(): number;
}

/**
 * Accumulates the non-negative steps of `Date.now()`. Unlike `performance.now()` it keeps counting
 * while the device sleeps, and unlike `Date.now()` it never runs backwards.
 */
export function createMonotonicClock(): Clock {
  let previousWallTimeMs = Date.now();
  let elapsedMs = 0;

  return {
    getNowMs() {
      const wallTimeMs = Date.now();
      if (wallTimeMs > previousWallTimeMs) elapsedMs += wallTimeMs - previousWallTimeMs;
      previousWallTimeMs = wallTimeMs;
      return elapsedMs;
    },
  };
}
