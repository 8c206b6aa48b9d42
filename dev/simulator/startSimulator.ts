import {
  LOOPBACK_HOST,
  RECORDING_TCP_PORT,
  SCENARIO_TCP_PORTS,
  SIMULATOR_UDP_PORT,
} from '../ports';
import { readLog } from '../replay/readLog';
import { COASTAL_SCENARIO, MAN_OVERBOARD_SCENARIO } from './coastalScenarios';
import type { Scenario } from './scenario';
import { createScenarioLines } from './scenarioLines';
import { startDroppingTcpServer, startTcpServer, startUdpSender, type LineStream } from './servers';
import { createShoreFeedScenario, createStraitScenario } from './straitScenarios';

function createStream(scenario: Scenario): LineStream {
  return (elapsedS) => createScenarioLines(scenario, elapsedS);
}

export async function startScenarios(
  host = LOOPBACK_HOST,
  udpDestinationHost = LOOPBACK_HOST,
): Promise<void> {
  const ports = SCENARIO_TCP_PORTS;
  await Promise.all([
    startTcpServer(host, ports.coastal, createStream(COASTAL_SCENARIO)),
    startTcpServer(host, ports.manOverboard, createStream(MAN_OVERBOARD_SCENARIO)),
    startTcpServer(host, ports.strait, createStream(createStraitScenario(1000))),
    startTcpServer(host, ports.shoreFeed, createStream(createShoreFeedScenario(60))),
    startDroppingTcpServer(host, ports.droppingLink, createStream(COASTAL_SCENARIO)),
    startUdpSender(host, udpDestinationHost, SIMULATOR_UDP_PORT, createStream(COASTAL_SCENARIO)),
  ]);
  for (const [name, port] of Object.entries(ports))
    console.log(`Simulator: ${name} on TCP ${host}:${port}`);
  console.log(`Simulator: coastal to UDP ${udpDestinationHost}:${SIMULATOR_UDP_PORT}`);
}

/** Plays the log at its recorded pace, and repeats it. */
export async function startRecordingPlayback(
  filePath: string,
  host = LOOPBACK_HOST,
): Promise<void> {
  const linesBySecond: string[][] = [];
  await readLog(filePath, ({ line, nowMs }) =>
    (linesBySecond[Math.floor(nowMs / 1000)] ??= []).push(line),
  );
  await startTcpServer(
    host,
    RECORDING_TCP_PORT,
    (elapsedS) => linesBySecond[elapsedS % linesBySecond.length] ?? [],
  );
  console.log(
    `Simulator: ${filePath} (${linesBySecond.length} s) on TCP ${host}:${RECORDING_TCP_PORT}`,
  );
}
