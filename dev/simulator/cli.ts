import { parseArgs } from 'node:util';

import { runCommand } from '../runCommand';
import { startRecordingPlayback, startScenarios } from './startSimulator';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      host: { type: 'string' },
      'udp-destination': { type: 'string' },
      recording: { type: 'string' },
    },
  });
  if (values.recording === undefined) await startScenarios(values.host, values['udp-destination']);
  else await startRecordingPlayback(values.recording, values.host);
});
