import type { PositionReport, StaticData } from '../ais/types';
import type { DangerLimits, DangerSector } from '../collision/types';
import type { Motion } from '../geo/motion';
import type { Position } from '../geo/projection';
import type { Vector } from '../geo/vector';

export type SourceType = 'device' | 'feed';

export type TargetKind = 'classA' | 'classB' | 'sar' | 'aton' | 'base' | 'distressBeacon';

export type TargetSort = 'distance' | 'cpa' | 'name';

export interface TrafficSettings extends DangerLimits {
  staleMin: number;
  ownMmsi: number | null;
  manualPosition: Position | null;
}

export type Fix = Position & Motion;

export interface OwnShip {
  readonly mmsi: number | null;
  readonly source: 'gps' | 'vdo' | 'phone' | 'manual' | 'none';
  /** Advanced to the snapshot's instant. Null when `source` is `none`. */
  readonly position: Position | null;
  readonly sog: number | null;
  readonly cog: number | null;
  /** The last COG reported at 0.5 kn or more, which course up rotates by. */
  readonly lastUnderWayCog: number | null;
  readonly heading: number | null;
  /** Null when the motion is unknown. */
  readonly velocityKn: Vector | null;
  /** True when there was a live fix and every live source has since expired. */
  readonly isFixExpired: boolean;
  readonly updatedAt: number;
  readonly headingUpdatedAtMs: number | null;
}

export interface TrailPoint extends Position {
  readonly timeMs: number;
}

export interface Target {
  readonly mmsi: number;
  readonly kind: TargetKind;
  /** The last position report, as received. */
  readonly report: PositionReport & Position;
  readonly staticData: StaticData;
  /** Clock time of `report`. */
  readonly lastSeen: number;
  /** Reported positions of the last 6 minutes, at least a minute apart, oldest first. */
  readonly trail: readonly TrailPoint[];
  /** Advanced to the snapshot's instant. */
  readonly position: Position;
  /** Null when the motion is unknown or the target is stale. */
  readonly velocityKn: Vector | null;
  /** Null without an own position, like the four values below. */
  readonly relativePositionNm: Vector | null;
  readonly distanceNm: number | null;
  readonly bearingDeg: number | null;
  readonly cpaNm: number | null;
  readonly tcpaMin: number | null;
  readonly isDangerous: boolean;
  readonly isStale: boolean;
  /** False for a beacon in test mode, and for every other kind. */
  readonly isActiveBeacon: boolean;
}

/** An immutable view of the traffic at one instant. */
export interface TrafficSnapshot {
  readonly nowMs: number;
  readonly sourceType: SourceType;
  readonly ownShip: OwnShip;
  /** In no particular order. */
  readonly targets: readonly Target[];
  readonly targetsByMmsi: ReadonlyMap<number, Target>;
  /** Active beacons, then dangerous vessels by TCPA, then other dangerous targets. */
  readonly urgentTargets: readonly Target[];
  /** Includes beacons that have sent no position yet, like `testBeaconMmsis`. */
  readonly activeBeaconMmsis: readonly number[];
  readonly testBeaconMmsis: readonly number[];
  readonly dangerSectors: readonly DangerSector[];
  readonly isTargetLimitReached: boolean;
}
