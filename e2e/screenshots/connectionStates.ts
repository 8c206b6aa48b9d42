import type { Page } from '@playwright/test';

import { OPEN_SCRIPT, type ScriptStep } from '../../dev/fakeLineSource';
import { createFixLine, createStationLines } from '../../testSupport/lines';
import { fillFields, findControl, tapControl } from '../support/controls';
import { dragFingers, getCenterPoint } from '../support/touch';
import {
  acceptDisclaimer,
  addSources,
  connectSource,
  playLines,
  playScenario,
  setScript,
  type StateSetups,
} from '../support/fakeDevice';

function createErrorScript(message: string): ScriptStep[] {
  return [{ delayMs: 0, state: { type: 'error', message } }];
}

async function showConnectionsAfterScript(
  page: Page,
  script: readonly ScriptStep[],
): Promise<void> {
  await setScript(page, script);
  await connectSource(page);
  await tapControl(page, /^Connection:/);
}

export const CONNECTION_STATES: StateSetups = {
  empty: acceptDisclaimer,
  idle: addSources,
  connecting: (page) => showConnectionsAfterScript(page, []),
  connected: (page) => showConnectionsAfterScript(page, OPEN_SCRIPT),
  async receiving(page) {
    await playScenario(page, 2);
    await tapControl(page, /^Connection:/);
  },
  async stale(page) {
    await showConnectionsAfterScript(page, OPEN_SCRIPT);
    await playLines(page, 35);
  },
  error: (page) => showConnectionsAfterScript(page, createErrorScript('Connection refused')),
  permissionRefused: (page) =>
    showConnectionsAfterScript(page, createErrorScript('No route to host')),
  async noWifi(page) {
    await addSources(page);
    await page.evaluate(() => searoom.device.emitWifi(false));
  },
  async swiped(page) {
    await addSources(page);
    const start = await getCenterPoint(findControl(page, 'Connect to Boat AIS'));
    // The page's clock is fixed, so the row stays where the finger leaves it.
    await dragFingers(page, { start, end: { x: start.x - 117, y: start.y } });
  },
  async deleteConfirmation(page) {
    await addSources(page);
    await tapControl(page, 'Delete Boat AIS');
  },
};

async function openNewSource(page: Page, textsByLabel: Record<string, string> = {}): Promise<void> {
  await acceptDisclaimer(page);
  await tapControl(page, 'Add source');
  await fillFields(page, textsByLabel);
}

async function runTest(
  page: Page,
  durationS: number,
  lines: string[],
  expectedText: RegExp,
): Promise<void> {
  await openNewSource(page, { Name: 'Boat AIS', Host: '127.0.0.1:10110' });
  await tapControl(page, 'Test');
  await playLines(page, durationS, () => lines);
  await page.getByText(expectedText).evaluate((element) => element.scrollIntoView());
}

export const EDITOR_STATES: StateSetups = {
  new: (page) => openNewSource(page),
  async editTcp(page) {
    await addSources(page);
    await tapControl(page, 'Edit Coast feed');
  },
  async editUdp(page) {
    await addSources(page);
    await tapControl(page, /^Edit Multiplexer/);
  },
  async devicePresets(page) {
    await openNewSource(page);
    await tapControl(page, 'Start from a device');
  },
  async fieldErrors(page) {
    await openNewSource(page, { Host: '127.0.0', Port: '70000' });
    await tapControl(page, 'Save');
  },
  testing: (page) => runTest(page, 3, createStationLines(), /3 valid sentences so far/),
  sentencesFound: (page) => runTest(page, 5, [createFixLine(), ...createStationLines()], /in 5 s/),
  silent: (page) => runTest(page, 5, [], /in 5 s/),
  unreadableData: (page) => runTest(page, 5, ['HTTP/1.1 400 Bad Request'], /not NMEA/),
  async failed(page) {
    await setScript(page, createErrorScript('No route to host'));
    await runTest(page, 1, [], /cannot be reached/);
  },
  async discardChanges(page) {
    await openNewSource(page, { Name: 'Boat AIS' });
    await tapControl(page, 'Cancel');
  },
};
