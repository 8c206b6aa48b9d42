import { expect } from '@playwright/test';

import { createFixLine, createStationLines } from '../../testSupport/lines';
import { connectSource, playLines } from '../support/fakeDevice';
import { tapControl } from '../support/controls';
import { test } from '../support/journeyTest';
import { findPlot } from '../support/radar';
import { dragFingers, getCenterPoint } from '../support/touch';

test.beforeEach('drag the trial handle out of the danger sector', async ({ page }) => {
  await page.goto('/?fake');
  await connectSource(page);
  await playLines(page, 5, () => [
    createFixLine({ sog: 6 }),
    ...createStationLines({ distanceNm: 2, cog: 180, sog: 8 }),
  ]);
  await tapControl(page, 'Trial manoeuvre', 'switch');
  await expect(page.getByText('Inside your CPA distance')).toBeVisible();
  const center = await getCenterPoint(findPlot(page));
  const start = await getCenterPoint(page.getByTestId('trial-handle'));

  await dragFingers(page, { start, end: { x: center.x + 150, y: center.y } });
});

test('the trial CPA rises above the limit', async ({ page }) => {
  await expect(page.getByText(/CPA 1\.\d\d nm, now 0\.00/)).toBeVisible();
});

test('the real alarm stays', async ({ page }) => {
  await expect(page.getByRole('alert')).toContainText('Collision risk');
});
