import type { OwnShip } from '../traffic/types';

export const ORIENTATIONS = ['north', 'course', 'heading'] as const;

export type Orientation = (typeof ORIENTATIONS)[number];

export function getNextOrientation(orientation: Orientation): Orientation {
  return ORIENTATIONS[ORIENTATIONS.indexOf(orientation) + 1] ?? ORIENTATIONS[0];
}

/** Returns the true direction at the top of the plot, or null when the needed value is missing. */
export function getUpDirectionDeg(orientation: Orientation, ownShip: OwnShip): number | null {
  switch (orientation) {
    case 'north':
      return 0;
    case 'course':
      return ownShip.velocityKn === null ? null : ownShip.lastUnderWayCog;
    case 'heading':
      return ownShip.heading;
  }
}
