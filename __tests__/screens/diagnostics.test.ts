import { screen } from '@testing-library/react-native';

import { createFixLine } from '../../testSupport/lines';
import { openTab, pressControl, renderApp } from '../../testSupport/renderApp';

const LINES = [createFixLine(), '$HEHDT,90.0,T*16', '$HEHDT,90.0,T*16', '$HEHDT,91.0,T*00'];

async function openDiagnostics() {
  const app = await renderApp();
  await openTab('Settings');
  await pressControl('Diagnostics');
  await app.receiveLines([...LINES, 'x'.repeat(2000)]);
  return app;
}

it.each([
  'Checksum failures, 1',
  'Overlong lines, 1',
  'HDT · True heading, 2',
  'Position, Boat GPS · 1 s ago',
  'Heading, 1 s ago',
])('shows %s', async (label) => {
  await openDiagnostics();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('copies the raw lines in the order of reception', async () => {
  const { device } = await openDiagnostics();

  await pressControl('Copy');

  expect(device.state.clipboardText).toBe(LINES.join('\n'));
});

it.each([
  [['Pause'], 0],
  [['Pause', 'Resume'], 1],
])('shows, after %j, %i new line(s)', async (buttonNames, expectedCount) => {
  const { receiveLines } = await openDiagnostics();
  for (const name of buttonNames) await pressControl(name);

  await receiveLines(['new line']);

  expect(screen.queryAllByText('new line')).toHaveLength(expectedCount);
});
