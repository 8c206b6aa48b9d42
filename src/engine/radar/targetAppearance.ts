import { isStationary } from '../geo/motion';
import { isVessel } from '../traffic/targetKind';
import type { Target } from '../traffic/types';
import type { SymbolName } from './symbolShapes';

/** In drawing order: the last is on top. */
export const SYMBOL_TONES = ['stale', 'aid', 'vessel', 'caution', 'danger'] as const;

export type SymbolTone = (typeof SYMBOL_TONES)[number];

export function getSymbolName({ kind, isStale, staticData }: Target): SymbolName {
  if (isStale && kind === 'classA') return 'staleClassA';
  if (isStale && kind === 'classB') return 'staleClassB';
  return kind === 'aton' && staticData.virtualAid ? 'virtualAton' : kind;
}

export function getSymbolTone(target: Target, isConnectionDown: boolean): SymbolTone {
  if (target.isActiveBeacon) return 'danger';
  if (target.isStale || isConnectionDown) return 'stale';
  if (target.isDangerous) return 'danger';
  if (isVessel(target.kind)) return 'vessel';
  return target.kind === 'distressBeacon' ? 'caution' : 'aid';
}

/** Returns null when the bow's direction is unknown. The COG of a stationary vessel is noise. */
export function getBowDirectionDeg(motion: {
  heading: number | null;
  sog: number | null;
  cog: number | null;
}): number | null {
  return motion.heading ?? (isStationary(motion) ? null : motion.cog);
}
