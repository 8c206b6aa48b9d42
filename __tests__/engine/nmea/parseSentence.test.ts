import fc from 'fast-check';

import { parseSentence } from '@/engine/nmea/parseSentence';

import { appendChecksum } from '../../../dev/nmea/encodeSentences';

const AIS_BODY = '!AIVDM,1,1,,A,13`dU0OP1T0Fpn0REwD00?v00000,0';
const AIS_LINE = appendChecksum(AIS_BODY);

const parseBody = (body) => parseSentence(appendChecksum(body));

describe('framing', () => {
  it.each(['$HEHDT,90.0,T*16', '$HEHDT,1.0,T*2E', '$HEHDT,1.0,T*2e'])(
    'accepts the checksum of %s',
    (line) => {
      expect(parseSentence(line).kind).toBe('heading');
    },
  );

  it('rejects a wrong checksum', () => {
    expect(parseSentence('$HEHDT,91.0,T*16')).toEqual({ kind: 'invalid', reason: 'checksum' });
  });

  it.each(['$HEHDT,90.0,T', '$HEHDT,90.0,T*1', 'HTTP/1.1 200 OK', '$*00', ''])(
    'rejects the format of %j',
    (line) => {
      expect(parseSentence(line)).toEqual({ kind: 'invalid', reason: 'format' });
    },
  );

  it.each([
    ['a TAG block', `\\s:rx!1,c:1700000000*00\\${AIS_LINE}`],
    ['a leading timestamp', `1700000000.25 ${AIS_LINE}`],
    ['a byte order mark', `\ufeff${AIS_LINE}`],
    ['fields after the checksum', `${AIS_LINE},d-106,1700000000`],
    ['a field after the fill bits', appendChecksum(`${AIS_BODY},27`)],
  ])('ignores %s', (_description, line) => {
    expect(parseSentence(line)).toMatchObject({
      payload: '13`dU0OP1T0Fpn0REwD00?v00000',
      fillBitCount: 0,
    });
  });

  it('does not use a payload with a character outside the armouring', () => {
    expect(parseBody('!AIVDM,1,1,,A,13`dU0OP1T0Fpn0REwD00?v0000x,0').kind).toBe('unsupported');
  });

  it('does not mistake a proprietary sentence for RMC', () => {
    expect(parseBody('$PGRMC,A,218.8,100')).toEqual({ kind: 'unsupported', sentenceType: 'PGRMC' });
  });

  it('never throws', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'!$*\\,0AN.-') }),
    );
    const address = fc.constantFrom('', '$GPRMC,', '$GPGGA,', '$IIHDG,', '!AIVDM,1,1,,A,');

    fc.assert(
      fc.property(address, text, (prefix, suffix) => {
        expect(() => [parseSentence(prefix + suffix), parseBody(prefix + suffix)]).not.toThrow();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('position sentences', () => {
  it('reads RMC from any talker', () => {
    expect(parseBody('$IIRMC,010203.50,A,5030.000,S,00115.000,W,5.4,180.5,090617,2.9,W')).toEqual({
      kind: 'fix',
      sentenceType: 'RMC',
      timeOfDayMs: 3_723_500,
      position: { lat: -50.5, lon: -1.25 },
      sog: 5.4,
      cog: 180.5,
      variationDeg: -2.9,
    });
  });

  it('reads a GGA whose longitude has no leading zeros', () => {
    expect(parseBody('$GNGGA,120000,5030.0,N,115.0,E,1,08').position).toEqual({
      lat: 50.5,
      lon: 1.25,
    });
  });

  it.each([
    ['RMC status V', '$GPRMC,120000,V,5030.0,N,00115.0,E,0,0,090617,,'],
    ['RMC mode N', '$GPRMC,120000,A,5030.0,N,00115.0,E,0,0,090617,,,N'],
    ['GGA quality 0', '$GPGGA,120000,5030.0,N,00115.0,E,0,00'],
    ['a latitude over 90°', '$GPGGA,120000,9130.0,N,00115.0,E,1,08'],
    ['75 minutes', '$GPGGA,120000,5075.0,N,00115.0,E,1,08'],
    ['a missing hemisphere', '$GPGGA,120000,5030.0,,00115.0,E,1,08'],
  ])('gives no position for %s', (_description, body) => {
    expect(parseBody(body).position).toBeNull();
  });

  it('converts the speed of a VTG that has only km/h', () => {
    expect(parseBody('$GPVTG,90.0,T,,M,,N,18.52,K').sog).toBeCloseTo(10);
  });

  it('reads a course of 360° as north', () => {
    expect(parseBody('$GPVTG,360.0,T,,M,5.0,N,,K').cog).toBe(0);
  });
});
