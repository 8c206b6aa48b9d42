import type { Position } from '@/engine/geo/projection';
import { computeChecksum } from '@/engine/nmea/checksum';
import type { Fix } from '@/engine/traffic/types';
import { AXES } from '@/i18n/format/coordinates';

/** Appends the checksum to `sentence`, which starts with `$` or `!`. */
export function appendChecksum(sentence: string): string {
  const checksum = computeChecksum(sentence, 1, sentence.length);
  return `${sentence}*${checksum.toString(16).toUpperCase().padStart(2, '0')}`;
}

export function encodeRmc(fix: Fix, time = new Date(0)): string {
  const [year, month, day] = time.toISOString().slice(2, 10).split('-');
  const motion = `${fix.sog?.toFixed(1) ?? ''},${fix.cog?.toFixed(1) ?? ''}`;
  return appendChecksum(
    `$GPRMC,${encodeTime(time)},A,${encodePosition(fix)},${motion},${day}${month}${year},,,A`,
  );
}

export function encodeGga(position: Position, time = new Date(0)): string {
  return appendChecksum(
    `$GPGGA,${encodeTime(time)},${encodePosition(position)},1,09,0.9,2.0,M,47.0,M,,`,
  );
}

export function encodeHdt(headingDeg: number): string {
  return appendChecksum(`$HEHDT,${headingDeg.toFixed(1)},T`);
}

function encodeTime(time: Date): string {
  return time.toISOString().slice(11, 19).replaceAll(':', '');
}

function encodePosition(position: Position): string {
  return `${encodeCoordinate(position, 'lat')},${encodeCoordinate(position, 'lon')}`;
}

function encodeCoordinate(position: Position, axis: keyof Position): string {
  const { degreeDigitCount, positiveLetter, negativeLetter } = AXES[axis];
  const magnitudeDeg = Math.abs(position[axis]);
  const packedValue = Math.floor(magnitudeDeg) * 100 + (magnitudeDeg % 1) * 60;
  return `${packedValue.toFixed(5).padStart(degreeDigitCount + 8, '0')},${position[axis] < 0 ? negativeLetter : positiveLetter}`;
}
