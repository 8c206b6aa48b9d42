import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createScenarioLines } from '../../dev/simulator/scenarioLines';
import { createStraitScenario } from '../../dev/simulator/straitScenarios';
import { openTab, renderApp } from '../../testSupport/renderApp';
import { advanceSeconds } from '../../testSupport/runtime';

const createLines = (stationCount) => createScenarioLines(createStraitScenario(stationCount), 0);

it.each([10, 30, 1000])(
  'draws %i targets with at most 150 native elements',
  async (targetCount) => {
    const { receiveLines } = await renderApp({ settings: { rangeNm: 24 } });

    await receiveLines(createLines(targetCount));

    const plot = screen.getByLabelText(
      new RegExp(`${targetCount.toLocaleString('en')} targets shown`),
    );
    expect(plot.findAll(({ type }) => typeof type === 'string').length).toBeLessThanOrEqual(150);
  },
);

it('publishes one snapshot a second at 2,000 lines a second', async () => {
  const { device, stores } = await renderApp();
  const onSnapshot = jest.fn();
  stores.traffic.subscribe(onSnapshot);
  const lines = createLines(100).slice(0, 200);

  for (let index = 0; index < 50; index++) {
    act(() => device.emitLines(lines));
    await advanceSeconds(0.1);
  }

  expect(onSnapshot).toHaveBeenCalledTimes(5);
});

it('renders nothing for hidden tabs', async () => {
  const { receiveLines, onCommit } = await renderApp();
  await receiveLines(createLines(10));
  for (const name of ['Targets', 'Settings', 'Messages']) await openTab(name);
  await receiveLines(createLines(10));
  onCommit.mockClear();

  await receiveLines(createLines(10), 10);

  expect(onCommit).not.toHaveBeenCalled();
});

describe('during a pinch', () => {
  async function holdPinch(durationS) {
    const { receiveLines, onCommit } = await renderApp();
    await receiveLines(createLines(10));
    const { onStart, onUpdate } = getByGestureTestId('plot-pinch').handlers;
    onStart();
    await advanceSeconds(0);
    onCommit.mockClear();

    onUpdate({ scale: 1.5 });
    await receiveLines(createLines(10), durationS);
    return onCommit;
  }

  it('renders nothing', async () => {
    expect(await holdPinch(2)).not.toHaveBeenCalled();
  });

  it('resumes after 3 s, so that spray cannot freeze the radar', async () => {
    expect(await holdPinch(4)).toHaveBeenCalled();
  });
});
