import { MS_PER_MINUTE } from '../units';

const REMOVAL_FACTOR = 3;

export function getStaleAgeMs(settings: { staleMin: number }): number {
  return settings.staleMin * MS_PER_MINUTE;
}

export function getRemovalAgeMs(settings: { staleMin: number }): number {
  return getStaleAgeMs(settings) * REMOVAL_FACTOR;
}
