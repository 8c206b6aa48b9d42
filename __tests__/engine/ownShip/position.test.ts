import { DEFAULT_SETTINGS } from '@/store/settingsSchema';

import { appendChecksum, encodeGga } from '../../../dev/nmea/encodeSentences';
import { createFixLine, createStationLines, OWN_POSITION } from '../../../testSupport/lines';
import { createSnapshot, createTestTraffic } from '../../../testSupport/traffic';

const OWN_MMSI = 244123456;
const createVdoLines = (fields) =>
  createStationLines({ type: 18, mmsi: OWN_MMSI, distanceNm: 0, sog: 0, ...fields }, 'AIVDO');

describe('the position source', () => {
  it.each([
    [60, 'gps'],
    [61, 'vdo'],
    [200, 'vdo'],
    [201, 'phone'],
    [211, 'none'],
  ])('is, after %i s, %s', (timeS, expectedSource) => {
    const traffic = createTestTraffic();
    traffic.receiveLines([createFixLine(), createVdoLines()]);
    traffic.tracker.applyPhoneFix(
      { ...OWN_POSITION, sog: 0, cog: null },
      Math.min(timeS, 150) * 1000,
    );

    expect(traffic.getSnapshot(timeS).ownShip.source).toBe(expectedSource);
  });

  it('is never a feed', () => {
    const { ownShip } = createSnapshot([createFixLine(), createVdoLines()], { sourceType: 'feed' });

    expect(ownShip).toMatchObject({ source: 'none', mmsi: null });
  });

  it('is not a fix at 0°, 0°', () => {
    expect(createSnapshot([createFixLine({ lat: 0, lon: 0 })]).ownShip.source).toBe('none');
  });
});

it('advances own ship along its course between fixes', () => {
  const { ownShip } = createSnapshot([createFixLine({ sog: 36, cog: 0 })], { ageS: 60 });

  expect(ownShip.position.lat).toBeCloseTo(60.01, 6);
});

describe('motion with GGA', () => {
  it('comes from VTG', () => {
    const { ownShip } = createSnapshot([
      encodeGga(OWN_POSITION),
      appendChecksum('$GPVTG,90.0,T,,M,5.5,N,,K'),
    ]);

    expect(ownShip).toMatchObject({ sog: 5.5, cog: 90 });
  });

  it('comes from the times of successive fixes, even across midnight', () => {
    const { ownShip } = createSnapshot([
      encodeGga(OWN_POSITION, new Date('2027-01-01T23:59:55Z')),
      encodeGga({ lat: 60.0005, lon: 5 }, new Date('2027-01-02T00:00:05Z')),
    ]);

    expect(ownShip).toMatchObject({ sog: expect.closeTo(10.8), cog: 0 });
  });

  it('comes from successive fixes when the RMC has none', () => {
    const { ownShip } = createSnapshot([
      encodeGga(OWN_POSITION, new Date(0)),
      encodeGga({ lat: 60.0005, lon: 5 }, new Date(10_000)),
      createFixLine({ sog: null, cog: null }),
    ]);

    expect(ownShip.sog).toBeCloseTo(10.8);
  });

  it('is unknown after a single fix', () => {
    expect(createSnapshot([encodeGga(OWN_POSITION)]).ownShip.velocityKn).toBeNull();
  });

  it('stays that of the RMC before it', () => {
    const { ownShip } = createSnapshot([
      createFixLine({ sog: 6, cog: 45 }),
      encodeGga(OWN_POSITION),
    ]);

    expect(ownShip).toMatchObject({ sog: 6, cog: 45 });
  });
});

describe('the manual position', () => {
  const settings = { manualPosition: OWN_POSITION };

  it('is a stationary own ship', () => {
    expect(createSnapshot([], { settings }).ownShip).toMatchObject({
      source: 'manual',
      position: OWN_POSITION,
      sog: 0,
    });
  });

  it('takes over from a fix that was lost at rest nearby', () => {
    expect(createSnapshot([createFixLine()], { settings, ageS: 61 }).ownShip.source).toBe('manual');
  });

  it.each([
    ['under way', { sog: 5 }],
    ['more than 1 nm away', { lat: 60.02 }],
  ])('does not take over from a fix that was lost %s', (_description, fix) => {
    expect(createSnapshot([createFixLine(fix)], { settings, ageS: 61 }).ownShip.source).toBe(
      'none',
    );
  });

  it('applies when it is entered after the fix was lost', () => {
    const traffic = createTestTraffic();
    traffic.receiveLines([createFixLine({ sog: 5 })]);

    traffic.tracker.applySettings({ ...DEFAULT_SETTINGS, ...settings }, 100_000);

    expect(traffic.getSnapshot(100).ownShip.source).toBe('manual');
  });
});

describe('own MMSI', () => {
  it('is learned from VDO', () => {
    expect(createSnapshot([createVdoLines()]).ownShip.mmsi).toBe(OWN_MMSI);
  });

  it('is no target, even when its echo arrived before the first VDO', () => {
    expect(
      createSnapshot([createStationLines({ mmsi: OWN_MMSI }), createVdoLines()]).targets,
    ).toEqual([]);
  });

  it.each([
    [211000009, 'none'],
    [0, 'vdo'],
  ])('as a setting makes a VDO from %i give source %s', (mmsi, expectedSource) => {
    const { ownShip } = createSnapshot([createVdoLines({ mmsi })], {
      settings: { ownMmsi: OWN_MMSI },
    });

    expect(ownShip.source).toBe(expectedSource);
  });
});
