import { act, screen } from '@testing-library/react-native';

import { fillFields, pressControl, renderApp } from '../../testSupport/renderApp';

it('1: shows empty Connections with the add prompt after the disclaimer', async () => {
  await renderApp({ profile: null, settings: { disclaimerAcceptedAt: null } });

  await pressControl('I understand');

  expect(screen.getByText('Add your AIS source')).toBeOnTheScreen();
});

describe('2: an added source', () => {
  async function addSource() {
    const app = await renderApp({ profile: null });
    await pressControl('Add source');
    fillFields({ Name: 'Boat AIS', Host: '192.168.1.50', Port: '10110' });
    await pressControl('Save');
    return app;
  }

  it('appears in the list', async () => {
    await addSource();

    expect(screen.getByText('TCP · 192.168.1.50:10110')).toBeOnTheScreen();
  });

  it('stays after a restart', async () => {
    const { runtime, device } = await addSource();
    await act(runtime.stop);
    screen.unmount();

    await renderApp({ device, profile: null });

    expect(screen.getByText('TCP · 192.168.1.50:10110')).toBeOnTheScreen();
  });
});

it('3: refuses port 70000', async () => {
  const { stores } = await renderApp({ profile: null });
  await pressControl('Add source');
  fillFields({ Name: 'Boat AIS', Host: 'localhost', Port: '70000' });

  await pressControl('Save');

  expect(screen.getByText('Port must be 1–65535')).toBeOnTheScreen();
  expect(stores.profiles.getState().profiles).toEqual([]);
});
