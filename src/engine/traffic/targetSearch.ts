import { formatMmsi } from '../ais/mmsi';
import type { Target } from './types';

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
