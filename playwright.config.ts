import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';
import { WEB_PORT } from './dev/ports';

const baseURL = `http://localhost:${WEB_PORT}`;

export default defineConfig({
  outputDir: '.output/playwright',
  fullyParallel: true,
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    timeout: 120_000,
    reuseExistingServer: !process.env.CI,
    env: { BROWSER: 'none' },
  },
});
