import { createTestWatch } from '../../../testSupport/alarms';
import { createFixLine, createStationLines, OWN_POSITION } from '../../../testSupport/lines';

describe('connectionLost', () => {
  function createWatchAfterReport(station = { sog: 0 }, link = {}) {
    const watch = createTestWatch({ settings: { manualPosition: OWN_POSITION } });
    watch.runFor(1, [createStationLines(station)], link);
    return watch;
  }

  it.each([
    [30, []],
    [31, ['connectionLost']],
  ])('after %i refreshes with the connection down gives %j', (durationS, expectedKinds) => {
    expect(createWatchAfterReport().runFor(durationS, [], { isDown: true })).toEqual(expectedKinds);
  });

  it('is not raised for a source that never delivered', () => {
    expect(createTestWatch().runFor(100, [], { isDown: true })).toEqual([]);
  });

  it('is raised when WiFi is lost and the source falls silent', () => {
    expect(createWatchAfterReport().runFor(30, [], { hasWifi: false })).toEqual(['connectionLost']);
  });

  it('is not raised by silence on a hotspot, which never had WiFi', () => {
    const link = { hasWifi: false };

    expect(createWatchAfterReport({ sog: 0 }, link).runFor(100, [], link)).toEqual([]);
  });

  it('is raised by 6 minutes of silence after a moving vessel nearby', () => {
    expect(createWatchAfterReport({ distanceNm: 5.9 }).runFor(360, [])).toEqual(['connectionLost']);
  });

  it.each([{ distanceNm: 6.1 }, { sog: 0 }])(
    'is not raised by silence after the vessel %j',
    (station) => {
      expect(createWatchAfterReport(station).runFor(400, [])).toEqual([]);
    },
  );

  it('outlasts the removal of the silent vessels', () => {
    const watch = createWatchAfterReport({ distanceNm: 5 });

    watch.runFor(1200, []);

    expect(watch.getStatus().alarms).toMatchObject([{ kind: 'connectionLost' }]);
  });

  it('clears when data returns', () => {
    const watch = createWatchAfterReport();
    watch.runFor(40, [], { isDown: true });

    watch.runFor(1, [createStationLines()]);

    expect(watch.getStatus()).toMatchObject({ alarms: [], tone: null });
  });
});

describe('positionExpired', () => {
  it('is raised when the fix expires', () => {
    const watch = createTestWatch();
    watch.runFor(1, [createFixLine()]);

    expect(watch.runFor(61, [createStationLines()])).toEqual(['positionExpired']);
  });

  it('is not raised for a source that never had a fix', () => {
    expect(createTestWatch().runFor(100, [createStationLines()])).toEqual([]);
  });

  it.each([
    [30, []],
    [31, ['positionExpired']],
  ])('after %i fixes without motion gives %j', (durationS, expectedKinds) => {
    expect(createTestWatch().runFor(durationS, [createFixLine({ sog: null, cog: null })])).toEqual(
      expectedKinds,
    );
  });
});
