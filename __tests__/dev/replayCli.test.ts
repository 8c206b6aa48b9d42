import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from '../../testSupport/cleanup';
import {
  ACTIVE_BEACON,
  BEACON_MMSI,
  createFixLine,
  createStationLines,
} from '../../testSupport/lines';

function runReplay(...options) {
  const directory = mkdtempSync(path.join(tmpdir(), 'searoom-replay-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'log.nmea');
  writeFileSync(filePath, [createFixLine(), ...createStationLines(ACTIVE_BEACON)].join('\n'));
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/replay/cli.ts', filePath, ...options],
    { encoding: 'utf8' },
  );
}

it.each([
  [
    [],
    {
      ownShip: { lat: 60, source: 'gps' },
      targets: [{ mmsi: BEACON_MMSI, bearingDeg: 90 }],
      safetyMessages: [],
    },
  ],
  [['--source-type', 'feed'], { ownShip: { source: 'none' }, targets: [{ distanceNm: null }] }],
  [['--output', 'messages'], { type: 1, mmsi: BEACON_MMSI, navStatus: 14 }],
  [['--output', 'alarms'], { kind: 'distress', mmsi: BEACON_MMSI }],
])('prints JSON for the options %j', (options, expected) => {
  expect(JSON.parse(runReplay(...options).stdout)).toMatchObject(expected);
});

it('fails with the value of an invalid option', () => {
  expect(runReplay('--output', 'map')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('received map'),
  });
});
