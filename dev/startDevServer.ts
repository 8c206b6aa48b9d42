import { spawn } from 'node:child_process';

import { RELAY_PORT, WEB_PORT } from './ports';
import { startRelayServer } from './relay/relayServer';
import { runCommand } from './runCommand';
import { startScenarios } from './simulator/startSimulator';

runCommand(async () => {
  await startScenarios();
  await startRelayServer(RELAY_PORT, WEB_PORT);

  const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', String(WEB_PORT)];
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
  console.log(`Searoom: open http://localhost:${WEB_PORT}`);
});
