import type { DangerSector } from '../collision/types';
import { normalizeDegrees } from '../geo/angle';
import { convertToPathUnits, formatCircle, formatLine, formatMove, formatPoint } from './pathData';
import { CENTER_POINT, createPolarPoint } from './viewport';

/** The radii of the three inner range rings, as fractions of the fourth. */
export const INNER_RING_RATIOS = [0.25, 0.5, 0.75] as const;

export function formatInnerRings(radiusPt: number): string {
  return INNER_RING_RATIOS.map((ratio) => formatCircle(CENTER_POINT, radiusPt * ratio)).join('');
}

export function listBearingsDeg(intervalDeg: number): number[] {
  return Array.from({ length: 360 / intervalDeg }, (_, index) => index * intervalDeg);
}

export function formatBearingTicks(
  radiusPt: number,
  intervalDeg: number,
  lengthPt: number,
): string {
  return listBearingsDeg(intervalDeg)
    .map((bearingDeg) =>
      formatLine(
        createPolarPoint(bearingDeg, radiusPt),
        createPolarPoint(bearingDeg, radiusPt - lengthPt),
      ),
    )
    .join('');
}

/** The arcs are north up: they are drawn with the bearing scale, which rotates as a whole. */
export function formatSectorArcs(sectors: readonly DangerSector[], radiusPt: number): string {
  const radius = convertToPathUnits(radiusPt);
  const formatArcTo = (angleDeg: number) =>
    `A${radius} ${radius} 0 0 1 ${formatPoint(createPolarPoint(angleDeg, radiusPt))}`;

  // One SVG arc cannot span a full circle, and its centre is ill-defined near a half circle.
  const fractions = [1 / 3, 2 / 3, 1];
  return sectors
    .map(({ startDeg, endDeg }) => {
      const widthDeg = endDeg > startDeg ? endDeg - startDeg : normalizeDegrees(endDeg - startDeg);
      const arcs = fractions.map((fraction) => formatArcTo(startDeg + widthDeg * fraction));
      return formatMove(createPolarPoint(startDeg, radiusPt)) + arcs.join('');
    })
    .join('');
}
