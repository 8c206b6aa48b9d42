import { MS_PER_MINUTE } from '../units';
import { isVessel } from './targetKind';
import type { Target } from './types';

const REMOVAL_FACTOR = 3;
/** Slower class B vessels report only every 3 minutes. */
const FREQUENT_REPORT_SPEED_KN = 3;
const OVERDUE_AGE_MS = 130_000;

export function getStaleAgeMs(settings: { staleMin: number }): number {
  return settings.staleMin * MS_PER_MINUTE;
}

export function getRemovalAgeMs(settings: { staleMin: number }): number {
  return getStaleAgeMs(settings) * REMOVAL_FACTOR;
}

/** True when a vessel has missed several position reports, which can be long before it is stale. */
export function isReportOverdue({ kind, report, lastSeen }: Target, nowMs: number): boolean {
  const isReportingFrequently = isVessel(kind) && (report.sog ?? 0) > FREQUENT_REPORT_SPEED_KN;
  return isReportingFrequently && nowMs - lastSeen >= OVERDUE_AGE_MS;
}
