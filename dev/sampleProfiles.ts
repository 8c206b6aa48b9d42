import type { ProfileFields } from '@/store/profilesStore';

import { LOOPBACK_HOST, RECORDING_TCP_PORT, SCENARIO_TCP_PORTS, SIMULATOR_UDP_PORT } from './ports';

function createTcpProfile(name: string, port: number): ProfileFields {
  return { name, protocol: 'tcp', host: LOOPBACK_HOST, port, sourceType: 'device' };
}

export const SAMPLE_PROFILES: readonly ProfileFields[] = [
  createTcpProfile('Coastal passage', SCENARIO_TCP_PORTS.coastal),
  createTcpProfile('Man overboard', SCENARIO_TCP_PORTS.manOverboard),
  createTcpProfile('Busy strait', SCENARIO_TCP_PORTS.strait),
  { ...createTcpProfile('Shore feed', SCENARIO_TCP_PORTS.shoreFeed), sourceType: 'feed' },
  createTcpProfile('Link that drops', SCENARIO_TCP_PORTS.droppingLink),
  {
    name: 'Coastal over UDP',
    protocol: 'udp',
    host: null,
    port: SIMULATOR_UDP_PORT,
    sourceType: 'device',
  },
  createTcpProfile('Recording (start it separately)', RECORDING_TCP_PORT),
];
