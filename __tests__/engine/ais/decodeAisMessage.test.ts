import fc from 'fast-check';

import { encodeAisBits } from '../../../dev/nmea/aisBits';
import { encodeAis, frameAisBits } from '../../../dev/nmea/encodeAis';
import { decodeLines } from '../../../testSupport/decodeLines';

const mmsi = 244000001;

const decodeFields = (fields) => decodeLines(encodeAis({ mmsi, ...fields }))[0];
const decodeWithBitCount = (fields, bitCount) =>
  decodeLines(
    frameAisBits(
      encodeAisBits({ mmsi, ...fields })
        .padEnd(bitCount, '1')
        .slice(0, bitCount),
    ),
  );

describe('encoding, then decoding', () => {
  const createScaled = (min, max, divisor = 1) =>
    fc.option(fc.integer({ min, max }).map((value) => value / divisor));
  const createText = (maxLength) =>
    fc.stringMatching(new RegExp(`^[A-Z][ -?A-_]{0,${maxLength - 2}}[A-Z0-9]$`));
  const position = { lat: createScaled(-54e6, 54e6, 6e5), lon: createScaled(-108e6, 108e6, 6e5) };
  const motion = { ...position, sog: createScaled(0, 1022, 10), cog: createScaled(0, 3599, 10) };
  const heading = createScaled(0, 359);
  const navStatus = createScaled(0, 14);
  const shipType = createScaled(1, 255);
  const dimensions = {
    dimA: fc.integer({ min: 1, max: 511 }),
    dimB: fc.nat(511),
    dimC: fc.nat(63),
    dimD: fc.nat(63),
  };
  const eta = fc.record({
    month: createScaled(1, 12),
    day: createScaled(1, 31),
    hour: createScaled(0, 23),
    minute: createScaled(0, 59),
  });

  it.each([
    [{ type: 1 }, { ...motion, heading, navStatus }],
    [{ type: 2 }, { ...motion, heading, navStatus }],
    [{ type: 3 }, { ...motion, heading, navStatus }],
    [{ type: 4 }, position],
    [
      { type: 5 },
      {
        ...dimensions,
        shipType,
        eta,
        imo: createScaled(1, 9999999),
        name: createText(20),
        callsign: createText(7),
        destination: createText(20),
        draught: createScaled(1, 255, 10),
      },
    ],
    [{ type: 9 }, { ...motion, sog: createScaled(0, 1022), altitude: createScaled(0, 4094) }],
    [{ type: 12 }, { destMmsi: fc.nat(999999999), text: createText(156) }],
    [{ type: 14 }, { text: createText(161) }],
    [{ type: 18 }, { ...motion, heading }],
    [{ type: 19 }, { ...motion, ...dimensions, heading, shipType, name: createText(20) }],
    [
      { type: 21 },
      {
        ...position,
        ...dimensions,
        name: createText(34),
        aidType: createScaled(1, 31),
        virtualAid: fc.boolean(),
        offPosition: fc.boolean(),
      },
    ],
    [{ type: 24, part: 'A' }, { name: createText(20) }],
    [
      { type: 24, part: 'B' },
      { ...dimensions, shipType, callsign: createText(7) },
    ],
    [
      { type: 27 },
      {
        navStatus,
        lat: createScaled(-54e3, 54e3, 600),
        lon: createScaled(-108e3, 108e3, 600),
        sog: createScaled(0, 62),
        cog: heading,
      },
    ],
  ])('is the identity for %j', (header, arbitraries) => {
    fc.assert(
      fc.property(fc.record({ mmsi: fc.nat(799999999), ...arbitraries }), (fields) => {
        expect(decodeFields({ ...header, ...fields })).toMatchObject({
          type: header.type,
          ...fields,
        });
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('payload length', () => {
  const MIN_BIT_COUNTS = [
    [1, 163],
    [5, 420],
    [18, 168],
    [19, 312],
    [21, 272],
    [24, 160],
    [27, 96],
  ];

  it.each(MIN_BIT_COUNTS)('accepts type %i with %i bits', (type, bitCount) => {
    expect(decodeWithBitCount({ type }, bitCount)).toHaveLength(1);
  });

  it.each(MIN_BIT_COUNTS)('drops type %i with fewer than %i bits', (type, bitCount) => {
    expect(decodeWithBitCount({ type }, bitCount - 1)).toEqual([]);
  });

  it('ignores extra bits', () => {
    expect(decodeWithBitCount({ type: 1, sog: 12.3 }, 800)).toMatchObject([{ sog: 12.3 }]);
  });
});

it.each([
  ['lat', 95],
  ['lon', -190],
  ['heading', 400],
])('maps %s %i, which is out of range, to null', (name, value) => {
  expect(decodeFields({ type: 1, [name]: value })[name]).toBeNull();
});

it('maps the invalid parts of an ETA to null', () => {
  const { eta } = decodeFields({ type: 5, eta: { month: 13, day: 5, hour: 25, minute: 61 } });

  expect(eta).toEqual({ month: null, day: 5, hour: null, minute: null });
});

it('converts the rate of turn to degrees per minute', () => {
  expect(decodeFields({ type: 1, rot: -10 }).rot).toBeCloseTo(-10.04);
});

it('reports a turn without a rate as a direction only', () => {
  expect(decodeFields({ type: 1, turnDirection: 'port' })).toMatchObject({
    rot: null,
    turnDirection: 'port',
  });
});

it('keeps the space between the name of an aid and its extension', () => {
  expect(decodeFields({ type: 21, name: 'NORTH SHIPWASH EAST CARDINAL' }).name).toBe(
    'NORTH SHIPWASH EAST CARDINAL',
  );
});

it('ends a text at the first @', () => {
  expect(decodeFields({ type: 24, name: ' HELGA @XYZ' }).name).toBe('HELGA');
});

it('reads a mothership in place of the dimensions of an auxiliary craft', () => {
  const message = decodeFields({ type: 24, part: 'B', mmsi: 982440001, mothershipMmsi: mmsi });

  expect(message).toEqual({
    type: 24,
    mmsi: 982440001,
    shipType: null,
    callsign: null,
    mothershipMmsi: mmsi,
  });
});
