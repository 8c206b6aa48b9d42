import { act, fireEvent, screen } from '@testing-library/react-native';

import { createScenarioLines } from '../../dev/simulator/scenarioLines';
import { createStraitScenario } from '../../dev/simulator/straitScenarios';
import { createFixLine, createStationLines } from '../../testSupport/lines';
import { fillFields, openTab, pressControl, renderApp } from '../../testSupport/renderApp';
import { advanceSeconds } from '../../testSupport/runtime';

const ANNA = { type: 19, mmsi: 1, name: 'ANNA', distanceNm: 5 };
const BERTA = { type: 19, mmsi: 2, name: 'BERTA', distanceNm: 3, bearingDeg: 90, cog: 90 };

async function openList(
  lines = [createFixLine(), createStationLines(ANNA), createStationLines(BERTA)],
) {
  const app = await renderApp();
  await app.receiveLines(lines);
  await openTab('Targets');
  return app;
}

const listRowNames = () =>
  screen.queryAllByText(/^(ANNA|BERTA)$/).map(({ props }) => props.children);

it('shows the distance, bearing, speed and CPA in a row', async () => {
  await openList();

  expect(
    screen.getByLabelText('BERTA, 3.00 nm · 090° · 10.0 kn, CPA 3.00 nm, TCPA —'),
  ).toBeOnTheScreen();
});

it.each([
  ['Distance', ['BERTA', 'ANNA']],
  ['Name', ['ANNA', 'BERTA']],
])('sorts by %s', async (sortTitle, expectedNames) => {
  await openList();

  await pressControl(sortTitle, 'radio');

  expect(listRowNames()).toEqual(expectedNames);
});

it('filters by the search text', async () => {
  await openList();

  fillFields({ 'Name or MMSI': 'ann' });

  expect(listRowNames()).toEqual(['ANNA']);
});

describe('when the order changes under a finger', () => {
  async function reorderDuringTouch() {
    const { receiveLines } = await openList();
    fireEvent(screen.getByTestId('target-list'), 'touchStart', { nativeEvent: {} });
    await receiveLines([createStationLines({ ...ANNA, distanceNm: 1 })], 5);
  }

  it('keeps the rows still', async () => {
    await reorderDuringTouch();

    expect(listRowNames()).toEqual(['BERTA', 'ANNA']);
  });

  it('reorders them after the finger lifts', async () => {
    await reorderDuringTouch();

    fireEvent(screen.getByTestId('target-list'), 'touchEnd', { nativeEvent: {} });
    await advanceSeconds(2);

    expect(listRowNames()).toEqual(['ANNA', 'BERTA']);
  });
});

it('replaces the rows with "Connection lost" while the connection is down', async () => {
  const { device } = await openList();

  await act(async () => device.emitSocketState({ type: 'closedByPeer' }));

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  expect(listRowNames()).toEqual([]);
});

it('says for how long a receiver without GPS has been silent', async () => {
  await openList([createStationLines(ANNA)]);

  await advanceSeconds(39);

  expect(screen.getByText('No data for 40 s')).toBeOnTheScreen();
});

describe('with 1,000 targets', () => {
  const lines = createScenarioLines(createStraitScenario(1000), 0);

  it('says that the limit is reached', async () => {
    await openList(lines);

    expect(screen.getByText(/^Limit of 1,000 targets reached/)).toBeOnTheScreen();
  });

  it('mounts only the first rows', async () => {
    await openList(lines);

    expect(screen.getAllByLabelText(/, CPA /)).toHaveLength(10);
  });
});
