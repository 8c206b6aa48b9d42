export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  if (angleDeg >= 0 && angleDeg < 360) return angleDeg;
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  if (angleDeg >= -180 && angleDeg < 180) return angleDeg;
  return normalizeDegrees(angleDeg + 180) - 180;
}
