import { computeDistanceNm, type Position } from '../geo/projection';
import type { Target } from '../traffic/types';
import { findEnclosingRange } from './rangeLadder';

const MIN_RANGE_DISTANCE_NM = 2;
const MAX_CLUSTER_RADIUS_NM = 24;
const VISIBLE_TARGET_RATIO = 0.9;

interface TrafficView {
  center: Position;
  rangeNm: number;
}

/** Frames the busiest area. A feed can span an ocean, so the mean position may have no traffic. */
export function findTrafficView(targets: readonly Target[]): TrafficView | null {
  const positions = targets.map(({ position }) => position);
  const busiestCell = findBusiestCell(positions);
  if (busiestCell.length === 0) return null;

  const center = {
    lat: computeMean(busiestCell.map(({ lat }) => lat)),
    lon: computeMean(busiestCell.map(({ lon }) => lon)),
  };
  const distancesNm = positions
    .map((position) => computeDistanceNm(position, center))
    .filter((distanceNm) => distanceNm < MAX_CLUSTER_RADIUS_NM)
    .sort((first, second) => first - second);
  const visibleDistanceNm =
    distancesNm[Math.floor(distancesNm.length * VISIBLE_TARGET_RATIO)] ?? MAX_CLUSTER_RADIUS_NM;
  return {
    center,
    rangeNm: findEnclosingRange(Math.max(visibleDistanceNm, MIN_RANGE_DISTANCE_NM)),
  };
}

/** Groups `positions` into cells of one degree, none of which spans the 180° meridian. */
function findBusiestCell(positions: readonly Position[]): Position[] {
  const cells = new Map<string, Position[]>();
  let busiestCell: Position[] = [];
  for (const position of positions) {
    const key = `${Math.floor(position.lat)},${Math.floor(position.lon)}`;
    const cell = cells.get(key) ?? [];
    cell.push(position);
    cells.set(key, cell);
    if (cell.length > busiestCell.length) busiestCell = cell;
  }
  return busiestCell;
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
