import type { SourceEndpoint } from '@/services/connection/types';

export interface DevicePreset extends Omit<SourceEndpoint, 'sourceType'> {
  name: string;
}

/** Factory defaults from third-party lists. A Signal K server has no fixed address. */
export const DEVICE_PRESETS: readonly DevicePreset[] = [
  { name: 'Vesper XB-8000', protocol: 'tcp', host: '192.168.15.1', port: 39150 },
  { name: 'Digital Yacht', protocol: 'tcp', host: '192.168.1.1', port: 2000 },
  { name: 'em-trak', protocol: 'tcp', host: '192.168.2.1', port: 5000 },
  { name: 'Quark-elec', protocol: 'tcp', host: '192.168.1.100', port: 2000 },
  { name: 'Yacht Devices', protocol: 'tcp', host: '192.168.4.1', port: 1456 },
  { name: 'ShipModul', protocol: 'udp', host: null, port: 10110 },
  { name: 'Signal K', protocol: 'tcp', host: null, port: 10110 },
];
