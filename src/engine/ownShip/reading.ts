/** A received value with the clock time of its reception. */
export interface Reading<Value> {
  readonly value: Value;
  readonly timeMs: number;
}

export function getFreshReading<Value>(
  reading: Reading<Value> | null,
  maxAgeMs: number,
  nowMs: number,
): Reading<Value> | null {
  return reading !== null && nowMs - reading.timeMs <= maxAgeMs ? reading : null;
}
