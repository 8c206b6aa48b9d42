import { COASTAL_SCENARIO, MAN_OVERBOARD_SCENARIO } from '../../dev/simulator/coastalScenarios';
import { createScenarioLines } from '../../dev/simulator/scenarioLines';
import {
  BEACON_MMSI,
  createFixLine,
  createStationLines,
  HEAD_ON_VESSEL,
} from '../../testSupport/lines';
import { openTab, tapControl } from '../support/controls';
import {
  connectSource,
  emitSocketState,
  playAcknowledgedScenario,
  playLines,
  playScenario,
  setScript,
  updateSettings,
  type StateSetups,
} from '../support/fakeDevice';

export const ALARM_STATES: StateSetups = {
  collision: (page) => playScenario(page, 120),
  async collisionImminent(page) {
    await playAcknowledgedScenario(page, 600);
    await playLines(page, 60, (elapsedS) => createScenarioLines(COASTAL_SCENARIO, 600 + elapsedS));
    await updateSettings(page, { rangeNm: 0.25 });
  },
  async distress(page) {
    await playScenario(page, 20, MAN_OVERBOARD_SCENARIO);
    await updateSettings(page, { rangeNm: 1 });
  },
  async distressWithoutPosition(page) {
    await playScenario(page, 2);
    await playLines(page, 1, () =>
      createStationLines({ type: 14, mmsi: BEACON_MMSI, text: 'MOB ACTIVE' }),
    );
  },
  async guardZone(page) {
    await playScenario(page, 2);
    await updateSettings(page, { isGuardZoneEnabled: true, guardZoneNm: 2.7 });
  },
  async targetLost(page) {
    await connectSource(page);
    await playLines(page, 5, () => [createFixLine(), ...createStationLines(HEAD_ON_VESSEL)]);
    await tapControl(page, 'Acknowledge');
    await playLines(page, 135, () => [createFixLine()]);
  },
  async connectionLost(page) {
    await playScenario(page, 2);
    await setScript(page, []);
    await emitSocketState(page, { type: 'closedByPeer' });
    await playLines(page, 35);
  },
  async positionExpired(page) {
    await playScenario(page, 1, { ...COASTAL_SCENARIO, stations: [] });
    await playLines(page, 205, () => createStationLines());
  },
  async onTargetsScreen(page) {
    await playScenario(page, 120);
    await openTab(page, 'Targets');
  },
  async silenced(page) {
    await playScenario(page, 120);
    await tapControl(page, 'Silence for 10 min');
  },
  async sheet(page) {
    await playScenario(page, 120);
    await tapControl(page, 'Acknowledge');
    await tapControl(page, /^Collision alarm/);
  },
  async inOpenSheet(page) {
    await playScenario(page, 2);
    await tapControl(page, /^Vectors/);
    await playLines(page, 118, (elapsedS) => createScenarioLines(COASTAL_SCENARIO, 2 + elapsedS));
  },
  async soundFailed(page) {
    await page.evaluate(() => {
      searoom.device.services.alarmOutput.setTone = () =>
        Promise.reject(new Error('No audio output'));
    });
    await playScenario(page, 120);
  },
  async soundOff(page) {
    await playScenario(page, 2);
    await updateSettings(page, { isSoundEnabled: false });
  },
  async test(page) {
    await playScenario(page, 2);
    await openTab(page, 'Settings');
    await tapControl(page, 'Test alarm');
  },
};
