import type { Position } from '@/engine/geo/projection';
import { AXES } from '@/i18n/format/coordinates';
import { strings } from '@/i18n/strings';

import type { ParseResult } from './parseResult';

const errors = strings.inputErrors;

/** Degree, minute and second marks, including those that keyboards substitute. */
const UNIT_MARK_PATTERN = /[°º˚'′’‘´"″”“]/g;
/** Up to two whole numbers, then one that may have decimals. NMEA's `dddmm.mm` does not match. */
const NUMBERS_PATTERN = /^(\d{1,3}\s+){0,2}\d{1,3}(\.\d*)?$/;

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinate(text: string, axis: keyof Position): ParseResult<number> {
  const { maxDeg, positiveLetter, negativeLetter } = AXES[axis];
  const normalizedText = text
    .toUpperCase()
    .replace(UNIT_MARK_PATTERN, ' ')
    .replace(/[−–]/, '-')
    .replace(',', '.')
    .trim();
  const letter = /^[NSEW]|[NSEW]$/.exec(normalizedText)?.[0] ?? '';
  const signedNumbers = normalizedText.replace(letter, '').trim();
  const sign = /^[+-]/.exec(signedNumbers)?.[0] ?? '';
  const numbers = signedNumbers.slice(sign.length).trim();

  if (!NUMBERS_PATTERN.test(numbers)) return { error: errors.coordinateFormat };
  if (letter !== '' && sign !== '') return { error: errors.coordinateSign };
  if (letter !== '' && letter !== positiveLetter && letter !== negativeLetter) {
    return { error: errors.formatHemisphere(positiveLetter, negativeLetter) };
  }

  const [degrees = 0, minutes = 0, seconds = 0] = numbers.split(/\s+/).map(Number);
  if (minutes >= 60 || seconds >= 60) return { error: errors.coordinateMinutes };
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  if (magnitudeDeg > maxDeg) return { error: errors.formatMaxDegrees(maxDeg) };

  const isNegative = sign === '-' || letter === negativeLetter;
  return { value: isNegative ? -magnitudeDeg : magnitudeDeg };
}
