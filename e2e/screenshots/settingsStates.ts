import type { Page } from '@playwright/test';

import { fillFields, findControl, openTab, tapControl } from '../support/controls';
import { playLines, playScenario, updateSettings, type StateSetups } from '../support/fakeDevice';

async function showSettings(page: Page): Promise<void> {
  await playScenario(page, 10);
  await openTab(page, 'Settings');
}

async function openRow(page: Page, name: string | RegExp): Promise<void> {
  await showSettings(page);
  await tapControl(page, name);
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());
}

export const SETTINGS_STATES: StateSetups = {
  defaults: showSettings,
  async watchAndRadar(page) {
    await showSettings(page);
    await scrollToHeading(page, 'Keeping watch');
  },
  async metricUnits(page) {
    await showSettings(page);
    await updateSettings(page, { units: 'metric', tcpaLimitMin: 15 });
  },
  numberEditor: (page) => openRow(page, /^CPA distance/),
  async invalidValue(page) {
    await openRow(page, /^Slower than/);
    await fillFields(page, { '0.5 to 5 kn': '12' });
    await tapControl(page, 'Save');
  },
  mmsiEditor: (page) => openRow(page, /^Own MMSI/),
  async positionEditor(page) {
    await openRow(page, /^Manual position/);
    await fillFields(page, { Latitude: '50 46.1 N', Longitude: '1 78 W' });
    await tapControl(page, 'Save');
  },
  async permissionsGrantedAndRequestable(page) {
    await showSettings(page);
    await updateSettings(page, {
      manualPosition: { lat: 50.7683, lon: -1.2997 },
      ownMmsi: 244123456,
    });
    await scrollToHeading(page, 'Permissions');
  },
  async permissionsBlocked(page) {
    await page.evaluate(() => (searoom.device.state.promptResult = 'blocked'));
    await showSettings(page);
    await tapControl(page, 'Use phone GPS', 'switch');
    await scrollToHeading(page, 'Permissions');
  },
  async exactAlarmsRequestable(page) {
    await showSettings(page);
    await page.evaluate(() => {
      searoom.device.state.permissions.exactAlarms = 'requestable';
      searoom.device.emitForeground(true);
    });
    await findControl(page, 'Alarms & reminders: Allow').scrollIntoViewIfNeeded();
  },
  async saveFailed(page) {
    await showSettings(page);
    await page.evaluate(() => {
      searoom.device.services.storage.setItem = () => Promise.reject(new Error('Disk full'));
    });
    await updateSettings(page, { hideSlow: true });
  },
  about: (page) => openRow(page, 'About'),
  async legend(page) {
    await openRow(page, 'About');
    await scrollToHeading(page, 'Lines and marks');
  },
  diagnostics: (page) => openRow(page, 'Diagnostics'),
  async diagnosticsRawLines(page) {
    await openRow(page, 'Diagnostics');
    await playLines(page, 1, () => ['$GPRMC,120010,A,52*00']);
    await scrollToHeading(page, 'Last 200 lines');
  },
};
