import { createTestWatch } from '../../../testSupport/alarms';
import {
  ACTIVE_BEACON,
  BEACON_MMSI,
  createFixLine,
  createStationLines,
  HEAD_ON_VESSEL,
  OWN_POSITION,
} from '../../../testSupport/lines';
import { listMmsis } from '../../../testSupport/traffic';

const createLines = (...stations) => [
  createFixLine(),
  ...stations.map((station) => createStationLines(station)),
];
const THREE_ALARMS = createLines(
  { ...HEAD_ON_VESSEL, mmsi: 1, distanceNm: 1.5 },
  { ...HEAD_ON_VESSEL, mmsi: 2 },
  ACTIVE_BEACON,
);

it('orders alarms by urgency', () => {
  const watch = createTestWatch();

  watch.runSeconds(5, THREE_ALARMS);

  expect(listMmsis(watch.getStatus().alarms)).toEqual([BEACON_MMSI, 2, 1]);
});

it('acknowledges every alarm at once', () => {
  const watch = createTestWatch();
  watch.runSeconds(5, THREE_ALARMS);

  watch.acknowledgeAlarms();
  watch.runSeconds(100, THREE_ALARMS);

  expect(watch.getStatus()).toEqual({ alarms: [], tone: null, silencedUntilMs: null });
});

it('keeps sounding through a brief gap in the danger', () => {
  const watch = createTestWatch();
  watch.runSeconds(5, createLines(HEAD_ON_VESSEL));

  watch.runSeconds(20, createLines({ cog: 0 }));

  expect(watch.getStatus().tone).toBe('collision');
});

describe('during a silence', () => {
  function createSilencedWatch(station) {
    const watch = createTestWatch();
    watch.acknowledgeAlarms();
    watch.runSeconds(59, createLines(station));
    return watch;
  }

  it('shows a new alarm without sound', () => {
    expect(createSilencedWatch(HEAD_ON_VESSEL).getStatus()).toMatchObject({
      alarms: [{ kind: 'collision' }],
      tone: null,
    });
  });

  it.each([
    ['sounds a persisting alarm', HEAD_ON_VESSEL, 'collision'],
    ['does not sound an ended alarm', { cog: 0 }, null],
  ])('%s at its end', (_description, station, expectedTone) => {
    const watch = createSilencedWatch(HEAD_ON_VESSEL);

    watch.runSeconds(1, createLines(station));

    expect(watch.getStatus().tone).toBe(expectedTone);
  });

  it('sounds a distress alarm', () => {
    expect(createSilencedWatch(ACTIVE_BEACON).getStatus().tone).toBe('distress');
  });

  it('sounds a CPA under 0.1 nm within 3 min', () => {
    expect(createSilencedWatch({ ...HEAD_ON_VESSEL, distanceNm: 0.4 }).getStatus().tone).toBe(
      'collision',
    );
  });

  it('does not let an acknowledgement shorten it', () => {
    const watch = createTestWatch();
    watch.acknowledgeAlarms(600_000);

    watch.acknowledgeAlarms();

    expect(watch.getStatus().silencedUntilMs).toBe(600_000);
  });
});

it.each([
  [0, null],
  [2, 'collision'],
])('in the Harbour preset gives a vessel at %i kn the tone %s', (sog, expectedTone) => {
  const watch = createTestWatch({ settings: { cpaAlarmNm: 0.1, tcpaLimitMin: 5 } });

  watch.runSeconds(5, [
    createFixLine({ sog: 4 }),
    createStationLines({ distanceNm: 0.1, cog: 180, sog }),
  ]);

  expect(watch.getStatus()).toMatchObject({ alarms: [{ kind: 'collision' }], tone: expectedTone });
});

it('raises only a silent distress alarm on a feed', () => {
  const watch = createTestWatch({ sourceType: 'feed', settings: { manualPosition: OWN_POSITION } });

  watch.runSeconds(5, THREE_ALARMS);

  expect(watch.getStatus()).toMatchObject({ alarms: [{ kind: 'distress' }], tone: null });
});

it('sounds in the Harbour preset when an acknowledged moored vessel gets under way', () => {
  const watch = createTestWatch({ settings: { cpaAlarmNm: 0.1, tcpaLimitMin: 5 } });
  const createApproachLines = (sog) => [
    createFixLine({ sog: 4 }),
    createStationLines({ distanceNm: 0.15, cog: 180, sog }),
  ];
  watch.runSeconds(5, createApproachLines(0));
  watch.acknowledgeAlarms();

  watch.runSeconds(1, createApproachLines(6));

  expect(watch.getStatus().tone).toBe('collision');
});

it('does not sound for a moored neighbour when a silence ends after berthing', () => {
  const watch = createTestWatch();
  const neighbourLines = createStationLines({ distanceNm: 0.05, sog: 0 });
  watch.acknowledgeAlarms();
  watch.runSeconds(5, [createFixLine({ sog: 0.6 }), neighbourLines]);

  watch.runSeconds(100, [createFixLine({ sog: 0.3 }), neighbourLines]);

  expect(watch.getStatus().tone).toBeNull();
});
