import { createFakeDevice } from '../../dev/fakeDevice';
import { createFixLine, createStationLines, HEAD_ON_VESSEL } from '../../testSupport/lines';
import { advanceSeconds, startRuntime } from '../../testSupport/runtime';

const DANGEROUS_LINES = [createFixLine(), createStationLines(HEAD_ON_VESSEL)];

async function raiseAlarm({ settings, isForeground = true, device = createFakeDevice() } = {}) {
  device.state.permissions.notifications = 'granted';
  const app = await startRuntime({ device, settings });
  device.emitForeground(isForeground);
  await app.receiveLines(DANGEROUS_LINES, 5);
  return app;
}

it('sounds with vibration', async () => {
  const { device } = await raiseAlarm();

  expect(device.state).toMatchObject({ tone: 'collision', isVibrating: true });
});

it('only vibrates when the sound is off', async () => {
  const { device } = await raiseAlarm({ settings: { isSoundEnabled: false } });

  expect(device.state).toMatchObject({ tone: null, isVibrating: true });
});

it('stops when the source is disconnected', async () => {
  const { device, stores } = await raiseAlarm();

  stores.profiles.getState().setActiveProfile(null);
  await advanceSeconds(0);

  expect(device.state).toMatchObject({ tone: null, isVibrating: false });
});

it('tries again when the sound fails to start', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.services.alarmOutput, 'setTone')
    .mockRejectedValueOnce(new Error('Audio session busy'));

  await raiseAlarm({ device });

  expect(device.state.tone).toBe('collision');
});

it('posts a foreground notification when the sound is on', async () => {
  const { device } = await raiseAlarm();

  expect(device.state.alarmNotification).toMatchObject({ isForeground: true, tone: 'collision' });
});

it('posts no foreground notification when the sound is off', async () => {
  const { device } = await raiseAlarm({ settings: { isSoundEnabled: false } });

  expect(device.state.alarmNotification).toBeNull();
});

describe('in the background', () => {
  it('posts a notification', async () => {
    const { device } = await raiseAlarm({ isForeground: false });

    expect(device.state.alarmNotification).toMatchObject({
      title: 'Collision risk',
      body: '244000001 · CPA 0.00 nm in 6.0 min',
    });
  });

  it('repeats the notification every 10 s', async () => {
    const { device, receiveLines } = await raiseAlarm({ isForeground: false });
    const showAlarm = jest.spyOn(device.services.notifications, 'showAlarm');

    await receiveLines(DANGEROUS_LINES, 30);

    expect(showAlarm).toHaveBeenCalledTimes(3);
  });

  it('removes the notification once the alarm is acknowledged', async () => {
    const { device, runtime } = await raiseAlarm({ isForeground: false });

    runtime.traffic.acknowledgeAlarms(0);
    await advanceSeconds(0);

    expect(device.state.alarmNotification).toBeNull();
  });
});
