import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { createLogoSvg } from '@/theme/logoSvg';
import { PALETTES } from '@/theme/palettes';

import { findChromium } from '../findChromium';
import { runCommand } from '../runCommand';
import { createWavFile, NOTES_BY_TONE } from './tones';

const { brand, primaryText, alarm, radarBackground } = PALETTES.dark;
const BRAND_COLORS = { ring: brand, ownShip: primaryText, dangerSector: alarm };
const MASK_COLORS = { ring: 'white', ownShip: 'white', dangerSector: 'white' };

/** Android crops an adaptive icon and a splash image to a circle of about two thirds. */
const IMAGES = [
  { name: 'icon', sizePx: 1024, scale: 0.74, colors: BRAND_COLORS, background: radarBackground },
  { name: 'adaptive-icon', sizePx: 1024, scale: 0.5, colors: BRAND_COLORS },
  { name: 'monochrome-icon', sizePx: 1024, scale: 0.5, colors: MASK_COLORS },
  { name: 'splash-icon', sizePx: 1024, scale: 0.96, colors: BRAND_COLORS },
  { name: 'notification-icon', sizePx: 96, scale: 0.92, colors: MASK_COLORS },
];

runCommand(async () => {
  for (const [tone, notes] of Object.entries(NOTES_BY_TONE)) {
    writeFileSync(`assets/sounds/${tone}.wav`, createWavFile(notes));
  }

  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, sizePx, scale, colors, background = 'transparent' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<body style="margin:0;display:grid;background:${background}">${createLogoSvg(colors, scale)}</body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
