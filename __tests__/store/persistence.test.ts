import { createAppRuntime } from '@/runtime/appRuntime';

import { createFakeDevice } from '../../dev/fakeDevice';
import { createStationLines } from '../../testSupport/lines';
import { advanceSeconds, startRuntime, TEST_PROFILE } from '../../testSupport/runtime';

// Format version 1, as released. Every later release must still open these.
const STORED_ITEMS = {
  'searoom.settings': '{"version":1,"recordCount":2}\n{"cpaAlarmNm":1.5}\n{"units":"metric"}',
  'searoom.profiles': [
    '{"version":1,"recordCount":2}',
    '{"id":"a","name":"First","protocol":"tcp","host":"localhost","port":2000,"sourceType":"device","isActive":true,"createdAt":"2027-01-01T00:00:00.000Z"}',
    '{"id":"b","name":"Second","protocol":"udp","host":null,"port":10110,"sourceType":"feed","isActive":false,"createdAt":"2027-01-01T00:00:00.000Z"}',
  ].join('\n'),
  'searoom.messages': [
    '{"version":1,"recordCount":1}',
    '{"id":"m","sourceMmsi":2440001,"sourceName":null,"destMmsi":null,"text":"GALE","receivedAt":1,"read":true,"repeatCount":2}',
  ].join('\n'),
};
const PROFILES_KEY = 'searoom.profiles';
const PROFILES_TEXT = STORED_ITEMS[PROFILES_KEY];
const TRUNCATED_TEXT = PROFILES_TEXT.slice(0, -20);

function createDevice(changedItems) {
  const device = createFakeDevice();
  device.state.storedItems = new Map(Object.entries({ ...STORED_ITEMS, ...changedItems }));
  return device;
}

const startWithDevice = (device) => startRuntime({ device, profile: null });
const listProfileNames = (stores) => stores.profiles.getState().profiles.map(({ name }) => name);

it.each([
  ['settings', { cpaAlarmNm: 1.5, units: 'metric' }],
  ['profiles', [{ name: 'First' }, { name: 'Second' }]],
  ['messages', [{ text: 'GALE', read: true }]],
])('loads the %s of format version 1', async (name, expected) => {
  const { stores } = await startWithDevice(createDevice());

  expect(stores[name].getState()[name]).toMatchObject(expected);
});

it('connects the stored active source at launch', async () => {
  const { device } = await startWithDevice(createDevice());

  expect(device.listOpenSources()[0].getEndpoint()).toMatchObject({ port: 2000 });
});

describe.each([
  ['truncated in a record', TRUNCATED_TEXT],
  ['truncated between records', PROFILES_TEXT.slice(0, PROFILES_TEXT.lastIndexOf('\n'))],
  ['with an invalid record', PROFILES_TEXT.replace('10110', '70000')],
])('storage %s', (_description, text) => {
  const startWithDamagedStorage = () => startWithDevice(createDevice({ [PROFILES_KEY]: text }));

  it('keeps its valid records', async () => {
    const { stores } = await startWithDamagedStorage();

    expect(listProfileNames(stores)).toEqual(['First']);
  });

  it('is reported', async () => {
    const { stores } = await startWithDamagedStorage();

    expect(stores.storage.getState().loadProblems).toEqual([
      { collectionName: 'profiles', problem: 'damaged' },
    ]);
  });

  it('is copied to a .damaged key', async () => {
    const { device } = await startWithDamagedStorage();

    expect(device.state.storedItems.get(`${PROFILES_KEY}.damaged.${Date.now()}`)).toBe(text);
  });
});

it('resets only the setting that is invalid', async () => {
  const { stores } = await startWithDevice(
    createDevice({ 'searoom.settings': STORED_ITEMS['searoom.settings'].replace('1.5', '-1') }),
  );

  expect(stores.settings.getState().settings).toMatchObject({ cpaAlarmNm: 0.5, units: 'metric' });
});

it.each([
  ['comes from a newer version', PROFILES_TEXT.replace('"version":1', '"version":2'), () => {}],
  [
    'could not be read',
    PROFILES_TEXT,
    (storage) => jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Locked')),
  ],
  [
    'is damaged and could not be copied',
    TRUNCATED_TEXT,
    (storage) => jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full')),
  ],
])('never overwrites data that %s', async (_description, text, breakStorage) => {
  const device = createDevice({ [PROFILES_KEY]: text });
  breakStorage(device.services.storage);
  const { stores } = await startWithDevice(device);

  stores.profiles.getState().addProfile(TEST_PROFILE);
  await advanceSeconds(10);

  expect(device.state.storedItems.get(PROFILES_KEY)).toBe(text);
});

it('keeps a message that arrives between a failed read and its retry', async () => {
  const device = createDevice();
  const getItem = jest
    .spyOn(device.services.storage, 'getItem')
    .mockRejectedValue(new Error('Locked'));
  const { runtime, stores, receiveLines } = await startRuntime({ device });
  await receiveLines([createStationLines({ type: 14, text: 'MAYDAY RELAY' })]);
  getItem.mockRestore();

  await runtime.persistence.loadStores();

  expect(stores.messages.getState().messages).toMatchObject([
    { text: 'MAYDAY RELAY' },
    { text: 'GALE' },
  ]);
});

it('retries a write that failed', async () => {
  const { device, stores } = await startWithDevice(createDevice());
  jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  stores.profiles.getState().addProfile(TEST_PROFILE);
  await advanceSeconds(5);

  expect(device.state.storedItems.get(PROFILES_KEY)).toContain('Boat AIS');
});

it('writes nothing before loading has finished', async () => {
  const { services } = createDevice();
  jest
    .spyOn(services.storage, 'getItem')
    .mockResolvedValueOnce(null)
    .mockReturnValue(new Promise(() => {}));
  const setItem = jest.spyOn(services.storage, 'setItem');
  const runtime = createAppRuntime(services);
  void runtime.start();
  await advanceSeconds(1);

  runtime.stores.settings.getState().updateSettings({ hideSlow: true });
  await advanceSeconds(10);

  expect(setItem).not.toHaveBeenCalled();
});

describe('a flood of 800 safety messages', () => {
  async function receiveFlood() {
    const app = await startWithDevice(createDevice());
    const setItem = jest.spyOn(app.device.services.storage, 'setItem');
    for (const firstIndex of [1, 401]) {
      await app.receiveLines(
        Array.from({ length: 400 }, (_, index) =>
          createStationLines({ type: 14, text: `WARNING ${firstIndex + index}` }),
        ),
      );
    }
    return { ...app, setItem };
  }

  it('keeps the newest 500', async () => {
    const { messages } = (await receiveFlood()).stores.messages.getState();

    expect([messages.length, messages[0].text, messages[499].text]).toEqual([
      500,
      'WARNING 800',
      'WARNING 301',
    ]);
  });

  it('is written in one batch', async () => {
    const { setItem } = await receiveFlood();

    await advanceSeconds(20);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('is written at once on going to the background', async () => {
    const { device } = await receiveFlood();

    device.emitForeground(false);
    await advanceSeconds(0);

    expect(device.state.storedItems.get('searoom.messages')).toContain('WARNING 800');
  });
});
