import { act, screen } from '@testing-library/react-native';

import { createFixLine, createStationLines, OWN_POSITION } from '../../testSupport/lines';
import { joinLines, sendDatagram, startTestServer } from '../../testSupport/loopbackServers';
import { listDrawnPoints } from '../../testSupport/plot';
import { renderApp } from '../../testSupport/renderApp';
import { createSocketDevice, waitUntil } from '../../testSupport/socketDevice';

/** The app's clock moves only by `advanceClock`, so a slow machine cannot change the outcome. */
async function renderSocketApp(options) {
  const device = createSocketDevice();
  device.services.clock = { getNowMs: () => device.state.clockOffsetMs };
  await renderApp({ device, ...options });
  return { advanceClock: (durationMs) => (device.state.clockOffsetMs += durationMs) };
}

const expectStatus = (status) =>
  waitUntil(() => expect(screen.getByLabelText(`Connection: ${status}`)).toBeOnTheScreen());

it('4: draws a class A target from TCP at its bearing and distance within 2 s', async () => {
  const lines = [
    createFixLine(),
    createStationLines({ mmsi: 244000001, bearingDeg: 90, distanceNm: 3 }),
  ];
  const { port } = await startTestServer((socket) => socket.write(joinLines(lines)));
  const { advanceClock } = await renderSocketApp({ profile: { port } });
  await expectStatus('Receiving');

  advanceClock(2000);

  await waitUntil(() => expect(listDrawnPoints('vessel-filled-symbols')).toEqual([[90, 0]]));
});

it('5: draws a class B target from a datagram on UDP port 10110', async () => {
  const { advanceClock } = await renderSocketApp({
    profile: { protocol: 'udp', host: null, port: 10110 },
    settings: { manualPosition: OWN_POSITION },
  });
  await expectStatus('Connected');

  await act(() => sendDatagram(10110, joinLines([createStationLines({ type: 18 })])));
  await expectStatus('Receiving');
  advanceClock(2000);

  await waitUntil(() => expect(listDrawnPoints('vessel-outlined-symbols')).toEqual([[0, -60]]));
});

it('12: goes stale, then to error, and reconnects when the source returns', async () => {
  const sendFix = (socket) => socket.write(joinLines([createFixLine()]));
  const { port, stopServer } = await startTestServer(sendFix);
  const { advanceClock } = await renderSocketApp({ profile: { port } });
  await expectStatus('Receiving');

  stopServer();
  await expectStatus('Stale');
  advanceClock(5000);
  await expectStatus('Error');
  await act(() => startTestServer(sendFix, port));
  advanceClock(10_000);

  await expectStatus('Receiving');
});
