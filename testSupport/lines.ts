import { offsetPosition, type Position } from '@/engine/geo/projection';
import { createPolarVector } from '@/engine/geo/vector';
import type { Fix } from '@/engine/traffic/types';

import type { AisFields } from '../dev/nmea/aisBits';
import { encodeAis } from '../dev/nmea/encodeAis';
import { encodeRmc } from '../dev/nmea/encodeSentences';

/** At this latitude one degree of longitude is exactly 30 nm. */
export const OWN_POSITION: Position = { lat: 60, lon: 5 };
export const VESSEL_MMSI = 244000001;
export const BEACON_MMSI = 972000001;

interface StationOptions extends Partial<AisFields> {
  bearingDeg?: number;
  distanceNm?: number;
}

/** Reaches a stationary own ship in 6 minutes. */
export const HEAD_ON_VESSEL: StationOptions = { bearingDeg: 0, distanceNm: 1, cog: 180, sog: 10 };
export const ACTIVE_BEACON: StationOptions = {
  mmsi: BEACON_MMSI,
  navStatus: 14,
  bearingDeg: 90,
  distanceNm: 1,
  sog: 0,
};

/** An RMC. By default own ship lies still at `OWN_POSITION`. */
export function createFixLine(fix: Partial<Fix> = {}): string {
  return encodeRmc({ ...OWN_POSITION, sog: 0, cog: 0, ...fix });
}

/** By default a class A vessel 2 nm north of `OWN_POSITION`, moving away at 10 kn. */
export function createStationLines(
  { bearingDeg = 0, distanceNm = 2, ...fields }: StationOptions = {},
  address = 'AIVDM',
): string[] {
  const position = offsetPosition(OWN_POSITION, createPolarVector(bearingDeg, distanceNm));
  return encodeAis(
    { type: 1, mmsi: VESSEL_MMSI, sog: 10, cog: 0, ...position, ...fields },
    { address },
  );
}

/** An own fix and 70 dangerous vessels. MMSI 1 is the most urgent. */
export function createConvergingFleetLines(): string[] {
  const vesselLines = Array.from({ length: 70 }, (_, index) => {
    const bearingDeg = (index * 77) % 360;
    return createStationLines({
      mmsi: index + 1,
      bearingDeg,
      cog: (bearingDeg + 180) % 360,
      distanceNm: 1 + index / 100,
    });
  });
  return [createFixLine(), ...vesselLines.flat()];
}
