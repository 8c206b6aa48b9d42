export const BITS_PER_CHARACTER = 6;
const MAX_BIT_WIDTH = 30;
const TEXT_ALPHABET = Array.from(
  '@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_ !"#$%&\'()*+,-./0123456789:;<=>?',
);

/** Reads `bitWidth` bits, at most 30, from a six-bit armoured payload. */
export function readUnsigned(payload: string, bitOffset: number, bitWidth: number): number {
  let characterIndex = (bitOffset / BITS_PER_CHARACTER) | 0;
  let excessBitCount = characterIndex * BITS_PER_CHARACTER - bitOffset - bitWidth;
  let value = 0;
  while (excessBitCount < 0) {
    // The armouring maps 0-39 to the characters 0-W, and 40-63 to `-w.
    const characterCode = payload.charCodeAt(characterIndex++);
    // Six characters hold 36 bits, which a shift would overflow.
    value = value * 64 + characterCode - (characterCode < 96 ? 48 : 56);
    excessBitCount += BITS_PER_CHARACTER;
  }
  return (value / (1 << excessBitCount)) & ((1 << bitWidth) - 1);
}

/** Reads a two's complement integer. */
export function readSigned(payload: string, bitOffset: number, bitWidth: number): number {
  const signShift = 32 - bitWidth;
  return (readUnsigned(payload, bitOffset, bitWidth) << signShift) >> signShift;
}

/** Reads a field in which 0 means not available. */
export function readNonZero(payload: string, bitOffset: number, bitWidth: number): number | null {
  const value = readUnsigned(payload, bitOffset, bitWidth);
  return value === 0 ? null : value;
}

/** Reads a field in which `limit` and above mean not available or invalid. */
export function readBelowLimit(
  payload: string,
  bitOffset: number,
  bitWidth: number,
  limit: number,
): number | null {
  const value = readUnsigned(payload, bitOffset, bitWidth);
  return value < limit ? value : null;
}

export function readFlag(payload: string, bitOffset: number): boolean {
  return readUnsigned(payload, bitOffset, 1) === 1;
}

/** Reads six-bit ASCII up to the first `@`, which is padding. A partial last character is ignored. */
export function readRawText(payload: string, bitOffset: number, bitWidth: number): string {
  let text = '';
  let remainingCount = Math.floor(bitWidth / BITS_PER_CHARACTER);
  for (let offset = bitOffset; remainingCount > 0; offset += MAX_BIT_WIDTH) {
    // Reading five characters at once takes half the time of reading each alone.
    const groupBitWidth = Math.min(remainingCount * BITS_PER_CHARACTER, MAX_BIT_WIDTH);
    const group = readUnsigned(payload, offset, groupBitWidth);
    for (let shift = groupBitWidth - BITS_PER_CHARACTER; shift >= 0; shift -= BITS_PER_CHARACTER) {
      const sextet = (group >> shift) & 63;
      if (sextet === 0) return text;
      text += TEXT_ALPHABET[sextet];
      remainingCount--;
    }
  }
  return text;
}

export function trimToNull(text: string): string | null {
  const trimmedText = text.trim();
  return trimmedText === '' ? null : trimmedText;
}

export function readText(payload: string, bitOffset: number, bitWidth: number): string | null {
  return trimToNull(readRawText(payload, bitOffset, bitWidth));
}
