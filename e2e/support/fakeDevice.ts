import type { Page } from '@playwright/test';

import type { SourceType } from '@/engine/traffic/types';
import type { LineSourceState } from '@/services/connection/types';
import type { Settings } from '@/store/settingsSchema';

import type { ScriptStep } from '../../dev/fakeLineSource';
import { COASTAL_SCENARIO } from '../../dev/simulator/coastalScenarios';
import type { Scenario } from '../../dev/simulator/scenario';
import { createScenarioLines } from '../../dev/simulator/scenarioLines';
import { tapControl } from './controls';

/** Each function brings a fresh app on the fake device into the named state. */
export type StateSetups = Record<string, (page: Page) => Promise<unknown>>;

export async function acceptDisclaimer(page: Page): Promise<void> {
  await tapControl(page, 'I understand');
}

export async function updateSettings(page: Page, changes: Partial<Settings>): Promise<void> {
  await page.evaluate(
    (values) => searoom.runtime.stores.settings.getState().updateSettings(values),
    changes,
  );
}

export async function setScript(page: Page, script: readonly ScriptStep[]): Promise<void> {
  await page.evaluate((steps) => (searoom.device.state.script = steps), script);
}

export async function emitSocketState(page: Page, state: LineSourceState): Promise<void> {
  await page.evaluate((socketState) => searoom.device.emitSocketState(socketState), state);
}

export async function selectTarget(page: Page, mmsi: number): Promise<void> {
  await page.evaluate(
    (selectedMmsi) => searoom.runtime.stores.radarUi.setState({ selectedMmsi }),
    mmsi,
  );
}

export async function addSources(page: Page): Promise<void> {
  await acceptDisclaimer(page);
  await page.evaluate(() => {
    const { addProfile } = searoom.runtime.stores.profiles.getState();
    addProfile({
      name: 'Boat AIS',
      protocol: 'tcp',
      host: '127.0.0.1',
      port: 10110,
      sourceType: 'device',
    });
    addProfile({
      name: 'Multiplexer under the chart table, aft',
      protocol: 'udp',
      host: null,
      port: 2000,
      sourceType: 'device',
    });
    addProfile({
      name: 'Coast feed',
      protocol: 'tcp',
      host: 'localhost',
      port: 5631,
      sourceType: 'feed',
    });
  });
}

export async function connectSource(page: Page, sourceType: SourceType = 'device'): Promise<void> {
  await addSources(page);
  await tapControl(page, sourceType === 'device' ? 'Connect to Boat AIS' : 'Connect to Coast feed');
}

/** Advances the app's clock by `durationS`, and emits the lines of each second. */
export async function playLines(
  page: Page,
  durationS: number,
  createLines: (elapsedS: number) => string[] = () => [],
): Promise<void> {
  await page.evaluate(
    (linesBySecond) => {
      for (const lines of linesBySecond) {
        searoom.device.emitLines(lines);
        searoom.device.state.clockOffsetMs += 1000;
        // A location event refreshes the runtime without waiting for its timer.
        searoom.device.emitFix(null);
      }
    },
    Array.from({ length: durationS }, (_, elapsedS) => createLines(elapsedS)),
  );
}

export async function playScenario(
  page: Page,
  durationS: number,
  scenario: Scenario = COASTAL_SCENARIO,
): Promise<void> {
  await connectSource(page, scenario.ownShip === null ? 'feed' : 'device');
  await playLines(page, durationS, (elapsedS) => createScenarioLines(scenario, elapsedS));
}

/** Plays `scenario`, then clears its alarms without starting a silence. */
export async function playAcknowledgedScenario(
  page: Page,
  durationS: number,
  scenario?: Scenario,
): Promise<void> {
  await playScenario(page, durationS, scenario);
  await page.evaluate(() => searoom.runtime.traffic.acknowledgeAlarms(0));
}
