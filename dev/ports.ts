export const LOOPBACK_HOST = '127.0.0.1';

export const WEB_PORT = 8081;
export const RELAY_PORT = 8090;

export const SCENARIO_TCP_PORTS = {
  coastal: 10110,
  manOverboard: 10111,
  strait: 10112,
  shoreFeed: 10113,
  droppingLink: 10114,
};
export const RECORDING_TCP_PORT = 10119;
export const SIMULATOR_UDP_PORT = 10120;
