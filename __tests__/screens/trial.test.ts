import { screen } from '@testing-library/react-native';

import { createFixLine, createStationLines } from '../../testSupport/lines';
import { listDrawnPoints } from '../../testSupport/plot';
import { pressControl, renderApp } from '../../testSupport/renderApp';

const LINES = [createFixLine({ sog: 6 }), createStationLines({ distanceNm: 1, sog: 0 })];

async function startTrial(starboardStepCount) {
  const app = await renderApp();
  await app.receiveLines(LINES);
  await pressControl('Trial manoeuvre', 'switch');
  for (let index = 0; index < starboardStepCount; index++) await pressControl('Turn to starboard');
  return app;
}

it('shows the CPA of the trial course beside the real one', async () => {
  await startTrial(8);

  expect(screen.getByText('244000001: CPA 0.64 nm, now 0.00')).toBeOnTheScreen();
});

it('keeps the symbol red although the trial clears it', async () => {
  await startTrial(8);

  expect(listDrawnPoints('danger-filled-symbols')).toHaveLength(1);
});

it('steps the speed', async () => {
  await startTrial(0);

  await pressControl('Decrease speed');

  expect(screen.getByText('5.5 kn')).toBeOnTheScreen();
});

it.each([
  [59, 1],
  [60, 0],
])('shows, %i s after the last touch, %i trial panel(s)', async (durationS, expectedCount) => {
  const { receiveLines } = await startTrial(1);

  await receiveLines(LINES, durationS);

  expect(screen.queryAllByText('Trial: 5° to starboard')).toHaveLength(expectedCount);
});

describe('danger sectors', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])(
    'are drawn, with showDangerSectors %s, as %i path(s)',
    async (showDangerSectors, expectedCount) => {
      const { receiveLines } = await renderApp({ settings: { showDangerSectors } });

      await receiveLines(LINES);

      expect(screen.queryAllByTestId('danger-sectors')).toHaveLength(expectedCount);
    },
  );

  it('read "No clear course" when they fill the ring', async () => {
    const { receiveLines } = await renderApp();

    await receiveLines([
      createFixLine({ sog: 6 }),
      createStationLines({ distanceNm: 1.5, cog: 180, sog: 30 }),
    ]);

    expect(screen.getByText('No clear course')).toBeOnTheScreen();
  });
});
