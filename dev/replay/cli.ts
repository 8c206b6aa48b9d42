import { parseArgs } from 'node:util';

import { sortTargets } from '@/engine/traffic/targetOrder';
import type { SourceType } from '@/engine/traffic/types';

import { runCommand } from '../runCommand';
import { flattenMessage, flattenOwnShip, flattenTarget } from './flatten';
import { replayMessages, replayTraffic } from './replayLog';

const USAGE =
  'Usage: npm run replay -- FILE [--output snapshot|messages|alarms] [--source-type device|feed]';

function printJson(value: unknown): void {
  console.log(JSON.stringify(value));
}

async function printSnapshot(filePath: string, sourceType: SourceType): Promise<void> {
  const { snapshot, safetyMessages } = await replayTraffic(filePath, sourceType);
  printJson({
    ownShip: flattenOwnShip(snapshot.ownShip),
    targets: sortTargets(snapshot, 'distance').map(flattenTarget),
    safetyMessages,
    dangerSectors: snapshot.dangerSectors,
  });
}

async function printAlarms(filePath: string, sourceType: SourceType): Promise<void> {
  await replayTraffic(filePath, sourceType, (raisedAlarms) => {
    for (const { kind, mmsi } of raisedAlarms) printJson({ kind, mmsi });
  });
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string', default: 'snapshot' },
      'source-type': { type: 'string', default: 'device' },
    },
  });
  const [filePath, ...extraArguments] = positionals;
  const { output, 'source-type': sourceType } = values;
  if (filePath === undefined || extraArguments.length > 0) throw new Error(USAGE);
  if (sourceType !== 'device' && sourceType !== 'feed') {
    throw new Error(`--source-type must be device or feed, received ${sourceType}`);
  }

  if (output === 'snapshot') return printSnapshot(filePath, sourceType);
  if (output === 'alarms') return printAlarms(filePath, sourceType);
  if (output === 'messages')
    return replayMessages(filePath, (message) => printJson(flattenMessage(message)));
  throw new Error(`--output must be snapshot, messages or alarms, received ${output}`);
});
