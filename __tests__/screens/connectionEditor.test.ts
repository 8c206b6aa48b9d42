import { screen } from '@testing-library/react-native';

import { OPEN_SCRIPT } from '../../dev/fakeLineSource';
import { createFixLine, createStationLines } from '../../testSupport/lines';
import { fillFields, pressControl, renderApp } from '../../testSupport/renderApp';
import { advanceSeconds } from '../../testSupport/runtime';

async function openNewSource() {
  const app = await renderApp({ profile: null });
  await pressControl('Add source');
  return app;
}

const getFieldTexts = (...labels) =>
  labels.map((label) => screen.getByLabelText(label).props.value);

it('fills both fields from a pasted address', async () => {
  await openNewSource();

  fillFields({ Host: 'tcp://localhost:2000' });

  expect(getFieldTexts('Host', 'Port')).toEqual(['localhost', '2000']);
});

it('does not split an address while it is being typed', async () => {
  await openNewSource();

  for (const text of ['localhost', 'localhost:', 'localhost:2']) fillFields({ Host: text });

  expect(getFieldTexts('Host', 'Port')).toEqual(['localhost:2', '']);
});

it('fills in the defaults of a device', async () => {
  await openNewSource();
  await pressControl('Start from a device');

  await pressControl('Vesper XB-8000');

  expect(getFieldTexts('Name', 'Host', 'Port')).toEqual([
    'Vesper XB-8000',
    '192.168.15.1',
    '39150',
  ]);
});

it('saves a change to UDP', async () => {
  await renderApp();
  await pressControl(/^Connection:/);
  await pressControl('Edit Boat AIS');

  await pressControl('UDP', 'radio');
  await pressControl('Save');

  expect(screen.getByText('UDP · port 10110')).toBeOnTheScreen();
});

it.each([
  ['Keep editing', 'New source'],
  ['Discard', 'Connections'],
])('shows, after Cancel and %s, the screen %s', async (answer, expectedTitle) => {
  await openNewSource();
  fillFields({ Name: 'Boat AIS' });
  await pressControl('Cancel');

  await pressControl(answer);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

describe('Test', () => {
  const createScript = (lines) => [
    ...OPEN_SCRIPT,
    ...lines.map((line) => ({ delayMs: 900, line })),
  ];
  const WORKING_SCRIPT = createScript([createFixLine(), 'noise', ...createStationLines()]);

  async function runTest(script, durationS) {
    const { device } = await openNewSource();
    device.state.script = script;
    fillFields({ Host: 'localhost:2000' });
    await pressControl('Test');
    await advanceSeconds(durationS);
  }

  it('shows its progress', async () => {
    await runTest(WORKING_SCRIPT, 1);

    expect(screen.getByText('1 valid sentence so far')).toBeOnTheScreen();
  });

  it.each([
    ['2 valid sentences in 5 s', WORKING_SCRIPT],
    ['Found AIS and GPS. No heading.', WORKING_SCRIPT],
    ['Found AIS, GPS and heading.', createScript(createStationLines({ heading: 10 }, 'AIVDO'))],
    ['0 valid sentences in 5 s', OPEN_SCRIPT],
    ['The data is not NMEA 0183', createScript(['<html>'])],
    ['No answer', []],
    [
      'The device refused the connection',
      [{ delayMs: 0, state: { type: 'error', message: 'ECONNREFUSED' } }],
    ],
    [
      /Too many open files/,
      [{ delayMs: 0, state: { type: 'error', message: 'Too many open files' } }],
    ],
  ])('reports: %s', async (expectedText, script) => {
    await runTest(script, 5);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
