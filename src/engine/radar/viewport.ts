import { normalizeDegrees, RADIANS_PER_DEGREE } from '../geo/angle';
import { getDirectionDeg, type Vector } from '../geo/vector';

/** In points from the centre of the plot: `x` to the right, `y` downwards. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Viewport {
  /** The radius of the outer range ring. */
  readonly radiusPt: number;
  readonly pointsPerNm: number;
  readonly upDirectionDeg: number;
  readonly scaledCosine: number;
  readonly scaledSine: number;
}

export const CENTER_POINT: Point = { x: 0, y: 0 };

export function createViewport(
  radiusPt: number,
  rangeNm: number,
  upDirectionDeg: number,
): Viewport {
  const pointsPerNm = radiusPt / rangeNm;
  const rotationRad = upDirectionDeg * RADIANS_PER_DEGREE;
  return {
    radiusPt,
    pointsPerNm,
    upDirectionDeg,
    scaledCosine: pointsPerNm * Math.cos(rotationRad),
    scaledSine: pointsPerNm * Math.sin(rotationRad),
  };
}

export function convertToPoint(offsetNm: Vector, viewport: Viewport): Point {
  return {
    x: offsetNm.east * viewport.scaledCosine - offsetNm.north * viewport.scaledSine,
    y: -offsetNm.east * viewport.scaledSine - offsetNm.north * viewport.scaledCosine,
  };
}

/** `angleDeg` is clockwise from the top of the screen. */
export function createPolarPoint(angleDeg: number, distancePt: number): Point {
  return rotatePoint({ x: 0, y: -distancePt }, angleDeg);
}

/** Rotates clockwise around the origin. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getTrueBearingDeg(point: Point, viewport: Viewport): number {
  return normalizeDegrees(
    getDirectionDeg({ east: point.x, north: -point.y }) + viewport.upDirectionDeg,
  );
}

export function computeDistancePt(first: Point, second: Point): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}
