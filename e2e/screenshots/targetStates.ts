import type { Page } from '@playwright/test';

import { MAN_OVERBOARD_SCENARIO } from '../../dev/simulator/coastalScenarios';
import type { Scenario } from '../../dev/simulator/scenario';
import { createShoreFeedScenario, createStraitScenario } from '../../dev/simulator/straitScenarios';
import { BEACON_MMSI, createFixLine, createStationLines } from '../../testSupport/lines';
import { fillFields, openTab, tapControl } from '../support/controls';
import {
  connectSource,
  emitSocketState,
  playAcknowledgedScenario,
  playLines,
  type StateSetups,
} from '../support/fakeDevice';

async function showList(page: Page, durationS = 420, scenario?: Scenario): Promise<void> {
  await playAcknowledgedScenario(page, durationS, scenario);
  await openTab(page, 'Targets');
}

async function showSortedList(page: Page, sortTitle: string): Promise<void> {
  await showList(page);
  await tapControl(page, sortTitle, 'radio');
}

async function showListOfLines(page: Page, lines: string[]): Promise<void> {
  await connectSource(page);
  await playLines(page, 1, () => [createFixLine(), ...lines]);
  await openTab(page, 'Targets');
}

export const TARGET_LIST_STATES: StateSetups = {
  empty: (page) => showListOfLines(page, []),
  byDistance: (page) => showSortedList(page, 'Distance'),
  byCpa: (page) => showSortedList(page, 'CPA'),
  byName: (page) => showSortedList(page, 'Name'),
  async noSearchResult(page) {
    await showList(page, 2);
    await fillFields(page, { 'Name or MMSI': 'Aurora' });
  },
  async connectionLost(page) {
    await showList(page, 2);
    await emitSocketState(page, { type: 'closedByPeer' });
  },
  async noData(page) {
    await connectSource(page);
    await playLines(page, 1, () => createStationLines());
    await playLines(page, 45);
    await openTab(page, 'Targets');
  },
  noOwnPosition: (page) => showList(page, 2, createShoreFeedScenario(60)),
  limitReached: (page) => showList(page, 5, createStraitScenario(1100)),
};

async function showDetail(
  page: Page,
  query: string,
  durationS = 10,
  scenario?: Scenario,
): Promise<void> {
  await showList(page, durationS, scenario);
  await fillFields(page, { 'Name or MMSI': query });
  await tapControl(page, /, CPA /);
}

async function showUnnamedDetail(page: Page): Promise<void> {
  await showListOfLines(page, createStationLines());
  await tapControl(page, /, CPA /);
}

export const DETAIL_STATES: StateSetups = {
  classA: (page) => showDetail(page, 'baltic'),
  classB: (page) => showDetail(page, 'solveig'),
  aircraft: (page) => showDetail(page, 'rescue'),
  aid: (page) => showDetail(page, 'middle'),
  baseStation: (page) => showDetail(page, '002440001'),
  beacon: (page) => showDetail(page, '972', 20, MAN_OVERBOARD_SCENARIO),
  async dismissBeacon(page) {
    await showDetail(page, '972', 20, MAN_OVERBOARD_SCENARIO);
    await tapControl(page, 'Dismiss beacon');
  },
  async beaconWithoutPosition(page) {
    await connectSource(page);
    await playLines(page, 1, () => [
      createFixLine(),
      ...createStationLines({ type: 14, mmsi: BEACON_MMSI, text: 'MOB ACTIVE' }),
    ]);
    await tapControl(page, 'Acknowledge');
    await tapControl(page, 'Distress beacon, no position yet');
  },
  positionOnly: showUnnamedDetail,
  dangerous: (page) => showDetail(page, 'nordic', 270),
  async dimensions(page) {
    await showDetail(page, 'nordic');
    await page.getByText('Dimensions').evaluate((element) => element.scrollIntoView());
  },
  stale: (page) => showDetail(page, 'marta', 480),
  async connectionLost(page) {
    await showDetail(page, 'nordic');
    await emitSocketState(page, { type: 'closedByPeer' });
  },
  async removed(page) {
    await showUnnamedDetail(page);
    await playLines(page, 1100, () => [createFixLine()]);
  },
};
