import { encodeAis } from '../../../dev/nmea/encodeAis';
import { decodeLines } from '../../../testSupport/decodeLines';

const HELGA = { type: 5, mmsi: 211000001, name: 'HELGA', destination: 'BREMERHAVEN ANCHOR' };
const MARTA = { type: 5, mmsi: 261000002, name: 'MARTA', destination: 'GDYNIA OUTER ROADS' };
const [helgaFirst, helgaSecond] = encodeAis(HELGA);
const [martaFirst, martaSecond] = encodeAis(MARTA);

it.each([{ sequenceId: 1 }, { channel: 'B' }, { address: 'BSVDM' }])(
  'separates interleaved groups that differ in %j',
  (framing) => {
    const [otherFirst, otherSecond] = encodeAis(MARTA, framing);

    expect(decodeLines([helgaFirst, otherFirst, helgaSecond, otherSecond])).toMatchObject([
      HELGA,
      MARTA,
    ]);
  },
);

it('joins fragments that are just under 5 s apart', () => {
  expect(decodeLines([helgaFirst, helgaSecond], 4999)).toMatchObject([HELGA]);
});

it('discards a group that stays incomplete for 5 s', () => {
  expect(decodeLines([helgaFirst, helgaSecond], 5000)).toEqual([]);
});

it('drops two interleaved messages that share a sequence id', () => {
  expect(decodeLines([helgaFirst, martaFirst, helgaSecond, martaSecond])).toEqual([]);
});

it('does not join an orphaned last fragment to the next message', () => {
  expect(decodeLines([helgaSecond, martaFirst, martaSecond])).toMatchObject([MARTA]);
});

it('decodes a message once when a multiplexer doubles each fragment', () => {
  expect(decodeLines([helgaFirst, helgaFirst, helgaSecond, helgaSecond])).toMatchObject([HELGA]);
});

it('drops a message whose middle fragment is lost', () => {
  const [first, , third] = encodeAis({ type: 14, mmsi: 1, text: 'A'.repeat(150) });

  expect(decodeLines([first, third])).toEqual([]);
});
