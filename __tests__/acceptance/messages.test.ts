import { screen } from '@testing-library/react-native';

import { createStationLines } from '../../testSupport/lines';
import { openTab, pressControl, renderApp } from '../../testSupport/renderApp';

describe('11: a type 14 sentence', () => {
  async function receiveMessage() {
    const { receiveLines } = await renderApp();
    await receiveLines([createStationLines({ type: 14, text: 'GALE WARNING' })]);
    await openTab('Messages');
  }

  it('creates an entry', async () => {
    await receiveMessage();

    expect(screen.getByText('GALE WARNING')).toBeOnTheScreen();
  });

  it('shows an unread badge', async () => {
    await receiveMessage();

    expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toHaveTextContent('1Messages');
  });

  it('is removed by deleting it', async () => {
    await receiveMessage();

    await pressControl(/^Delete message/);

    expect(screen.getByText('No safety messages received')).toBeOnTheScreen();
  });
});
