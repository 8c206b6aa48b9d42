import { expect } from '@playwright/test';

import { SCENARIO_TCP_PORTS } from '../../dev/ports';
import { fillFields, findControl, openTab, tapControl } from '../support/controls';
import { test } from '../support/journeyTest';
import { findPlot } from '../support/radar';

test('a shore watcher goes from a fresh install to following one ship', async ({ page }) => {
  await test.step('adds a feed', async () => {
    await page.goto('/?empty');
    await tapControl(page, 'I understand');
    await tapControl(page, 'Add source');
    await tapControl(page, 'Internet feed', 'radio');
    await fillFields(page, {
      Name: 'Strait',
      Host: 'localhost',
      Port: String(SCENARIO_TCP_PORTS.shoreFeed),
    });
    await tapControl(page, 'Save');
    await tapControl(page, 'Connect to Strait');
  });

  await test.step('centres the radar on the traffic', async () => {
    await expect(page.getByText(/^60 targets received/)).toBeVisible();
    await tapControl(page, 'Centre on traffic');
    await expect(findPlot(page)).toHaveAccessibleName(/\d\d targets shown/);
    await expect(findControl(page, 'Own position unknown')).toBeVisible();
  });

  await test.step('finds a ship by name and shows it, without a CPA', async () => {
    await openTab(page, 'Targets');
    await fillFields(page, { 'Name or MMSI': 'blue dawn' });
    await tapControl(page, /^BLUE DAWN/);
    await tapControl(page, 'Show on radar');
    await expect(page.getByTestId('target-strip')).toHaveAccessibleName(/^BLUE DAWN.*CPA —/);
  });
});
