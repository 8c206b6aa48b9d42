// Bit offsets are those of ITU-R M.1371, annex 8.
import {
  readCog,
  readLatitude,
  readLongitude,
  readSog,
  readWholeDegrees,
  validateCoordinate,
} from './fields';
import { readBelowLimit, readSigned } from './payload';
import type { PositionReport } from './types';

const ROT_SCALE = 4.733;
const RAW_ROT_WITHOUT_RATE = 127;
const LONG_RANGE_UNITS_PER_DEGREE = 600;

/** Types 1, 2 and 3. */
export function readClassAReport(payload: string): PositionReport {
  const rawRot = readSigned(payload, 42, 8);
  return {
    lon: readLongitude(payload, 61),
    lat: readLatitude(payload, 89),
    sog: readSog(payload, 50),
    cog: readCog(payload, 116),
    heading: readWholeDegrees(payload, 128),
    rot: convertRateOfTurn(rawRot),
    turnDirection: getTurnDirection(rawRot),
    navStatus: readBelowLimit(payload, 38, 4, 15),
    altitude: null,
  };
}

/** Types 18 and 19. */
export function readClassBReport(payload: string): PositionReport {
  const report = createReport(readLongitude(payload, 57), readLatitude(payload, 85));
  report.sog = readSog(payload, 46);
  report.cog = readCog(payload, 112);
  report.heading = readWholeDegrees(payload, 124);
  return report;
}

/** Type 4. */
export function readBaseStationReport(payload: string): PositionReport {
  return createReport(readLongitude(payload, 79), readLatitude(payload, 107));
}

/** Type 9, whose speed is in whole knots. */
export function readAircraftReport(payload: string): PositionReport {
  const report = createReport(readLongitude(payload, 61), readLatitude(payload, 89));
  report.altitude = readBelowLimit(payload, 38, 12, 4095);
  report.sog = readBelowLimit(payload, 50, 10, 1023);
  report.cog = readCog(payload, 116);
  return report;
}

/** Type 21. */
export function readAidReport(payload: string): PositionReport {
  return createReport(readLongitude(payload, 164), readLatitude(payload, 192));
}

/** Type 27, in 1/10 minute, whole knots and whole degrees. */
export function readLongRangeReport(payload: string): PositionReport {
  const report = createReport(
    validateCoordinate(readSigned(payload, 44, 18) / LONG_RANGE_UNITS_PER_DEGREE, 180),
    validateCoordinate(readSigned(payload, 62, 17) / LONG_RANGE_UNITS_PER_DEGREE, 90),
  );
  report.navStatus = readBelowLimit(payload, 40, 4, 15);
  report.sog = readBelowLimit(payload, 79, 6, 63);
  report.cog = readWholeDegrees(payload, 85);
  return report;
}

function createReport(lon: number | null, lat: number | null): PositionReport {
  return {
    lon,
    lat,
    sog: null,
    cog: null,
    heading: null,
    rot: null,
    turnDirection: null,
    navStatus: null,
    altitude: null,
  };
}

function convertRateOfTurn(rawRot: number): number | null {
  if (rawRot >= RAW_ROT_WITHOUT_RATE || rawRot <= -RAW_ROT_WITHOUT_RATE) return null;
  const squareRoot = rawRot / ROT_SCALE;
  return squareRoot * Math.abs(squareRoot);
}

function getTurnDirection(rawRot: number): PositionReport['turnDirection'] {
  if (rawRot === RAW_ROT_WITHOUT_RATE) return 'starboard';
  return rawRot === -RAW_ROT_WITHOUT_RATE ? 'port' : null;
}
