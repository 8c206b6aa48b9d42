import { isStationary } from '../geo/motion';
import { computeDistanceNm, type Position } from '../geo/projection';
import type { Fix, OwnShip } from '../traffic/types';
import { getFreshReading, type Reading } from './reading';

/** In order of preference. A stationary class B transponder sends VDO every 3 minutes. */
const LIVE_SOURCES = [
  { source: 'gps', maxAgeMs: 60_000 },
  { source: 'vdo', maxAgeMs: 200_000 },
  { source: 'phone', maxAgeMs: 60_000 },
] as const;

const MAX_MANUAL_TAKEOVER_DISTANCE_NM = 1;

export interface FixCandidates {
  gps: Reading<Fix> | null;
  vdo: Reading<Fix> | null;
  phone: Reading<Fix> | null;
  /** The last live fix of the previous connection. It is never used as the position. */
  previous: Reading<Fix> | null;
  /** `timeMs` is when the user entered it. */
  manual: Reading<Position> | null;
}

interface FixSelection {
  source: OwnShip['source'];
  fix: Reading<Fix> | null;
  isFixExpired: boolean;
}

export function selectFix(candidates: FixCandidates, nowMs: number): FixSelection {
  for (const { source, maxAgeMs } of LIVE_SOURCES) {
    const fix = getFreshReading(candidates[source], maxAgeMs, nowMs);
    if (fix !== null) return { source, fix, isFixExpired: false };
  }

  const { manual } = candidates;
  const isFixExpired = LIVE_SOURCES.some(({ source }) => candidates[source] !== null);
  if (manual === null || !canUseManualPosition(manual, findLastLiveFix(candidates))) {
    return { source: 'none', fix: null, isFixExpired };
  }
  const value = { lat: manual.value.lat, lon: manual.value.lon, sog: 0, cog: null };
  return { source: 'manual', fix: { value, timeMs: nowMs }, isFixExpired };
}

export function findLastLiveFix({ gps, vdo, phone, previous }: FixCandidates): Reading<Fix> | null {
  const fixes = [gps, vdo, phone, previous].filter((fix) => fix !== null);
  return fixes.sort((first, second) => second.timeMs - first.timeMs)[0] ?? null;
}

/** A position entered at an earlier berth would give wrong CPAs after a GPS failure at sea. */
function canUseManualPosition(manual: Reading<Position>, expiredFix: Reading<Fix> | null): boolean {
  if (expiredFix === null || manual.timeMs > expiredFix.timeMs) return true;
  const distanceNm = computeDistanceNm(manual.value, expiredFix.value);
  return isStationary(expiredFix.value) && distanceNm <= MAX_MANUAL_TAKEOVER_DISTANCE_NM;
}
