import { findTarget } from '../../traffic/trafficSnapshot';
import type { AlarmRule } from '../types';

/** A distress beacon is active, with or without a position. */
export function createDistressRule(): AlarmRule {
  return ({ snapshot }) =>
    snapshot.activeBeaconMmsis.map((mmsi) => ({
      kind: 'distress',
      mmsi,
      target: findTarget(snapshot, mmsi),
      isConditionMet: true,
    }));
}
