import { readBelowLimit, readSigned, readUnsigned } from './payload';
import type { StaticData } from './types';

/** Positions are in 1/10,000 minute, except in type 27. */
const POSITION_UNITS_PER_DEGREE = 600_000;

export type Dimensions = Pick<StaticData, 'dimA' | 'dimB' | 'dimC' | 'dimD'>;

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

export function convertTenths(tenths: number | null): number | null {
  return tenths === null ? null : tenths / 10;
}

export function readSog(payload: string, bitOffset: number): number | null {
  return convertTenths(readBelowLimit(payload, bitOffset, 10, 1023));
}

export function readCog(payload: string, bitOffset: number): number | null {
  return convertTenths(readBelowLimit(payload, bitOffset, 12, 3600));
}

export function readWholeDegrees(payload: string, bitOffset: number): number | null {
  return readBelowLimit(payload, bitOffset, 9, 360);
}

export function readDimensions(payload: string, bitOffset: number): Dimensions {
  const dimA = readUnsigned(payload, bitOffset, 9);
  const dimB = readUnsigned(payload, bitOffset + 9, 9);
  const dimC = readUnsigned(payload, bitOffset + 18, 6);
  const dimD = readUnsigned(payload, bitOffset + 24, 6);
  return dimA + dimB + dimC + dimD === 0 ? UNKNOWN_DIMENSIONS : { dimA, dimB, dimC, dimD };
}
