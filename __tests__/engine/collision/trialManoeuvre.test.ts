import { evaluateTrial } from '@/engine/collision/trialManoeuvre';

import { createFixLine, createStationLines } from '../../../testSupport/lines';
import { createSnapshot } from '../../../testSupport/traffic';

const LIMITS = { cpaAlarmNm: 0.5, tcpaLimitMin: 12 };
const HEAD_ON_MMSI = 1;
const ANCHORED_MMSI = 2;

const snapshot = createSnapshot([
  createFixLine({ sog: 6, cog: 0 }),
  createStationLines({ mmsi: HEAD_ON_MMSI, distanceNm: 2, cog: 180, sog: 8 }),
  createStationLines({ mmsi: ANCHORED_MMSI, bearingDeg: 270, distanceNm: 1, sog: 0 }),
]);

const runTrial = (courseDeg, selectedMmsi = null) =>
  evaluateTrial(snapshot, { courseDeg, speedKn: 6 }, LIMITS, selectedMmsi);

it('gives the trial CPA of the most urgent vessel', () => {
  expect(runTrial(90).primaryOutcome).toMatchObject({
    target: { mmsi: HEAD_ON_MMSI },
    approach: { cpaNm: expect.closeTo(1.2) },
  });
});

it('prefers the selected target', () => {
  expect(runTrial(90, ANCHORED_MMSI).primaryOutcome.target.mmsi).toBe(ANCHORED_MMSI);
});

it.each([
  ['clears every vessel', 90, []],
  ['makes another vessel dangerous', 270, [ANCHORED_MMSI]],
  ['only postpones the collision', 180, [HEAD_ON_MMSI]],
])('lists the dangers of a turn that %s', (_description, courseDeg, expectedMmsis) => {
  expect(runTrial(courseDeg).dangerousOutcomes.map(({ target }) => target.mmsi)).toEqual(
    expectedMmsis,
  );
});
