import type { Position } from '../geo/projection';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../units';

/** The comma-separated fields of a sentence. Index 0 is the address. */
export type Fields = readonly string[];

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const TIME_PATTERN = /^([01]\d|2[0-3])([0-5]\d)([0-6]\d(?:\.\d+)?)$/;
const MAX_SPEED = 1000;

/** Returns null when the field is empty, not a decimal number, or outside 0 to `maxValue`. */
export function readNumber(fields: Fields, index: number, maxValue: number): number | null {
  const text = fields[index] ?? '';
  if (!DECIMAL_PATTERN.test(text)) return null;
  const value = Number(text);
  return value >= 0 && value <= maxValue ? value : null;
}

export function readSpeed(fields: Fields, index: number): number | null {
  return readNumber(fields, index, MAX_SPEED);
}

/** Some instruments send north as 360. */
export function readDirectionDeg(fields: Fields, index: number): number | null {
  const directionDeg = readNumber(fields, index, 360);
  return directionDeg === 360 ? 0 : directionDeg;
}

/** Reads an angle followed by E or W. East is positive. */
export function readCorrectionDeg(fields: Fields, index: number): number | null {
  return applySign(readNumber(fields, index, 180), fields[index + 1], 'E', 'W');
}

/** Reads the four fields `ddmm.mm,N,dddmm.mm,E`. */
export function readPosition(fields: Fields, index: number): Position | null {
  const lat = applySign(readCoordinateDeg(fields, index, 90), fields[index + 1], 'N', 'S');
  const lon = applySign(readCoordinateDeg(fields, index + 2, 180), fields[index + 3], 'E', 'W');
  return lat === null || lon === null ? null : { lat, lon };
}

export function readTimeOfDayMs(fields: Fields, index: number): number | null {
  const match = TIME_PATTERN.exec(fields[index] ?? '');
  if (match === null) return null;
  const secondsMs = Math.round(Number(match[3]) * MS_PER_SECOND);
  return Number(match[1]) * MS_PER_HOUR + Number(match[2]) * MS_PER_MINUTE + secondsMs;
}

function readCoordinateDeg(fields: Fields, index: number, maxDeg: number): number | null {
  const packedValue = readNumber(fields, index, maxDeg * 100);
  if (packedValue === null) return null;
  const minutes = packedValue % 100;
  return minutes <= 60 ? Math.floor(packedValue / 100) + minutes / 60 : null;
}

function applySign(
  magnitude: number | null,
  letter: string | undefined,
  positiveLetter: string,
  negativeLetter: string,
): number | null {
  if (magnitude === null) return null;
  if (letter === positiveLetter) return magnitude;
  return letter === negativeLetter ? -magnitude : null;
}
