import { subtractVectors, ZERO_VECTOR, type Vector } from '../geo/vector';
import type { OwnShip } from '../traffic/types';
import type { VectorMode } from './types';
import { convertToPoint, type Point, type Viewport } from './viewport';

/** The frame of reference of the vectors: the ground when true, own ship when relative. */
export interface VectorFrame {
  viewport: Viewport;
  frameVelocityKn: Vector;
}

export function createVectorFrame(
  viewport: Viewport,
  vectorMode: VectorMode,
  ownVelocityKn: Vector | null,
): VectorFrame {
  const frameVelocityKn = vectorMode === 'relative' ? ownVelocityKn : null;
  return { viewport, frameVelocityKn: frameVelocityKn ?? ZERO_VECTOR };
}

/** Relative vectors need the own motion, and are drawn as true vectors without it. */
export function getEffectiveVectorMode(vectorMode: VectorMode, ownShip: OwnShip): VectorMode {
  return ownShip.velocityKn === null ? 'true' : vectorMode;
}

/** Where something at `start` will be drawn after `durationHours` at `velocityKn` over ground. */
export function predictPoint(
  start: Point,
  velocityKn: Vector,
  durationHours: number,
  frame: VectorFrame,
): Point {
  const hourlyOffset = convertToPoint(
    subtractVectors(velocityKn, frame.frameVelocityKn),
    frame.viewport,
  );
  return {
    x: start.x + hourlyOffset.x * durationHours,
    y: start.y + hourlyOffset.y * durationHours,
  };
}
