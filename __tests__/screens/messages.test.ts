import { screen } from '@testing-library/react-native';

import { createStationLines } from '../../testSupport/lines';
import { openTab, pressControl, renderApp } from '../../testSupport/renderApp';

const OWN_MMSI = 244123456;

async function openMessages(...messages) {
  const { receiveLines } = await renderApp({ settings: { ownMmsi: OWN_MMSI } });
  await receiveLines(
    messages.map((message) => createStationLines({ type: 14, text: 'GALE', ...message })),
  );
  await openTab('Messages');
}

it('marks a message read on a tap', async () => {
  await openMessages({ text: 'GALE' }, { text: 'FOG' });

  await pressControl(/GALE$/);

  expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

it('marks all messages read', async () => {
  await openMessages({ text: 'GALE' }, { text: 'FOG' });

  await pressControl('Mark all as read');

  expect(screen.getByRole('tab', { name: /^Messages/ })).toHaveAccessibleName('Messages');
});

it.each([
  [OWN_MMSI, 'To you'],
  [211000002, 'To 211000002'],
])('shows the addressee %i as %s', async (destMmsi, expectedText) => {
  await openMessages({ type: 12, destMmsi });

  expect(screen.getByText(`244000001 · ${expectedText} · 14:02`)).toBeOnTheScreen();
});

it('counts repeats', async () => {
  await openMessages({}, {}, {});

  expect(screen.getByText('Received 3 times')).toBeOnTheScreen();
});

it('shows markup in a message as text', async () => {
  await openMessages({ text: '<B>GALE</B> &AMP; "FOG"' });

  expect(screen.getByText('<B>GALE</B> &AMP; "FOG"')).toBeOnTheScreen();
});
