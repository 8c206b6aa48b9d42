import { act, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakeDevice';
import { openTab, pressControl, renderApp } from '../../testSupport/renderApp';
import { advanceSeconds } from '../../testSupport/runtime';

it('stores when the disclaimer was accepted', async () => {
  const { device } = await renderApp({ profile: null, settings: { disclaimerAcceptedAt: null } });

  await pressControl('I understand');

  expect(device.state.storedItems.get('searoom.settings')).toContain(new Date().toISOString());
});

it.each([
  ['{"version":1,"rec', /were damaged/],
  ['{"version":2}', /newer Searoom/],
])('tells the user about the stored messages %s', async (text, expectedText) => {
  const device = createFakeDevice();
  device.state.storedItems.set('searoom.messages', text);

  await renderApp({ device });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('continues after a retry when storage could not be read', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.services.storage, 'getItem')
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new Error('Locked'));
  await renderApp({ device, profile: null });

  await pressControl('Try again');

  expect(screen.getByText('Add your AIS source')).toBeOnTheScreen();
});

it('tells the user when a change could not be saved', async () => {
  const { device } = await renderApp();
  jest.spyOn(device.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await openTab('Settings');

  await pressControl('Trails', 'switch');

  expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
});

it('recovers from a render error on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { stores } = await renderApp();
  act(() => stores.traffic.setState({ targets: undefined }));
  await advanceSeconds(1);
  consoleError.mockRestore();

  await pressControl('Try again');

  expect(screen.getByLabelText(/^Radar, range/)).toBeOnTheScreen();
});
