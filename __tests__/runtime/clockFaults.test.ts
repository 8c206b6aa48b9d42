import { createFixLine, createStationLines, HEAD_ON_VESSEL } from '../../testSupport/lines';
import { advanceSeconds, startRuntime } from '../../testSupport/runtime';

/** Moves the device's clock without running any timer. */
const shiftSystemTime = (offsetS) => jest.setSystemTime(Date.now() + offsetS * 1000);

async function startWithTarget() {
  const app = await startRuntime();
  await app.receiveLines([createStationLines()]);
  return {
    ...app,
    listFreshTargets: () => app.stores.traffic.getState().targets.filter(({ isStale }) => !isStale),
  };
}

it('shows no target as fresh after the clock jumps an hour forward', async () => {
  const { listFreshTargets } = await startWithTarget();

  shiftSystemTime(3600);
  await advanceSeconds(1);

  expect(listFreshTargets()).toEqual([]);
});

it('still ages a target after the clock jumps an hour back', async () => {
  const { listFreshTargets } = await startWithTarget();

  shiftSystemTime(-3600);
  await advanceSeconds(361);

  expect(listFreshTargets()).toEqual([]);
});

it('shows no target as fresh on returning from ten minutes of suspension', async () => {
  const { device, listFreshTargets } = await startWithTarget();
  device.emitForeground(false);

  shiftSystemTime(600);
  device.emitForeground(true);

  expect(listFreshTargets()).toEqual([]);
});

it('discards the reports that the system buffered during a suspension', async () => {
  const { receiveLines, listFreshTargets } = await startWithTarget();

  shiftSystemTime(600);
  await receiveLines([createStationLines(), createStationLines({ mmsi: 2 })]);

  expect(listFreshTargets()).toEqual([]);
});

it('discards the buffered reports of a source with GPS after only 15 s of suspension', async () => {
  const { stores, receiveLines } = await startRuntime();
  await receiveLines([createFixLine()]);

  shiftSystemTime(15);
  await receiveLines([createStationLines()]);

  expect(stores.traffic.getState().targets).toEqual([]);
});

it.each([
  [9, []],
  [10, [{ kind: 'positionExpired' }]],
])(
  'has, %i s after a suspension and without a new fix, the alarms %j',
  async (durationS, expectedAlarms) => {
    const { device, stores, receiveLines } = await startRuntime();
    await receiveLines([createFixLine()]);

    shiftSystemTime(600);
    device.emitForeground(true);
    await advanceSeconds(durationS);

    expect(stores.alarms.getState().alarms).toMatchObject(expectedAlarms);
  },
);

describe('with every timer stopped', () => {
  it('sounds a collision alarm from incoming lines alone', async () => {
    const { device } = await startRuntime();
    await advanceSeconds(0);
    jest.clearAllTimers();

    for (let elapsedS = 0; elapsedS < 6; elapsedS++) {
      shiftSystemTime(1);
      device.emitLines([createFixLine(), ...createStationLines(HEAD_ON_VESSEL)]);
    }
    await advanceSeconds(0);

    expect(device.state.tone).toBe('collision');
  });

  it('detects a silent source from location events alone', async () => {
    const { device, stores, receiveLines } = await startRuntime();
    await receiveLines([createFixLine()]);
    jest.clearAllTimers();

    shiftSystemTime(30);
    device.emitFix(null);

    expect(stores.connection.getState().isDown).toBe(true);
  });
});
