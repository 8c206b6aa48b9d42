import fc from 'fast-check';

import { createLineSplitter } from '@/engine/nmea/lineSplitter';

function splitChunks(chunks) {
  const lines = [];
  const onLineTooLong = jest.fn();
  const splitter = createLineSplitter({ onLine: (line) => lines.push(line), onLineTooLong });
  chunks.forEach(splitter.appendChunk);
  return { lines, onLineTooLong };
}

it.each(['\r', '\n', '\r\n'])('ends a line at %j', (ending) => {
  expect(splitChunks([`first${ending}second${ending}`]).lines).toEqual(['first', 'second']);
});

it('holds back a line that has not ended', () => {
  expect(splitChunks(['first\nsec']).lines).toEqual(['first']);
});

it('gives the same lines wherever the stream is split', () => {
  const text = 'first\r\nsecond\rthird\n';
  const index = fc.nat(text.length);

  fc.assert(
    fc.property(index, index, (firstIndex, length) => {
      const chunks = [
        text.slice(0, firstIndex),
        text.slice(firstIndex, firstIndex + length),
        text.slice(firstIndex + length),
      ];
      expect(splitChunks(chunks).lines).toEqual(['first', 'second', 'third']);
    }),
    { seed: 1 },
  );
});

it('accepts a line of 1,024 characters', () => {
  expect(splitChunks(['x'.repeat(1024), '\n']).lines).toHaveLength(1);
});

it('discards a longer line up to its line ending', () => {
  expect(splitChunks(['x'.repeat(1025), 'tail\nnext\n']).lines).toEqual(['next']);
});

it('counts an overlong line once, however many chunks it spans', () => {
  expect(splitChunks(Array(5).fill('x'.repeat(2000))).onLineTooLong).toHaveBeenCalledTimes(1);
});
