import { getMessageTone } from '@/components/messages/messagePresentation';

import { BEACON_MMSI, VESSEL_MMSI } from '../../testSupport/lines';

it.each([
  [{ sourceMmsi: BEACON_MMSI, text: 'MOB ACTIVE', read: true }, 'alarm'],
  [{ sourceMmsi: BEACON_MMSI, text: 'MOB TEST', read: false }, 'brand'],
  [{ sourceMmsi: VESSEL_MMSI, text: 'FIRING RANGE ACTIVE', read: true }, 'neutral'],
])('gives %j the %s tone', (message, expectedTone) => {
  expect(getMessageTone(message)).toBe(expectedTone);
});
