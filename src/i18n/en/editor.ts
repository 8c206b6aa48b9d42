import { formatCount, formatList } from './grammar';

export const editor = {
  newTitle: 'New source',
  editTitle: 'Edit source',
  presetTitle: 'Start from a device',
  presetHint: 'Fills in its usual address',
  presetSheetHint: 'These are common defaults. If one does not work, look in your device’s manual.',
  name: 'Name',
  namePlaceholder: 'For example, Boat AIS',
  sourceType: 'Source type',
  sourceTypes: { device: 'Onboard device', feed: 'Internet feed' },
  protocol: 'Protocol',
  host: 'Host',
  hostPlaceholder: 'IP address or hostname',
  port: 'Port',
  portPlaceholder: 'Often 10110',
  udpHint: 'Searoom listens on this port, so UDP needs no address.',
  discardTitle: 'Discard changes?',
  discardHint: 'What you entered has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  errors: {
    name: 'Name must be 1–40 characters',
    port: 'Port must be 1–65535',
    hostMissing: 'Enter an IP address or hostname',
    ipAddress: 'An IP address is four numbers from 0 to 255, separated by dots',
    hostname: 'A host has only letters, digits, dots and hyphens',
  },
};

export const sourceTest = {
  start: 'Test',
  stop: 'Stop test',
  listening: 'Listening…',
  formatProgress: (count: number) => `${formatCount(count, 'valid sentence')} so far`,
  formatSuccess: (count: number) => `${formatCount(count, 'valid sentence')} in 5 s`,
  contents: { hasAis: 'AIS', hasGps: 'GPS', hasHeading: 'heading' },
  formatFound: (names: string[]) => `Found ${formatList(names, 'and')}.`,
  formatMissing: (names: string[]) => `No ${formatList(names, 'or')}.`,
  noAisAdvice: 'There may be no vessel in range, or AIS may be on another port.',
  silentTitle: '0 valid sentences in 5 s',
  silentAdvice: {
    tcp: 'The device answered but sent nothing. A receiver without GPS is quiet when no vessel is in range. Otherwise check the port.',
    udp: 'Nothing arrived on this port. Check that you are on the receiver’s WiFi and that it sends UDP to this port, or try TCP.',
  },
  unreadableTitle: 'The data is not NMEA 0183',
  unreadableAdvice:
    'Set the device’s output to NMEA 0183. A serial adapter needs 38400 baud for AIS.',
};
