import { KM_PER_NM } from '../units';
import {
  readCorrectionDeg,
  readDirectionDeg,
  readNumber,
  readPosition,
  readSpeed,
  readTimeOfDayMs,
  type Fields,
} from './fields';
import type { FixSentence, HeadingSentence, MotionSentence, Sentence } from './types';

const ADDRESS_PATTERN = /^..[A-Z0-9]{2,8}$/;
const INVALID_DATA_MODE = 'N';
const MAX_FIX_QUALITY = 9;

/** Parses the text between the start delimiter and `*`. Returns null without an address field. */
export function parseNavigationSentence(body: string): Sentence | null {
  const fields = body.split(',');
  const address = fields[0] ?? '';
  if (!ADDRESS_PATTERN.test(address)) return null;

  // A proprietary address has no talker: Garmin's PGRMC is not an RMC.
  const sentenceType = address.startsWith('P') ? address : address.slice(2);
  switch (sentenceType) {
    case 'RMC':
      return parseRmc(fields);
    case 'GGA':
      return parseGga(fields);
    case 'VTG':
      return parseVtg(fields);
    case 'HDT':
    case 'HDG':
    case 'HDM':
      return parseHeading(sentenceType, fields);
    default:
      return { kind: 'unsupported', sentenceType };
  }
}

function parseRmc(fields: Fields): FixSentence {
  const hasFix = fields[2] === 'A' && fields[12] !== INVALID_DATA_MODE;
  return {
    kind: 'fix',
    sentenceType: 'RMC',
    timeOfDayMs: readTimeOfDayMs(fields, 1),
    position: hasFix ? readPosition(fields, 3) : null,
    sog: readSpeed(fields, 7),
    cog: readDirectionDeg(fields, 8),
    variationDeg: readCorrectionDeg(fields, 10),
  };
}

function parseGga(fields: Fields): FixSentence {
  const fixQuality = readNumber(fields, 6, MAX_FIX_QUALITY) ?? 0;
  return {
    kind: 'fix',
    sentenceType: 'GGA',
    timeOfDayMs: readTimeOfDayMs(fields, 1),
    position: fixQuality > 0 ? readPosition(fields, 2) : null,
    sog: null,
    cog: null,
    variationDeg: null,
  };
}

function parseVtg(fields: Fields): MotionSentence {
  if (fields[9] === INVALID_DATA_MODE) {
    return { kind: 'motion', sentenceType: 'VTG', sog: null, cog: null };
  }
  const speedKmh = readSpeed(fields, 7);
  const sog = readSpeed(fields, 5) ?? (speedKmh === null ? null : speedKmh / KM_PER_NM);
  return { kind: 'motion', sentenceType: 'VTG', sog, cog: readDirectionDeg(fields, 1) };
}

function parseHeading(
  sentenceType: HeadingSentence['sentenceType'],
  fields: Fields,
): HeadingSentence {
  const hasCorrections = sentenceType === 'HDG';
  return {
    kind: 'heading',
    sentenceType,
    headingDeg: readDirectionDeg(fields, 1),
    deviationDeg: hasCorrections ? readCorrectionDeg(fields, 2) : null,
    variationDeg: hasCorrections ? readCorrectionDeg(fields, 4) : null,
  };
}
