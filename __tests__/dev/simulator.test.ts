import { COASTAL_SCENARIO, MAN_OVERBOARD_SCENARIO } from '../../dev/simulator/coastalScenarios';
import { createScenarioLines } from '../../dev/simulator/scenarioLines';
import { createShoreFeedScenario, createStraitScenario } from '../../dev/simulator/straitScenarios';
import { createTestTraffic } from '../../testSupport/traffic';

function playScenario(scenario, startS, endS) {
  const traffic = createTestTraffic();
  for (let timeS = startS; timeS <= endS; timeS++)
    traffic.receiveLines(createScenarioLines(scenario, timeS), timeS);
  return traffic.getSnapshot(endS);
}

it('has every kind of target in the man overboard scenario', () => {
  const kinds = playScenario(MAN_OVERBOARD_SCENARIO, 0, 10).targets.map(({ kind }) => kind);

  expect(new Set(kinds)).toEqual(
    new Set(['classA', 'classB', 'sar', 'aton', 'base', 'distressBeacon']),
  );
});

it.each([0, 86_400])('has a ship on a collision course two minutes after second %i', (timeS) => {
  const { urgentTargets } = playScenario(COASTAL_SCENARIO, Math.max(0, timeS - 360), timeS + 120);

  expect(urgentTargets).toMatchObject([{ staticData: { name: 'NORDIC TRADER' } }]);
});

it('has 1,000 targets in the strait', () => {
  expect(playScenario(createStraitScenario(1000), 0, 0).targets).toHaveLength(1000);
});

it('has no own ship in the shore feed', () => {
  expect(playScenario(createShoreFeedScenario(60), 0, 5).ownShip.source).toBe('none');
});
