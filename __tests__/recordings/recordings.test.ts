import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { replayTraffic } from '../../dev/replay/replayLog';
import { decodeLines } from '../../testSupport/decodeLines';

const directory = process.env.RECORDINGS_DIR;
if (!directory) throw new Error('RECORDINGS_DIR must name the directory of the recordings');

const DECODED_TYPES = [1, 2, 3, 4, 5, 9, 12, 14, 18, 19, 21, 24, 27];
const ANNOTATION_KEYS = [
  'sentences',
  'line',
  'bits',
  'part',
  'vdo',
  'rotRaw',
  'outOfRange',
  'nonStandardLength',
];
const TOLERANCES = { lat: 1e-6, lon: 1e-6, rot: 0.01 };
const TURN_DIRECTIONS = { 127: 'starboard', [-127]: 'port' };

function listMismatches(row) {
  const [message = {}] = decodeLines(row.sentences);
  const expectedFields =
    'rotRaw' in row ? { ...row, turnDirection: TURN_DIRECTIONS[row.rotRaw] ?? null } : row;
  return Object.entries(expectedFields)
    .filter(
      ([key, expected]) => !ANNOTATION_KEYS.includes(key) && !isMatch(key, message[key], expected),
    )
    .map(([key, expected]) => ({ line: row.line, key, expected, actual: message[key] }));
}

function isMatch(key, actual, expected) {
  if (typeof actual !== 'number' || typeof expected !== 'number')
    return JSON.stringify(actual) === JSON.stringify(expected);
  return Math.abs(actual - expected) <= (TOLERANCES[key] ?? 0);
}

async function replayRecording(name, sourceType = 'device') {
  const alarms = [];
  const dangerousMmsis = new Set();
  let dangerousSinceMs = new Map();
  const result = await replayTraffic(
    path.join(directory, `${name}.nmea`),
    sourceType,
    (raisedAlarms, { nowMs, targets }) => {
      alarms.push(...raisedAlarms);
      const vessels = targets.filter(
        ({ kind, isDangerous }) => isDangerous && kind.startsWith('class'),
      );
      dangerousSinceMs = new Map(
        vessels.map(({ mmsi }) => [mmsi, dangerousSinceMs.get(mmsi) ?? nowMs]),
      );
      for (const [mmsi, sinceMs] of dangerousSinceMs)
        if (nowMs - sinceMs >= 3000) dangerousMmsis.add(mmsi);
    },
  );
  const listAlarmMmsis = (alarmKind) =>
    alarms.filter(({ kind }) => kind === alarmKind).map(({ mmsi }) => mmsi);
  return { ...result, alarms, dangerousMmsis, listAlarmMmsis };
}

it.each(readdirSync(directory).filter((name) => name.endsWith('.expected.jsonl')))(
  'decodes every field of %s',
  (fileName) => {
    const lines = readFileSync(path.join(directory, fileName), 'utf8').trim().split('\n');
    const rows = lines
      .map((line) => JSON.parse(line))
      .filter(({ type }) => DECODED_TYPES.includes(type));

    expect(rows.length).toBeGreaterThan(0);
    expect(rows.flatMap(listMismatches)).toEqual([]);
  },
);

describe('the Solent race', () => {
  let race;
  beforeAll(async () => {
    race = await replayRecording('onboard-solent');
  });

  it('raises at most 220 collision alarms', () => {
    expect(race.listAlarmMmsis('collision').length).toBeLessThanOrEqual(220);
  });

  it('raises a collision alarm for every vessel that stays dangerous for 3 s', () => {
    expect(race.dangerousMmsis.size).toBeGreaterThan(100);
    expect(new Set(race.listAlarmMmsis('collision'))).toEqual(race.dangerousMmsis);
  });

  it('raises one distress alarm', () => {
    expect(race.listAlarmMmsis('distress')).toEqual([970122894]);
  });

  it('merges the nine beacon messages into one', () => {
    expect(race.safetyMessages).toMatchObject([{ text: 'MOB ACTIVE', repeatCount: 9 }]);
  });
});

it('raises no alarm for the yacht moored in Harlingen', async () => {
  const { alarms } = await replayRecording('onboard-harlingen');

  expect(alarms).toEqual([]);
});

it('takes no own ship from the Australian shore feed', async () => {
  const { snapshot } = await replayRecording('feed-australia-shore', 'feed');

  expect(snapshot.ownShip).toMatchObject({ mmsi: null, position: null });
});
