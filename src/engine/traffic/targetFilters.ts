import { formatMmsi } from '../ais/mmsi';
import { isFixedStation } from './targetKind';
import type { Target } from './types';

export interface SlowFilterSettings {
  hideSlow: boolean;
  slowThresholdKn: number;
}

export function isHiddenAsSlow(
  target: Target,
  settings: SlowFilterSettings,
  selectedMmsi: number | null,
): boolean {
  if (!settings.hideSlow || isFixedStation(target.kind)) return false;
  if (target.isDangerous || target.kind === 'distressBeacon' || target.mmsi === selectedMmsi) {
    return false;
  }
  return target.report.sog === null || target.report.sog < settings.slowThresholdKn;
}

/** Matches part of a name or MMSI, whatever the letter case, accents or spacing of `query`. */
export function searchTargets(targets: readonly Target[], query: string): readonly Target[] {
  const words = convertToAisAlphabet(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return targets;

  const digits = words.join('');
  const isNumeric = /^\d+$/.test(digits);
  return targets.filter(({ mmsi, staticData: { name } }) => {
    if (isNumeric && formatMmsi(mmsi).includes(digits)) return true;
    return name !== null && words.every((word) => name.includes(word));
  });
}

/** AIS text has no lower case or accents, and iOS keyboards type a curly apostrophe. */
function convertToAisAlphabet(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toUpperCase();
}
