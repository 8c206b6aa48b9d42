import type { AisSentence } from '../nmea/types';
import { decodeAisMessage } from './decodeAisMessage';
import { createFragmentAssembler } from './fragmentAssembler';
import type { AisMessage } from './types';

interface AisDecoder {
  /** Returns null while a message is incomplete, and for a message that cannot be used. */
  decodeSentence(sentence: AisSentence, nowMs: number): AisMessage | null;
}

export function createAisDecoder(): AisDecoder {
  const assembler = createFragmentAssembler();
  return {
    decodeSentence(sentence, nowMs) {
      const payload =
        sentence.fragment === null
          ? sentence.payload
          : assembler.addFragment(sentence.fragment, sentence.payload, nowMs);
      return payload === null ? null : decodeAisMessage(payload, sentence.fillBitCount);
    },
  };
}
