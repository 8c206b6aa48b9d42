import { expect } from '@playwright/test';

import { findControl, tapControl } from '../support/controls';
import { test } from '../support/journeyTest';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tapControl(page, 'I understand');
});

test('the UDP sample source delivers', async ({ page }) => {
  await tapControl(page, 'Connect to Coastal over UDP');

  await expect(findControl(page, 'Connection: Receiving')).toBeVisible();
});

test('the man overboard sample source raises a distress alarm', async ({ page }) => {
  await tapControl(page, 'Connect to Man overboard');

  await expect(page.getByRole('alert')).toContainText(/Man overboard.*0\.4\d nm at 22\d°/);
});
