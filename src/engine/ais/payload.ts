export const BITS_PER_CHARACTER = 6;

/** Reads `bitWidth` bits, at most 30, from a six-bit armoured payload. */
export function readUnsigned(payload: string, bitOffset: number, bitWidth: number): number {
  const skippedBitCount = bitOffset % BITS_PER_CHARACTER;
  let characterIndex = (bitOffset - skippedBitCount) / BITS_PER_CHARACTER;
  let remainingBitCount = skippedBitCount + bitWidth;
  let value = 0;
  while (remainingBitCount > 0) {
    // The armouring maps 0-39 to the characters 0-W, and 40-63 to `-w.
    const characterCode = payload.charCodeAt(characterIndex++);
    const sextet = characterCode < 96 ? characterCode - 48 : characterCode - 56;
    const bitCount =
      remainingBitCount < BITS_PER_CHARACTER ? remainingBitCount : BITS_PER_CHARACTER;
    value = (value << bitCount) | (sextet >> (BITS_PER_CHARACTER - bitCount));
    remainingBitCount -= bitCount;
  }
  return value & ((1 << bitWidth) - 1);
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
  const characterCodes: number[] = [];
  const lastOffset = bitOffset + bitWidth - BITS_PER_CHARACTER;
  for (let offset = bitOffset; offset <= lastOffset; offset += BITS_PER_CHARACTER) {
    const sextet = readUnsigned(payload, offset, BITS_PER_CHARACTER);
    if (sextet === 0) break;
    characterCodes.push(sextet < 32 ? sextet + 64 : sextet);
  }
  return String.fromCharCode.apply(null, characterCodes);
}

export function trimToNull(text: string): string | null {
  const trimmedText = text.trim();
  return trimmedText === '' ? null : trimmedText;
}

export function readText(payload: string, bitOffset: number, bitWidth: number): string | null {
  return trimToNull(readRawText(payload, bitOffset, bitWidth));
}
