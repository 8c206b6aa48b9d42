// Bit offsets are those of ITU-R M.1371, annex 8.
import { readDimensions } from './fields';
import { isAuxiliaryCraftMmsi } from './mmsi';
import {
  readBelowLimit,
  readFlag,
  readNonZero,
  readRawText,
  readText,
  trimToNull,
} from './payload';
import type { Eta, StaticData } from './types';

const NAME_LENGTH = 20;

/** Type 5. Some transponders send 420 bits, which cuts the destination's last character. */
export function readVoyageData(payload: string, bitCount: number): Partial<StaticData> {
  const draughtTenths = readNonZero(payload, 294, 8);
  return {
    imo: readNonZero(payload, 40, 30),
    callsign: readText(payload, 70, 42),
    name: readText(payload, 112, 120),
    shipType: readNonZero(payload, 232, 8),
    eta: readEta(payload),
    draught: draughtTenths === null ? null : draughtTenths / 10,
    destination: readText(payload, 302, Math.min(120, bitCount - 302)),
    ...readDimensions(payload, 240),
  };
}

/** Type 19. */
export function readExtendedClassBData(payload: string): Partial<StaticData> {
  return {
    name: readText(payload, 143, 120),
    shipType: readNonZero(payload, 263, 8),
    ...readDimensions(payload, 271),
  };
}

/** Type 21. The name extension applies only when the name field is full. */
export function readAidData(payload: string, bitCount: number): Partial<StaticData> {
  const name = readRawText(payload, 43, 120);
  const nameExtension =
    name.length === NAME_LENGTH ? readRawText(payload, 272, Math.min(84, bitCount - 272)) : '';
  return {
    aidType: readNonZero(payload, 38, 5),
    name: trimToNull(name + nameExtension),
    offPosition: readFlag(payload, 259),
    virtualAid: readFlag(payload, 269),
    ...readDimensions(payload, 219),
  };
}

/** Type 24, part A. */
export function readClassBName(payload: string): Partial<StaticData> {
  return { name: readText(payload, 40, 120) };
}

/** Type 24, part B. */
export function readClassBData(payload: string, mmsi: number): Partial<StaticData> {
  const shipType = readNonZero(payload, 40, 8);
  const callsign = readText(payload, 90, 42);
  if (isAuxiliaryCraftMmsi(mmsi)) {
    return { shipType, callsign, mothershipMmsi: readNonZero(payload, 132, 30) };
  }
  return { shipType, callsign, ...readDimensions(payload, 132) };
}

function readEta(payload: string): Eta {
  const month = readNonZero(payload, 274, 4);
  return {
    month: month !== null && month <= 12 ? month : null,
    day: readNonZero(payload, 278, 5),
    hour: readBelowLimit(payload, 283, 5, 24),
    minute: readBelowLimit(payload, 288, 6, 60),
  };
}
