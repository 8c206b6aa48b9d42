import type { StaticData } from '../ais/types';
import type { Point } from './viewport';

const BOW_LENGTH_RATIO = 0.15;

export interface HullSize {
  lengthM: number;
  beamM: number;
}

/** Returns null unless both the length and the beam are known. */
export function getHullSize({ dimA, dimB, dimC, dimD }: StaticData): HullSize | null {
  const lengthM = (dimA ?? 0) + (dimB ?? 0);
  const beamM = (dimC ?? 0) + (dimD ?? 0);
  return lengthM > 0 && beamM > 0 ? { lengthM, beamM } : null;
}

/** The hull's corners around its position reference, with the bow upwards. */
export function createHullOutline(staticData: StaticData, pointsPerMetre: number): Point[] {
  const bowY = -(staticData.dimA ?? 0) * pointsPerMetre;
  const sternY = (staticData.dimB ?? 0) * pointsPerMetre;
  const portX = -(staticData.dimC ?? 0) * pointsPerMetre;
  const starboardX = (staticData.dimD ?? 0) * pointsPerMetre;
  const shoulderY = bowY + (sternY - bowY) * BOW_LENGTH_RATIO;
  return [
    { x: (portX + starboardX) / 2, y: bowY },
    { x: starboardX, y: shoulderY },
    { x: starboardX, y: sternY },
    { x: portX, y: sternY },
    { x: portX, y: shoulderY },
  ];
}
