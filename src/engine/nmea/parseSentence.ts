import { computeChecksum } from './checksum';
import { parseNavigationSentence } from './navigationSentences';
import type { AisSentence, InvalidLine, ParsedLine } from './types';

const FORMAT_ERROR: InvalidLine = { kind: 'invalid', reason: 'format' };
const CHECKSUM_ERROR: InvalidLine = { kind: 'invalid', reason: 'checksum' };

/** Whatever precedes the start delimiter: TAG blocks, a timestamp or spaces. */
const PREFIX_PATTERN = /^(?:[^!$\\]*\\[^\\]*\\)*[^!$]*/;

/** Address, fragment count, fragment number, sequence id, channel, payload and fill bit count. */
const AIS_FIELDS_PATTERN = /^(..VD[MO]),([1-9]),([1-9]),([^,]*),([^,]*),([0-W`-w]*),(\d?)/;

/** Validates the checksum of one NMEA 0183 line and parses its fields. Never throws. */
export function parseSentence(line: string): ParsedLine {
  const bodyStartIndex = findDelimiterIndex(line) + 1;
  const bodyEndIndex = line.indexOf('*', bodyStartIndex);
  if (bodyEndIndex < 0 || line.length < bodyEndIndex + 3) return FORMAT_ERROR;

  const expectedChecksum = parseInt(line.slice(bodyEndIndex + 1, bodyEndIndex + 3), 16);
  if (computeChecksum(line, bodyStartIndex, bodyEndIndex) !== expectedChecksum) {
    return CHECKSUM_ERROR;
  }

  const body = line.slice(bodyStartIndex, bodyEndIndex);
  return parseAisSentence(body) ?? parseNavigationSentence(body) ?? FORMAT_ERROR;
}

/** Returns the index of the `!` or `$` that starts the sentence, or `line.length` without one. */
function findDelimiterIndex(line: string): number {
  if (line[0] === '!' || line[0] === '$') return 0;
  return PREFIX_PATTERN.exec(line)?.[0].length ?? line.length;
}

function parseAisSentence(body: string): AisSentence | null {
  const match = AIS_FIELDS_PATTERN.exec(body);
  if (match === null) return null;

  return {
    kind: 'ais',
    sentenceType: body[4] === 'O' ? 'VDO' : 'VDM',
    address: match[1] ?? '',
    fragmentCount: Number(match[2]),
    fragmentNumber: Number(match[3]),
    sequenceId: match[4] ?? '',
    channel: match[5] ?? '',
    payload: match[6] ?? '',
    fillBitCount: Number(match[7]),
  };
}
