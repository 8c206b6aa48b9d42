import { computeChecksum } from './checksum';
import { parseNavigationSentence } from './navigationSentences';
import type { AisSentence, FragmentHeader, InvalidLine, ParsedLine } from './types';

const FORMAT_ERROR: InvalidLine = { kind: 'invalid', reason: 'format' };
const CHECKSUM_ERROR: InvalidLine = { kind: 'invalid', reason: 'checksum' };

/** Whatever precedes the start delimiter: TAG blocks, a timestamp or spaces. */
const PREFIX_PATTERN = /^(?:[^!$\\]*\\[^\\]*\\)*[^!$]*/;

/** Address, fragment count, fragment number, sequence id, channel, payload and fill bit count. */
const AIS_FIELDS_PATTERN = /^..VD[MO],[1-9],[1-9],[^,]*,[^,]*,([0-W`-w]*),(\d?)/;

const LAST_ADDRESS_CHARACTER_INDEX = 4;
const FRAGMENT_COUNT_INDEX = 6;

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
    sentenceType: body[LAST_ADDRESS_CHARACTER_INDEX] === 'O' ? 'VDO' : 'VDM',
    fragment: body[FRAGMENT_COUNT_INDEX] === '1' ? null : parseFragmentHeader(body),
    payload: match[1] ?? '',
    fillBitCount: Number(match[2]),
  };
}

function parseFragmentHeader(body: string): FragmentHeader {
  const [address, fragmentCount, fragmentNumber, sequenceId, channel] = body.split(',');
  return {
    groupKey: `${address},${channel},${sequenceId},${fragmentCount}`,
    fragmentCount: Number(fragmentCount),
    fragmentNumber: Number(fragmentNumber),
  };
}
