import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakeDevice';
import { fillFields, openTab, pressControl, renderApp } from '../../testSupport/renderApp';

async function openSettings(settings) {
  const app = await renderApp({ settings });
  await openTab('Settings');
  return { ...app, getSettings: () => app.stores.settings.getState().settings };
}

async function editRow(rowName, textsByLabel) {
  await pressControl(rowName);
  fillFields(textsByLabel);
  await pressControl('Save');
}

it('takes a decimal comma', async () => {
  await openSettings();

  await editRow(/^CPA distance/, { '0.05 to 10 nm': '0,8' });

  expect(screen.getByLabelText('CPA distance, 0.8 nm')).toBeOnTheScreen();
});

it('names the limits of a value that is out of range', async () => {
  await openSettings();

  await editRow(/^Slower than/, { '0.5 to 5 kn': '6' });

  expect(screen.getByText('Must be 0.5 to 5 kn')).toBeOnTheScreen();
});

it('reads an input in metric units', async () => {
  const { getSettings } = await openSettings({ units: 'metric' });

  await editRow(/^CPA distance/, { '0.09 to 18.52 km': '3.704' });

  expect(getSettings().cpaAlarmNm).toBe(2);
});

it('does not round the stored value when a metric input is saved unchanged', async () => {
  const { getSettings } = await openSettings({ units: 'metric' });

  await editRow(/^CPA distance/, {});

  expect(getSettings().cpaAlarmNm).toBe(0.5);
});

it('clears the own MMSI when its field is emptied', async () => {
  const { getSettings } = await openSettings({ ownMmsi: 244123456 });

  await editRow(/^Own MMSI/, { '9 digits, or empty': '' });

  expect(getSettings().ownMmsi).toBeNull();
});

it('closes a sheet on Android’s back button', async () => {
  await openSettings();
  await pressControl(/^Manual position/);

  fireEvent(screen.getByLabelText('Latitude'), 'requestClose');

  expect(screen.queryByLabelText('Latitude')).toBeNull();
});

describe('themes', () => {
  it.each([
    ['Light', '#1a1d24'],
    ['Dark', '#f0f0f2'],
    ['Night', '#d9955c'],
  ])('%s has the text colour %s', async (themeTitle, color) => {
    await openSettings();

    await pressControl(themeTitle, 'radio');

    expect(screen.getByText('Trails')).toHaveStyle({ color });
  });

  it('return to the chosen one when night is switched off on the radar', async () => {
    await renderApp({ settings: { theme: 'dark', isNightThemeEnabled: true } });

    await pressControl('Night theme', 'switch');

    expect(screen.getByText('6 nm')).toHaveStyle({ color: '#f0f0f2' });
  });
});

describe('a permission', () => {
  async function answerPrompt(promptResult, controlName, role) {
    const app = await openSettings();
    app.device.state.promptResult = promptResult;
    await pressControl(controlName, role);
    return app;
  }

  it.each([
    ['granted', 'Allowed'],
    ['requestable', 'Allow'],
    ['blocked', 'Blocked'],
  ])('that is %s shows %s', async (status, expectedText) => {
    await answerPrompt(status, 'Location: Allow');

    expect(screen.getByLabelText(`Location: ${expectedText}`)).toBeOnTheScreen();
  });

  it('that is blocked leads to the system settings', async () => {
    const { device } = await answerPrompt('blocked', 'Location: Allow');

    await pressControl('Location: Open settings');

    expect(device.state.isSystemSettingsOpen).toBe(true);
  });

  it('is requested by the switch that needs it', async () => {
    const { device } = await answerPrompt('granted', 'Keep watch with the screen off', 'switch');

    expect(device.state.permissions).toMatchObject({
      location: 'granted',
      notifications: 'granted',
    });
  });

  it('that is missing is named under the switch', async () => {
    await answerPrompt('blocked', 'Use phone GPS', 'switch');

    expect(screen.getByText('Needs permission for location')).toBeOnTheScreen();
  });
});

describe('the exact alarm permission', () => {
  async function openSettingsWithStatus(status) {
    const device = createFakeDevice();
    device.state.permissions.exactAlarms = status;
    await renderApp({ device });
    await openTab('Settings');
    return device;
  }

  it('is not listed where the system grants it', async () => {
    await openSettingsWithStatus('granted');

    expect(screen.queryByText('Alarms & reminders')).toBeNull();
  });

  it.each([
    ['Alarms & reminders: Allow', 'button'],
    ['Keep watch with the screen off', 'switch'],
  ])('is requested by %s', async (controlName, role) => {
    const device = await openSettingsWithStatus('requestable');

    await pressControl(controlName, role);

    expect(device.state.permissions.exactAlarms).toBe('granted');
  });
});
