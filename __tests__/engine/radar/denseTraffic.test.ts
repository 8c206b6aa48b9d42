import { getRingLabelBox } from '@/engine/radar/labelBoxes';

import { createScenarioLines } from '../../../dev/simulator/scenarioLines';
import { createStraitScenario } from '../../../dev/simulator/straitScenarios';
import { createConvergingFleetLines } from '../../../testSupport/lines';
import { createScene, listPathPoints } from '../../../testSupport/scene';

const CONVERGING_FLEET = createConvergingFleetLines();
const settings = { rangeNm: 2 };

it('gives prominence to the selected target, then the most urgent', () => {
  const { labels } = createScene(CONVERGING_FLEET, { settings, selectedMmsi: 50 });

  expect(labels.slice(0, 3).map(({ target }) => target.mmsi)).toEqual([50, 1, 2]);
});

it('draws at most five danger rings', () => {
  expect(listPathPoints(createScene(CONVERGING_FLEET, { settings }).dangerRings)).toHaveLength(5);
});

it('keeps the vector of every dimmed vessel', () => {
  const [dimmedBatch] = createScene(CONVERGING_FLEET, { settings }).dimmedBatches;

  expect(dimmedBatch.vectors.match(/M/g)).toHaveLength(62);
});

it.each([2, 3, 6, 24])('lets no label overlap another or a ring distance at %i nm', (rangeNm) => {
  const { labels } = createScene(createScenarioLines(createStraitScenario(1000), 0), {
    settings: { rangeNm },
  });
  const boxes = [...labels.map(({ box }) => box), ...[45, 90, 135].map(getRingLabelBox)];
  const isOverlapping = (first, second) =>
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height;

  expect(labels.length).toBeGreaterThan(0);
  expect(
    boxes.filter((box, index) => boxes.slice(0, index).some((other) => isOverlapping(box, other))),
  ).toEqual([]);
});
