import { expect } from '@playwright/test';

import { SCENARIO_TCP_PORTS } from '../../dev/ports';
import { fillFields, findControl, openTab, tapControl } from '../support/controls';
import { test } from '../support/journeyTest';
import { findPlot, findSymbolPoint } from '../support/radar';
import { doubleTapPoint, dragFingers, getCenterPoint } from '../support/touch';

test('a skipper goes from a fresh install to keeping watch', async ({ page }) => {
  await test.step('adds and tests the boat’s receiver', async () => {
    await page.goto('/?empty');
    await tapControl(page, 'I understand');
    await tapControl(page, 'Add source');
    await fillFields(page, { Name: 'Boat AIS', Host: `127.0.0.1:${SCENARIO_TCP_PORTS.coastal}` });
    await tapControl(page, 'Test');
    await expect(page.getByText('Found AIS, GPS and heading.')).toBeVisible();
    await tapControl(page, 'Save');
  });

  await test.step('sees traffic', async () => {
    await tapControl(page, 'Connect to Boat AIS');
    await expect(findPlot(page)).toHaveAccessibleName(/11 targets shown/);
    await expect(findPlot(page)).toContainText('SOLVEIG');
  });

  await test.step('selects a target with a tap', async () => {
    const { x, y } = await findSymbolPoint(page, 'aid-filled-symbols');
    await page.touchscreen.tap(x, y);
    await expect(page.getByTestId('target-strip')).toContainText('RESCUE 41');
  });

  await test.step('zooms in with a pinch', async () => {
    const { x, y } = await getCenterPoint(findPlot(page));
    await dragFingers(
      page,
      { start: { x: x - 45, y }, end: { x: x - 95, y } },
      { start: { x: x + 45, y }, end: { x: x + 95, y } },
    );
    await expect(findPlot(page)).toHaveAccessibleName(/range 3 nm/);
  });

  await test.step('opens a yacht with a double tap', async () => {
    await doubleTapPoint(page, await findSymbolPoint(page, 'vessel-outlined-symbols'));
    await expect(page.getByText(/^Sailing vessel · Class B/)).toBeVisible();
    await tapControl(page, 'Show on radar');
  });

  await test.step('deletes a safety message with a swipe', async () => {
    await openTab(page, 'Messages');
    const start = await getCenterPoint(findControl(page, /^Unread, HELGA/));
    await dragFingers(page, { start, end: { x: start.x - 120, y: start.y } });
    await page.getByText('Delete', { exact: true }).last().tap();
    await expect(page.getByText(/^TRAWL STREAMED/)).toBeHidden();
  });

  await test.step('is connected again after a restart', async () => {
    await page.reload();
    await expect(findControl(page, 'Connection: Receiving')).toBeVisible();
  });
});
