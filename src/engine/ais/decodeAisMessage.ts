import { BITS_PER_CHARACTER, readText, readUnsigned } from './payload';
import {
  readAidReport,
  readAircraftReport,
  readBaseStationReport,
  readClassAReport,
  readClassBReport,
  readLongRangeReport,
} from './positionReports';
import {
  readAidData,
  readClassBData,
  readClassBName,
  readExtendedClassBData,
  readVoyageData,
} from './staticReports';
import type { AisMessage, PositionMessage, SafetyTextMessage, StaticMessage } from './types';

/** Types 1-3, 5 and 24 are accepted at the shortened lengths that real transponders send. */
const MIN_BIT_COUNT_BY_TYPE: Record<number, number> = {
  1: 163,
  2: 163,
  3: 163,
  4: 168,
  5: 420,
  9: 168,
  12: 72,
  14: 40,
  18: 168,
  19: 312,
  21: 272,
  24: 160,
  27: 96,
};
const MIN_PART_B_BIT_COUNT = 162;

/** Returns null for a type that the app does not use, or a payload too short for its fields. */
export function decodeAisMessage(payload: string, fillBitCount: number): AisMessage | null {
  const bitCount = payload.length * BITS_PER_CHARACTER - fillBitCount;
  const type = readUnsigned(payload, 0, 6);
  if (bitCount < (MIN_BIT_COUNT_BY_TYPE[type] ?? Infinity)) return null;

  const mmsi = readUnsigned(payload, 8, 30);
  switch (type) {
    case 1:
    case 2:
    case 3:
      return createPositionMessage(type, mmsi, readClassAReport(payload), null);
    case 4:
      return createPositionMessage(type, mmsi, readBaseStationReport(payload), null);
    case 5:
      return { kind: 'static', type, mmsi, staticData: readVoyageData(payload, bitCount) };
    case 9:
      return createPositionMessage(type, mmsi, readAircraftReport(payload), null);
    case 12:
    case 14:
      return decodeSafetyText(type, mmsi, payload, bitCount);
    case 18:
      return createPositionMessage(type, mmsi, readClassBReport(payload), null);
    case 19:
      return createPositionMessage(
        type,
        mmsi,
        readClassBReport(payload),
        readExtendedClassBData(payload),
      );
    case 21:
      return createPositionMessage(
        type,
        mmsi,
        readAidReport(payload),
        readAidData(payload, bitCount),
      );
    case 24:
      return decodeClassBStaticData(mmsi, payload, bitCount);
    case 27:
      return createPositionMessage(type, mmsi, readLongRangeReport(payload), null);
    default:
      return null;
  }
}

function createPositionMessage(
  type: PositionMessage['type'],
  mmsi: number,
  report: PositionMessage['report'],
  staticData: PositionMessage['staticData'],
): PositionMessage {
  return { kind: 'position', type, mmsi, report, staticData };
}

function decodeSafetyText(
  type: SafetyTextMessage['type'],
  mmsi: number,
  payload: string,
  bitCount: number,
): SafetyTextMessage {
  const isAddressed = type === 12;
  const textOffset = isAddressed ? 72 : 40;
  return {
    kind: 'safety',
    type,
    mmsi,
    destMmsi: isAddressed ? readUnsigned(payload, 40, 30) : null,
    text: readText(payload, textOffset, bitCount - textOffset) ?? '',
  };
}

function decodeClassBStaticData(
  mmsi: number,
  payload: string,
  bitCount: number,
): StaticMessage | null {
  const partNumber = readUnsigned(payload, 38, 2);
  if (partNumber === 0) {
    return { kind: 'static', type: 24, mmsi, staticData: readClassBName(payload) };
  }
  if (partNumber === 1 && bitCount >= MIN_PART_B_BIT_COUNT) {
    return { kind: 'static', type: 24, mmsi, staticData: readClassBData(payload, mmsi) };
  }
  return null;
}
