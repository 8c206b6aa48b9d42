import { normalizeDegrees, RADIANS_PER_DEGREE } from './angle';

/** A vector in the local tangent plane. The variable's name carries the unit (nm or kn). */
export interface Vector {
  readonly east: number;
  readonly north: number;
}

export const ZERO_VECTOR: Vector = { east: 0, north: 0 };

/** `directionDeg` is true: clockwise from north. */
export function createPolarVector(directionDeg: number, magnitude: number): Vector {
  const directionRad = directionDeg * RADIANS_PER_DEGREE;
  return { east: magnitude * Math.sin(directionRad), north: magnitude * Math.cos(directionRad) };
}

export function addVectors(first: Vector, second: Vector): Vector {
  return { east: first.east + second.east, north: first.north + second.north };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return { east: first.east - second.east, north: first.north - second.north };
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return { east: vector.east * factor, north: vector.north * factor };
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first.east * second.east + first.north * second.north;
}

export function getMagnitude(vector: Vector): number {
  return Math.sqrt(vector.east * vector.east + vector.north * vector.north);
}

/** Returns the true direction in [0, 360). */
export function getDirectionDeg(vector: Vector): number {
  return normalizeDegrees(Math.atan2(vector.east, vector.north) / RADIANS_PER_DEGREE);
}

/** Positive when `second` points to the right of `first`. */
export function computeCrossProduct(first: Vector, second: Vector): number {
  return first.north * second.east - first.east * second.north;
}
