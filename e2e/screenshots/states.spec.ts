import { test } from '@playwright/test';

import { ALARM_STATES } from './alarmStates';
import { CONNECTION_STATES, EDITOR_STATES } from './connectionStates';
import { LAUNCH_STATES } from './launchStates';
import { MESSAGE_STATES } from './messageStates';
import { RADAR_STATES } from './radarStates';
import { SETTINGS_STATES } from './settingsStates';
import { updateSettings } from '../support/fakeDevice';
import { DETAIL_STATES, TARGET_LIST_STATES } from './targetStates';

const OUTPUT_DIRECTORY = '.output/screenshots';
const HIDE_DEV_OVERLAYS_CSS =
  '#error-overlay, #error-toast, .__expo_fast_refresh { display: none !important }';

const STATES_BY_SCREEN = {
  launch: LAUNCH_STATES,
  connections: CONNECTION_STATES,
  editor: EDITOR_STATES,
  radar: RADAR_STATES,
  alarm: ALARM_STATES,
  targets: TARGET_LIST_STATES,
  detail: DETAIL_STATES,
  messages: MESSAGE_STATES,
  settings: SETTINGS_STATES,
};

const DISPLAYS = [
  { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  { width: 360, height: 640, insets: { top: 24, right: 0, bottom: 0, left: 0 } },
  { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  { width: 820, height: 1180, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
  { width: 1180, height: 820, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
];

const SETTINGS_BY_THEME = {
  dark: { theme: 'dark', isNightThemeEnabled: false },
  light: { theme: 'light', isNightThemeEnabled: false },
  night: { isNightThemeEnabled: true },
} as const;

for (const [screenName, stateSetups] of Object.entries(STATES_BY_SCREEN)) {
  for (const [stateName, setUpState] of Object.entries(stateSetups)) {
    for (const { width, height, insets } of DISPLAYS) {
      const name = `${screenName}-${stateName}-${width}x${height}`;

      test(name, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize({ width, height });
        await page.clock.setFixedTime('2027-06-12T14:02:00');
        await page.goto('/?fake');
        await page.waitForFunction(() => globalThis.searoom);
        await page.addStyleTag({ content: HIDE_DEV_OVERLAYS_CSS });
        await setUpState(page);

        for (const [themeName, settings] of Object.entries(SETTINGS_BY_THEME)) {
          await updateSettings(page, settings);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${name}-${themeName}.png`,
            animations: 'disabled',
          });
        }
      });
    }
  }
}
