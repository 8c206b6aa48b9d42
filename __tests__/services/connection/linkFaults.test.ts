import { NativeModules } from 'react-native';

import { createFixLine, createStationLines } from '../../../testSupport/lines';
import {
  bindUdpSocket,
  findFreeUdpPort,
  joinLines,
  startTestServer,
} from '../../../testSupport/loopbackServers';
import { nativeSockets } from '../../../testSupport/nativeSocketModules';
import { setAndroidPlatform } from '../../../testSupport/platform';
import { startRuntime } from '../../../testSupport/runtime';
import { createSocketDevice, waitUntil } from '../../../testSupport/socketDevice';
import { listMmsis } from '../../../testSupport/traffic';

const sendFix = (socket) => socket.write(joinLines([createFixLine()]));

async function connectProfile(profile) {
  const app = await startRuntime({ device: createSocketDevice(), profile });
  return {
    ...app,
    expectState: (expected) =>
      waitUntil(() => expect(app.stores.connection.getState()).toMatchObject(expected)),
    skipSeconds(durationS) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        app.device.state.clockOffsetMs += 1000;
        app.runtime.source.checkTimeouts();
      }
    },
  };
}

it('reports a refused connection', async () => {
  const { port, stopServer } = await startTestServer(sendFix);
  stopServer();

  const { expectState } = await connectProfile({ port });

  await expectState({ status: 'error', errorCause: 'refused' });
});

it.each([
  ['a reset', (socket) => socket.resetAndDestroy()],
  ['a half-open socket', (socket) => socket.pause()],
])('recovers from %s on a single socket', async (_description, breakLink) => {
  const { port, sockets } = await startTestServer(sendFix);
  const { expectState, skipSeconds } = await connectProfile({ port });
  await expectState({ status: 'receiving' });

  breakLink(sockets[0]);
  skipSeconds(30);
  await expectState({ isDown: true });
  skipSeconds(30);

  await expectState({ status: 'receiving' });
  expect(nativeSockets.maxOpenCount).toBe(1);
});

it('reports a device that accepts and closes as an error', async () => {
  const { port } = await startTestServer((socket) => socket.end());
  const { expectState, skipSeconds } = await connectProfile({ port });
  await expectState({ retryCount: 1 });

  skipSeconds(5);

  await expectState({ status: 'error', errorCause: 'closed', isDown: true });
});

it('binds a UDP port once it is no longer in use', async () => {
  const otherSocket = await bindUdpSocket();
  const { expectState, skipSeconds } = await connectProfile({
    protocol: 'udp',
    host: null,
    port: otherSocket.address().port,
  });
  await expectState({ errorCause: 'portInUse' });

  otherSocket.close();
  skipSeconds(5);

  await expectState({ status: 'connected' });
});

describe('100 rapid source switches', () => {
  async function switchSources() {
    const startVesselServer = (mmsi) =>
      startTestServer((socket) =>
        socket.write(joinLines([createStationLines({ mmsi })]).repeat(50)),
      );
    const earlierProfiles = [
      { port: (await startVesselServer(1)).port },
      { protocol: 'udp', host: null, port: await findFreeUdpPort() },
    ];
    const lastServer = await startVesselServer(2);
    const app = await connectProfile(null);

    for (let index = 0; index < 99; index++) {
      app.activateProfile(earlierProfiles[index % 2]);
      if (index % 3 !== 0) await new Promise((resolve) => setTimeout(resolve, index % 4));
    }
    app.activateProfile({ port: lastServer.port });
    await waitUntil(() => expect(app.stores.traffic.getState().targets).not.toEqual([]));
    return app;
  }

  it('never have two sockets open', async () => {
    await switchSources();

    expect(nativeSockets.maxOpenCount).toBe(1);
  });

  it('apply no data from an old socket', async () => {
    const { stores } = await switchSources();

    expect(listMmsis(stores.traffic.getState().targets)).toEqual([2]);
  });
});

describe('on Android', () => {
  beforeEach(setAndroidPlatform);

  it('reaches an onboard device through WiFi', async () => {
    const { port } = await startTestServer(sendFix);

    await connectProfile({ port });

    expect(NativeModules.TcpSockets.connect.mock.lastCall[3]).toMatchObject({
      interface: 'wifi',
      connectTimeout: 10_000,
    });
  });

  it('reaches a device on the phone’s own hotspot', async () => {
    const { port } = await startTestServer(sendFix);
    const { expectState, activateProfile } = await connectProfile(null);
    nativeSockets.availableInterfaces = [];

    activateProfile({ port });

    await expectState({ status: 'receiving', retryCount: 0 });
  });

  describe('after the WiFi of an earlier TCP device has gone', () => {
    async function connectThenLoseWifi() {
      const { port } = await startTestServer(sendFix);
      const app = await connectProfile({ port });
      await app.expectState({ status: 'receiving' });
      nativeSockets.availableInterfaces = [];
      return app;
    }

    it.each(['device', 'feed'])('reaches a TCP %s', async (sourceType) => {
      const { expectState, activateProfile } = await connectThenLoseWifi();
      const { port } = await startTestServer(sendFix);

      activateProfile({ port, sourceType });

      await expectState({ status: 'receiving', retryCount: 0 });
    });

    it('binds a UDP port', async () => {
      const { expectState, activateProfile } = await connectThenLoseWifi();

      activateProfile({ protocol: 'udp', host: null, port: await findFreeUdpPort() });

      await expectState({ status: 'connected', retryCount: 0 });
    });
  });

  it('takes the multicast lock for UDP', async () => {
    NativeModules.UdpSockets.addMembership.mockClear();
    const { expectState } = await connectProfile({
      protocol: 'udp',
      host: null,
      port: await findFreeUdpPort(),
    });

    await expectState({ status: 'connected' });

    expect(NativeModules.UdpSockets.addMembership).toHaveBeenCalledTimes(1);
  });
});
