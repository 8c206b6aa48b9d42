import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

export interface Size {
  width: number;
  height: number;
}

/** A row of pills in the two top or the two bottom corners of the plot's area. */
export interface CornerRow {
  edge: 'top' | 'bottom';
  offsetPt: number;
  /** The width of the wider corner's pills. It is nominal, so the plot stays still as text changes. */
  widthPt: number;
}

const SIDE_MARGIN_PT = 3;
const PILL_RADIUS_PT = TOUCH_TARGET_SIZE / 2;

/** Returns the largest circle in `area` that stays clear of the pills in its corners. */
export function fitPlotCircle(
  area: Size,
  rows: readonly CornerRow[],
): { centerY: number; radiusPt: number } {
  const centerCandidates = Array.from({ length: Math.ceil(area.height) }, (_, centerY) => ({
    centerY,
    radiusPt: Math.floor(computeClearance(centerY, area, rows)),
  }));
  const { centerY, radiusPt } = centerCandidates.reduce((best, candidate) =>
    candidate.radiusPt > best.radiusPt ? candidate : best,
  );
  return { centerY, radiusPt: Math.min(radiusPt, Math.floor(area.width / 2) - SIDE_MARGIN_PT) };
}

function computeClearance(centerY: number, area: Size, rows: readonly CornerRow[]): number {
  const distanceToEdge = { top: centerY, bottom: area.height - centerY };
  const distancesToPills = rows.map(({ edge, offsetPt, widthPt }) => {
    const deltaX = Math.max(0, area.width / 2 - SCREEN_PADDING - widthPt + PILL_RADIUS_PT);
    const deltaY = distanceToEdge[edge] - offsetPt - PILL_RADIUS_PT;
    return Math.hypot(deltaX, deltaY) - PILL_RADIUS_PT;
  });
  return Math.min(distanceToEdge.top, distanceToEdge.bottom, ...distancesToPills);
}
