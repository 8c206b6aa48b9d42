import type { Position } from '../geo/projection';
import type { SlowFilterSettings } from '../traffic/slowFilter';
import type { Target, TrafficSnapshot } from '../traffic/types';
import type { Orientation } from './orientation';
import type { Point } from './viewport';

export type VectorMode = 'true' | 'relative';

export interface RadarSettings extends SlowFilterSettings {
  rangeNm: number;
  orientation: Orientation;
  vectorMode: VectorMode;
  vectorMin: number;
  showTrails: boolean;
  isGuardZoneEnabled: boolean;
  guardZoneNm: number;
}

export interface RadarInput {
  snapshot: TrafficSnapshot;
  settings: RadarSettings;
  radiusPt: number;
  selectedMmsi: number | null;
  /** The centre of the plot while the own position is unknown. */
  fallbackCenter: Position | null;
  isConnectionDown: boolean;
  getLabelText(target: Target): string;
}

export interface PlottedTarget extends Point {
  readonly target: Target;
  readonly centerDistancePt: number;
}
