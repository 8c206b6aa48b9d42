export const connections = {
  title: 'Connections',
  emptyTitle: 'Add your AIS source',
  emptyHint: 'Join your receiver’s WiFi and enter its address, or use a public internet feed.',
  listHint: 'Tap a source to connect. One is active at a time.',
  add: 'Add source',
  active: 'Active',
  disconnect: 'Disconnect',
  protocols: { tcp: 'TCP', udp: 'UDP' },
  formatPort: (port: number) => `port ${port}`,
  formatConnectLabel: (name: string) => `Connect to ${name}`,
  formatEditLabel: (name: string) => `Edit ${name}`,
  formatDeleteLabel: (name: string) => `Delete ${name}`,
  formatDeleteTitle: (name: string) => `Delete “${name}”?`,
  deleteHint: 'You can add it again at any time.',
  deleteActiveHint: 'This is the active source. Searoom will disconnect, and alarms will stop.',
  confirmDelete: 'Delete source',
  noWifiTitle: 'No WiFi',
  noWifiHint: 'Join your receiver’s WiFi network. Internet feeds also work on mobile data.',
  localNetworkTitle: 'Is local network access allowed?',
  localNetworkHint:
    'Searoom needs it to reach your receiver. If you refused it, switch on Local Network for Searoom in the device settings.',
};

export const connectionStatus = {
  names: {
    idle: 'Not connected',
    connecting: 'Connecting',
    connected: 'Connected',
    receiving: 'Receiving',
    stale: 'Stale',
    error: 'Error',
  },
  noSource: 'No source',
  noSourceTitle: 'No source connected',
  noSourceHint: 'Connect to your receiver or an internet feed to see traffic.',
  chooseSource: 'Choose a source',
  connectingTitle: 'Connecting…',
  connectingHint: 'This can take a few seconds.',
  waitingTitle: 'Waiting for data',
  waitingHint: 'The connection is open, but nothing has arrived yet.',
  lostTitle: 'Connection lost',
  failedTitle: 'Cannot connect',
  lostHint: 'There may be traffic that Searoom cannot see.',
  formatRetryCountdown: (seconds: number) => `Trying again in ${seconds} s`,
  retrying: 'Trying again…',
  retryNow: 'Retry now',
  formatNoData: (duration: string) => `No data for ${duration}`,
  noDataHint:
    'Check that the source is sending. A receiver without GPS is silent while no vessel is in range.',
  errors: {
    refused: {
      title: 'The device refused the connection',
      advice: 'Check the port. Many receivers serve only one app at a time, so close any other.',
    },
    unreachable: {
      title: 'The address cannot be reached',
      advice:
        'Join the receiver’s WiFi, check the address, and allow local network access for Searoom.',
    },
    hostNotFound: {
      title: 'No such host',
      advice: 'Check the spelling, and that you have internet access.',
    },
    timeout: {
      title: 'No answer',
      advice:
        'Check that the receiver is switched on, that you are on its WiFi, and that the address is right.',
    },
    portInUse: {
      title: 'The port is in use',
      advice: 'Close the other app that listens on this port, or use TCP.',
    },
    closed: {
      title: 'The source closed the connection',
      advice: 'It may be restarting, or busy with another app or plotter.',
    },
    unknown: {
      title: 'The connection failed',
      advice: 'Check the WiFi, the address and the port.',
    },
  },
};
