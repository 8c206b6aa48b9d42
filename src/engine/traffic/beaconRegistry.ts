import { getBeaconType } from '../ais/mmsi';
import type { AisMessage } from '../ais/types';
import { setNewestEntry } from '../boundedMap';

const ACTIVE_BEACON_NAV_STATUS = 14;
const ACTIVE_TEXT_PATTERN = /\bACTIVE\b/;
const MAX_BEACON_COUNT = 1000;

export interface BeaconRegistry {
  /** Ignores a message that does not come from a distress beacon. */
  applyMessage(message: AisMessage, nowMs: number): void;
  removeBeacon(mmsi: number): void;
  removeTestBeaconsBefore(timeMs: number): void;
  isActive(mmsi: number): boolean;
  listActiveMmsis(): number[];
  listTestMmsis(): number[];
}

/** Tracks distress beacons, with or without a position. One stays active until it is removed. */
export function createBeaconRegistry(): BeaconRegistry {
  // Each maps an MMSI to the time of its last message.
  const activeBeacons = new Map<number, number>();
  const testBeacons = new Map<number, number>();

  return {
    applyMessage(message, nowMs) {
      const { mmsi } = message;
      if (getBeaconType(mmsi) === null) return;
      const isActive = activeBeacons.has(mmsi) || isActivationMessage(message);
      testBeacons.delete(mmsi);
      setNewestEntry(isActive ? activeBeacons : testBeacons, mmsi, nowMs, MAX_BEACON_COUNT);
    },
    removeBeacon(mmsi) {
      activeBeacons.delete(mmsi);
      testBeacons.delete(mmsi);
    },
    removeTestBeaconsBefore(timeMs) {
      testBeacons.forEach((lastMessageAtMs, mmsi) => {
        if (lastMessageAtMs < timeMs) testBeacons.delete(mmsi);
      });
    },
    isActive: (mmsi) => activeBeacons.has(mmsi),
    listActiveMmsis: () => Array.from(activeBeacons.keys()),
    listTestMmsis: () => Array.from(testBeacons.keys()),
  };
}

function isActivationMessage(message: AisMessage): boolean {
  if (message.kind === 'position') return message.report.navStatus === ACTIVE_BEACON_NAV_STATUS;
  return message.kind === 'safety' && isActivationText(message.text);
}

export function isActivationText(text: string): boolean {
  return ACTIVE_TEXT_PATTERN.test(text);
}
