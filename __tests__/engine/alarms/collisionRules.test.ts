import { createTestWatch } from '../../../testSupport/alarms';
import { createFixLine, createStationLines, HEAD_ON_VESSEL } from '../../../testSupport/lines';

const createLines = (station) => [
  createFixLine(),
  createStationLines({ ...HEAD_ON_VESSEL, ...station }),
];
const DANGEROUS = createLines();
const CLEAR = createLines({ cog: 0 });
const IMMINENT = createLines({ distanceNm: 0.4 });

function createAcknowledgedWatch(lines = DANGEROUS) {
  const watch = createTestWatch();
  watch.runSeconds(4, lines);
  watch.acknowledgeAlarms();
  return watch;
}

describe('collision', () => {
  it('is not raised before 3 s of danger', () => {
    expect(createTestWatch().runSeconds(3, DANGEROUS)).toEqual([]);
  });

  it('is raised after 3 s of danger', () => {
    expect(createTestWatch().runSeconds(4, DANGEROUS)).toEqual(['collision']);
  });

  it('restarts the 3 s when the danger is interrupted', () => {
    const watch = createTestWatch();
    watch.runSeconds(3, DANGEROUS);
    watch.runSeconds(1, CLEAR);

    expect(watch.runSeconds(3, DANGEROUS)).toEqual([]);
  });

  it.each([
    ['clear for 119 s', 119, CLEAR],
    ['within 1.2 times the TCPA limit', 300, createLines({ distanceNm: 2.3 })],
    ['moving away inside the CPA distance', 300, createLines({ distanceNm: 0.4, cog: 0 })],
  ])('is not raised again after the vessel was %s', (_description, durationS, lines) => {
    const watch = createAcknowledgedWatch();
    watch.runSeconds(durationS, lines);

    expect(watch.runSeconds(10, DANGEROUS)).toEqual([]);
  });

  it('is raised again after the vessel was clear for 120 s', () => {
    const watch = createAcknowledgedWatch();
    watch.runSeconds(120, CLEAR);

    expect(watch.runSeconds(10, DANGEROUS)).toEqual(['collision']);
  });

  it('is not raised while both vessels are under 0.5 kn', () => {
    expect(createTestWatch().runSeconds(10, createLines({ distanceNm: 0.02, sog: 0.4 }))).toEqual(
      [],
    );
  });

  it.each([
    [1, ['collision']],
    [21, []],
    [9, []],
  ])('for a motionless type %i in the way gives %j', (type, expectedKinds) => {
    const lines = [createFixLine({ sog: 6 }), createStationLines({ type, distanceNm: 1, sog: 0 })];

    expect(createTestWatch().runSeconds(10, lines)).toEqual(expectedKinds);
  });

  it('is not raised for a moored neighbour while the own speed is briefly unknown', () => {
    const lines = [createFixLine({ sog: null }), createStationLines({ distanceNm: 0.3, sog: 0 })];

    expect(createTestWatch().runSeconds(10, lines)).toEqual([]);
  });

  it.each([
    ['hidden as slow', { hideSlow: true, slowThresholdKn: 5 }],
    ['beyond the display range', { rangeNm: 0.25 }],
  ])('is raised for a vessel %s', (_description, settings) => {
    const watch = createTestWatch({ settings });

    expect(watch.runSeconds(10, createLines({ distanceNm: 0.6, sog: 4 }))).toEqual(['collision']);
  });
});

describe('collisionImminent', () => {
  it('is raised once when an acknowledged risk comes within 3 min', () => {
    expect(createAcknowledgedWatch().runSeconds(30, IMMINENT)).toEqual(['collisionImminent']);
  });

  it('is raised for a risk that was briefly that close before it was acknowledged', () => {
    const watch = createTestWatch();
    watch.runSeconds(5, IMMINENT);
    watch.runSeconds(5, DANGEROUS);
    watch.acknowledgeAlarms();

    expect(watch.runSeconds(5, IMMINENT)).toEqual(['collisionImminent']);
  });

  it('is not raised for a CPA over half the limit', () => {
    expect(
      createAcknowledgedWatch().runSeconds(30, createLines({ bearingDeg: 45, distanceNm: 0.4 })),
    ).toEqual([]);
  });

  it('is not raised for a risk that was already that close when acknowledged', () => {
    expect(createAcknowledgedWatch(IMMINENT).runSeconds(30, IMMINENT)).toEqual([]);
  });

  it.each([
    [119, []],
    [120, ['collisionImminent']],
  ])('after %i s outside that state gives %j', (durationS, expectedKinds) => {
    const watch = createAcknowledgedWatch();
    watch.runSeconds(5, IMMINENT);
    watch.acknowledgeAlarms();
    watch.runSeconds(durationS, DANGEROUS);

    expect(watch.runSeconds(5, IMMINENT)).toEqual(expectedKinds);
  });
});

describe('targetLost', () => {
  it.each([
    [129, []],
    [130, ['targetLost']],
  ])('after %i s without a position gives %j', (durationS, expectedKinds) => {
    expect(createAcknowledgedWatch().runSeconds(durationS, [createFixLine()])).toEqual(
      expectedKinds,
    );
  });

  it.each([
    ['was at 3 kn', createLines({ distanceNm: 0.55, sog: 3 })],
    ['had turned away', CLEAR],
    ['was not dangerous yet', createLines({ distanceNm: 2.1 })],
  ])('is not raised for a vessel that, at its last report, %s', (_description, lines) => {
    const watch = createAcknowledgedWatch();
    watch.runSeconds(1, lines);

    expect(watch.runSeconds(200, [createFixLine()])).not.toContain('targetLost');
  });
});
