import { createPolarVector, ZERO_VECTOR, type Vector } from './vector';

/** Below this speed a GPS course is noise, and a vessel counts as stationary. */
const MIN_UNDER_WAY_SPEED_KN = 0.5;

/** Speed over ground in knots, and course over ground in degrees true. */
export interface Motion {
  readonly sog: number | null;
  readonly cog: number | null;
}

/** False when `sog` is unknown. */
export function isUnderWay({ sog }: Motion): boolean {
  return sog !== null && sog >= MIN_UNDER_WAY_SPEED_KN;
}

/** False when `sog` is unknown. */
export function isStationary({ sog }: Motion): boolean {
  return sog !== null && sog < MIN_UNDER_WAY_SPEED_KN;
}

/** Returns null when the motion is unknown. */
export function computeVelocityKn(motion: Motion): Vector | null {
  if (motion.sog !== null && motion.cog !== null) return createPolarVector(motion.cog, motion.sog);
  return isStationary(motion) ? ZERO_VECTOR : null;
}
