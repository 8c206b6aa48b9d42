/** The XOR of the characters in `text` from `startIndex` up to, but excluding, `endIndex`. */
export function computeChecksum(text: string, startIndex: number, endIndex: number): number {
  let checksum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    checksum ^= text.charCodeAt(index);
  }
  return checksum;
}
