import { createTestWatch } from '../../../testSupport/alarms';
import { createFixLine, createStationLines, OWN_POSITION } from '../../../testSupport/lines';

describe('connectionLost', () => {
  function createWatchAfterReport(station = { sog: 0 }, link = {}) {
    const watch = createTestWatch({ settings: { manualPosition: OWN_POSITION } });
    watch.runSeconds(1, [createStationLines(station)], link);
    return watch;
  }

  it.each([
    [30, []],
    [31, ['connectionLost']],
  ])('after %i refreshes with the connection down gives %j', (durationS, expectedKinds) => {
    expect(createWatchAfterReport().runSeconds(durationS, [], { isDown: true })).toEqual(
      expectedKinds,
    );
  });

  it('is not raised for a source that never delivered', () => {
    expect(createTestWatch().runSeconds(100, [], { isDown: true })).toEqual([]);
  });

  it('is raised when WiFi is lost and the source falls silent', () => {
    expect(createWatchAfterReport().runSeconds(30, [], { hasWifi: false })).toEqual([
      'connectionLost',
    ]);
  });

  it('is not raised by silence on a hotspot, which never had WiFi', () => {
    const link = { hasWifi: false };

    expect(createWatchAfterReport({ sog: 0 }, link).runSeconds(100, [], link)).toEqual([]);
  });

  it('is raised by 6 minutes of silence after a moving vessel nearby', () => {
    expect(createWatchAfterReport({ distanceNm: 5.9 }).runSeconds(360, [])).toEqual([
      'connectionLost',
    ]);
  });

  it.each([{ distanceNm: 6.1 }, { sog: 0 }])(
    'is not raised by silence after the vessel %j',
    (station) => {
      expect(createWatchAfterReport(station).runSeconds(400, [])).toEqual([]);
    },
  );

  it('outlasts the removal of the silent vessels', () => {
    const watch = createWatchAfterReport({ distanceNm: 5 });

    watch.runSeconds(1200, []);

    expect(watch.getStatus().alarms).toMatchObject([{ kind: 'connectionLost' }]);
  });

  it('clears when data returns', () => {
    const watch = createWatchAfterReport();
    watch.runSeconds(40, [], { isDown: true });

    watch.runSeconds(1, [createStationLines()]);

    expect(watch.getStatus()).toMatchObject({ alarms: [], tone: null });
  });
});

describe('positionExpired', () => {
  it('is raised when the fix expires', () => {
    const watch = createTestWatch();
    watch.runSeconds(1, [createFixLine()]);

    expect(watch.runSeconds(61, [createStationLines()])).toEqual(['positionExpired']);
  });

  it('is not raised for a source that never had a fix', () => {
    expect(createTestWatch().runSeconds(100, [createStationLines()])).toEqual([]);
  });

  it.each([
    [30, []],
    [31, ['positionExpired']],
  ])('after %i fixes without motion gives %j', (durationS, expectedKinds) => {
    expect(
      createTestWatch().runSeconds(durationS, [createFixLine({ sog: null, cog: null })]),
    ).toEqual(expectedKinds);
  });
});
