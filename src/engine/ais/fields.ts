import { readSigned, readUnsigned } from './payload';
import type { StaticData } from './types';

/** Positions are in 1/10,000 minute, except in type 27. */
const POSITION_UNITS_PER_DEGREE = 600_000;

type Dimensions = Pick<StaticData, 'dimA' | 'dimB' | 'dimC' | 'dimD'>;

const UNKNOWN_DIMENSIONS: Dimensions = { dimA: null, dimB: null, dimC: null, dimD: null };

export function validateCoordinate(coordinateDeg: number, maxDeg: number): number | null {
  return coordinateDeg >= -maxDeg && coordinateDeg <= maxDeg ? coordinateDeg : null;
}

export function readLongitude(payload: string, bitOffset: number): number | null {
  return validateCoordinate(readSigned(payload, bitOffset, 28) / POSITION_UNITS_PER_DEGREE, 180);
}

export function readLatitude(payload: string, bitOffset: number): number | null {
  return validateCoordinate(readSigned(payload, bitOffset, 27) / POSITION_UNITS_PER_DEGREE, 90);
}

export function readSog(payload: string, bitOffset: number): number | null {
  const tenths = readUnsigned(payload, bitOffset, 10);
  return tenths < 1023 ? tenths / 10 : null;
}

export function readCog(payload: string, bitOffset: number): number | null {
  const tenths = readUnsigned(payload, bitOffset, 12);
  return tenths < 3600 ? tenths / 10 : null;
}

export function readWholeDegrees(payload: string, bitOffset: number): number | null {
  const degrees = readUnsigned(payload, bitOffset, 9);
  return degrees < 360 ? degrees : null;
}

export function readDimensions(payload: string, bitOffset: number): Dimensions {
  // One read for the four fields of 9, 9, 6 and 6 bits.
  const bits = readUnsigned(payload, bitOffset, 30);
  if (bits === 0) return UNKNOWN_DIMENSIONS;
  return { dimA: bits >> 21, dimB: (bits >> 12) & 511, dimC: (bits >> 6) & 63, dimD: bits & 63 };
}
