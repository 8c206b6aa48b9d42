import type { LocationObject } from 'expo-location';

import type { Fix } from '@/engine/traffic/types';
import { METRES_PER_NM } from '@/engine/units';

/** Rejects positions from cell towers, and the "approximate location" permission. */
const MAX_ERROR_RADIUS_M = 100;
/** The first update can be a cached position. */
const MAX_AGE_MS = 30_000;
const KNOTS_PER_METRE_PER_SECOND = 3600 / METRES_PER_NM;

/** Returns null for a location that is too imprecise or too old to compute a CPA from. */
export function convertToFix(
  { coords, timestamp }: LocationObject,
  wallTimeMs: number,
): Fix | null {
  const { latitude, longitude, accuracy, speed, heading } = coords;
  const isPrecise = accuracy !== null && accuracy >= 0 && accuracy <= MAX_ERROR_RADIUS_M;
  if (!isPrecise || wallTimeMs - timestamp > MAX_AGE_MS) return null;

  // iOS reports an unknown speed or course as -1. Android reports an unknown course as exactly 0.
  return {
    lat: latitude,
    lon: longitude,
    sog: speed !== null && speed >= 0 ? speed * KNOTS_PER_METRE_PER_SECOND : null,
    cog: heading !== null && heading > 0 ? heading : null,
  };
}
