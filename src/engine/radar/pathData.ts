import type { Point } from './viewport';

/** Path coordinates are whole tenths of a point: Hermes formats integers much faster than floats. */
const PATH_UNITS_PER_PT = 10;

export function convertToPathUnits(lengthPt: number): number {
  return Math.round(lengthPt * PATH_UNITS_PER_PT);
}

/** Runs twice per target. On Hermes, `+` takes half the time of a template literal. */
export function formatPoint(point: Point): string {
  return convertToPathUnits(point.x) + ' ' + convertToPathUnits(point.y);
}

export function formatMove(point: Point): string {
  return 'M' + formatPoint(point);
}

export function formatLine(start: Point, end: Point): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

export function formatPolygon(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}z`;
}

/** A circle around the current point, which it leaves unchanged. */
export function formatRelativeCircle(radiusPt: number): string {
  const radius = convertToPathUnits(radiusPt);
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0zm${radius} 0`;
}

export function formatCircle(center: Point, radiusPt: number): string {
  return formatMove(center) + formatRelativeCircle(radiusPt);
}
