import { encodeAisBits, type AisFields } from './aisBits';
import { appendChecksum } from './encodeSentences';

interface FramingOptions {
  address?: string;
  channel?: string;
  sequenceId?: number;
}

/** Returns the sentences that carry one message. */
export function encodeAis(fields: AisFields, options?: FramingOptions): string[] {
  return frameAisBits(encodeAisBits(fields), options);
}

export function frameAisBits(
  bits: string,
  { address = 'AIVDM', channel = 'A', sequenceId = 0 }: FramingOptions = {},
): string[] {
  const payload = bits.replace(/.{1,6}/g, (digits) => {
    const sextet = parseInt(digits.padEnd(6, '0'), 2);
    return String.fromCharCode(sextet + (sextet < 40 ? 48 : 56));
  });
  const fragments = payload.match(/.{1,60}/g) ?? [];
  const sequenceField = fragments.length > 1 ? sequenceId : '';

  return fragments.map((fragment, index) => {
    const fillBitCount = index === fragments.length - 1 ? payload.length * 6 - bits.length : 0;
    return appendChecksum(
      `!${address},${fragments.length},${index + 1},${sequenceField},${channel},${fragment},${fillBitCount}`,
    );
  });
}
