import { createAisDecoder } from '@/engine/ais/aisDecoder';
import { parseSentence } from '@/engine/nmea/parseSentence';

import type { AisFields } from '../dev/nmea/aisBits';
import { flattenMessage } from '../dev/replay/flatten';

/** Decodes raw lines, received `intervalMs` apart, into flat messages. */
export function decodeLines(lines: readonly string[], intervalMs = 0): AisFields[] {
  const decoder = createAisDecoder();
  return lines.map(parseSentence).flatMap((parsedLine, index) => {
    const message =
      parsedLine.kind === 'ais' && decoder.decodeSentence(parsedLine, index * intervalMs);
    return message ? [flattenMessage(message)] : [];
  });
}
