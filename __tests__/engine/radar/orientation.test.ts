import { getUpDirectionDeg } from '@/engine/radar/orientation';

import { encodeHdt } from '../../../dev/nmea/encodeSentences';
import { createFixLine } from '../../../testSupport/lines';
import { createSnapshot, createTestTraffic } from '../../../testSupport/traffic';

it.each([
  ['north', 0],
  ['course', 40],
  ['heading', 50],
])('puts, in %s up, %i° at the top', (orientation, expectedDeg) => {
  const { ownShip } = createSnapshot([createFixLine({ sog: 5, cog: 40 }), encodeHdt(50)]);

  expect(getUpDirectionDeg(orientation, ownShip)).toBe(expectedDeg);
});

it.each(['course', 'heading'])('has no direction for %s up without its value', (orientation) => {
  expect(
    getUpDirectionDeg(orientation, createSnapshot([createFixLine({ cog: null })]).ownShip),
  ).toBeNull();
});

it('keeps the last rotation of course up below 0.5 kn', () => {
  const traffic = createTestTraffic();
  traffic.receiveLines([createFixLine({ sog: 5, cog: 40 })]);
  traffic.getSnapshot();

  traffic.receiveLines([createFixLine({ sog: 0.4, cog: 250 })]);

  expect(getUpDirectionDeg('course', traffic.getSnapshot().ownShip)).toBe(40);
});
