import type { Page } from '@playwright/test';

import type { Settings } from '@/store/settingsSchema';

import { createShoreFeedScenario, createStraitScenario } from '../../dev/simulator/straitScenarios';
import {
  BEACON_MMSI,
  createConvergingFleetLines,
  createFixLine,
  createStationLines,
  OWN_POSITION,
  VESSEL_MMSI,
} from '../../testSupport/lines';
import { tapControl } from '../support/controls';
import {
  acceptDisclaimer,
  connectSource,
  emitSocketState,
  playAcknowledgedScenario,
  playLines,
  playScenario,
  selectTarget,
  setScript,
  updateSettings,
  type StateSetups,
} from '../support/fakeDevice';

async function showLines(
  page: Page,
  lines: string[],
  settings: Partial<Settings> = {},
): Promise<void> {
  await connectSource(page);
  await updateSettings(page, settings);
  await playLines(page, 1, () => lines);
}

async function showDanger(
  page: Page,
  settings: Partial<Settings> = {},
  elapsedS = 270,
): Promise<void> {
  await playAcknowledgedScenario(page, elapsedS);
  await updateSettings(page, { rangeNm: 3, ...settings });
  await selectTarget(page, VESSEL_MMSI);
}

export const RADAR_STATES: StateSetups = {
  async noSource(page) {
    await acceptDisclaimer(page);
    await tapControl(page, 'Back');
  },
  async connecting(page) {
    await setScript(page, []);
    await connectSource(page);
  },
  async cannotConnect(page) {
    await setScript(page, []);
    await connectSource(page);
    await playLines(page, 11);
  },
  noTargets: (page) => showLines(page, [createFixLine({ sog: 5, cog: 120 })]),
  traffic: (page) => playScenario(page, 30),
  async crowd(page) {
    await playAcknowledgedScenario(page, 5, createStraitScenario(1000));
    await updateSettings(page, { rangeNm: 12 });
  },
  async dangerousCrowd(page) {
    await connectSource(page);
    await updateSettings(page, { rangeNm: 2 });
    await playLines(page, 2, () => createConvergingFleetLines());
  },
  async selected(page) {
    await playScenario(page, 58);
    await selectTarget(page, 261000008);
  },
  danger: (page) => showDanger(page),
  headingUpRelativeMetric: (page) =>
    showDanger(page, {
      orientation: 'heading',
      vectorMode: 'relative',
      vectorMin: 12,
      units: 'metric',
      hideSlow: true,
      rangeNm: 6,
    }),
  async hullToScale(page) {
    const staticLines = createStationLines({
      type: 5,
      name: 'PACIFIC DAWN',
      dimA: 240,
      dimB: 60,
      dimC: 24,
      dimD: 24,
    });
    const positionLines = createStationLines({
      bearingDeg: 300,
      distanceNm: 0.27,
      cog: 340,
      heading: 335,
    });
    await showLines(page, [createFixLine({ sog: 3, cog: 70 }), ...staticLines, ...positionLines], {
      rangeNm: 0.5,
    });
  },
  async trial(page) {
    await showDanger(page);
    await tapControl(page, 'Trial manoeuvre', 'switch');
    await page.evaluate(() => searoom.runtime.trial.updateTrial({ courseDeg: 90 }));
  },
  async noClearCourse(page) {
    await showLines(
      page,
      [createFixLine({ sog: 3 }), ...createStationLines({ distanceNm: 1.5, cog: 180, sog: 30 })],
      { rangeNm: 2 },
    );
  },
  async vectorSheet(page) {
    await playScenario(page, 2);
    await tapControl(page, /^Vectors/);
  },
  staleTargets: (page) => playAcknowledgedScenario(page, 420),
  ownPositionUnknown: (page) => showLines(page, createStationLines()),
  async ownPositionSheet(page) {
    await showLines(page, createStationLines());
    await tapControl(page, 'Use phone GPS');
  },
  manualPosition: (page) => showLines(page, createStationLines(), { manualPosition: OWN_POSITION }),
  noHeading: (page) =>
    showLines(page, [createFixLine({ sog: 5, cog: 120 }), ...createStationLines()], {
      orientation: 'heading',
    }),
  testBeacon: (page) =>
    showLines(page, [createFixLine(), ...createStationLines({ mmsi: BEACON_MMSI, sog: 0 })]),
  async staleData(page) {
    await showLines(page, createStationLines(), { manualPosition: OWN_POSITION });
    await playLines(page, 45);
  },
  async connectionLost(page) {
    await playScenario(page, 30);
    await emitSocketState(page, { type: 'closedByPeer' });
  },
  async noWifi(page) {
    await playScenario(page, 30);
    await page.evaluate(() => searoom.device.emitWifi(false));
  },
  feedWithoutCenter: (page) => playScenario(page, 2, createShoreFeedScenario(60)),
  async feed(page) {
    await playScenario(page, 2, createShoreFeedScenario(60));
    await tapControl(page, 'Centre on traffic');
  },
};
