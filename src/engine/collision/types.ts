export interface DangerLimits {
  cpaAlarmNm: number;
  tcpaLimitMin: number;
}

export interface ClosestApproach {
  cpaNm: number;
  /** Null when the target is not closing; `cpaNm` is then the present distance. */
  tcpaMin: number | null;
}

/**
 * True courses, clockwise from `startDeg` to `endDeg`. `endDeg` is the smaller in a sector across
 * north, and the full ring is 0 to 360.
 */
export interface DangerSector {
  startDeg: number;
  endDeg: number;
}

/** Where a target will cross own ship's course line, measured from own ship at that instant. */
export interface BowCrossing {
  side: 'ahead' | 'astern';
  distanceNm: number;
}

export interface TrialMotion {
  courseDeg: number;
  speedKn: number;
}
