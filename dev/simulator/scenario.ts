import type { Position } from '@/engine/geo/projection';

import type { AisFields } from '../nmea/aisBits';

/** A station, placed relative to the observer at the start of the scenario. */
export interface Station extends AisFields {
  bearingDeg: number;
  distanceNm: number;
  /** The station transmits only between these times. */
  startS?: number;
  endS?: number;
  /** A safety message, sent every 4 minutes. */
  text?: string;
}

export interface Scenario {
  origin: Position;
  /** Null for a receiver on shore. */
  ownShip: { mmsi: number; sog: number; cog: number } | null;
  stations: readonly Station[];
}
