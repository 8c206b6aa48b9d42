import { mergeSafetyMessages } from '@/engine/messages/safetyMessages';

const RECEIVED = {
  sourceMmsi: 2440001,
  sourceName: null,
  destMmsi: null,
  text: 'GALE',
  receivedAt: 0,
};
const STORED = { ...RECEIVED, id: 'stored', read: true, repeatCount: 1 };

const mergeIntoStored = (...changes) =>
  mergeSafetyMessages(
    [STORED],
    changes.map((change) => ({ ...RECEIVED, ...change })),
    () => 'new',
  );

it('merges a repeat into the stored message without making it unread', () => {
  expect(mergeIntoStored({ receivedAt: 1_800_000 })).toEqual([
    { ...STORED, receivedAt: 1_800_000, repeatCount: 2 },
  ]);
});

it('counts the 30 minutes from the last reception', () => {
  expect(mergeIntoStored({ receivedAt: 1_500_000 }, { receivedAt: 3_000_000 })).toMatchObject([
    { repeatCount: 3 },
  ]);
});

it.each([{ receivedAt: 1_800_001 }, { text: 'STORM' }, { sourceMmsi: 1 }, { destMmsi: 1 }])(
  'puts a message with %j first, unread',
  (change) => {
    expect(mergeIntoStored(change)).toMatchObject([{ id: 'new', read: false }, STORED]);
  },
);
