import { parseSentence } from '@/engine/nmea/parseSentence';
import { createTrafficTracker } from '@/engine/traffic/trafficTracker';
import type { SourceType, Target, TrafficSnapshot } from '@/engine/traffic/types';
import { DEFAULT_SETTINGS, type Settings } from '@/store/settingsSchema';

import { VESSEL_MMSI } from './lines';

export type Lines = readonly (string | readonly string[])[];

export interface TrafficOptions {
  settings?: Partial<Settings>;
  sourceType?: SourceType;
}

/** The real tracker, fed with raw lines. Times are in seconds. */
export function createTestTraffic({ settings, sourceType = 'device' }: TrafficOptions = {}) {
  const tracker = createTrafficTracker({
    sourceType,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    magneticModelDate: new Date('2025-01-01'),
    onSafetyMessage() {},
  });

  return {
    tracker,
    receiveLines(lines: Lines, timeS = 0): void {
      for (const parsedLine of lines.flat().map(parseSentence)) {
        if (parsedLine.kind !== 'invalid') tracker.applySentence(parsedLine, timeS * 1000);
      }
    },
    getSnapshot: (timeS = 0) => tracker.createSnapshot(timeS * 1000),
  };
}

/** The snapshot `ageS` after `lines` were received. */
export function createSnapshot(
  lines: Lines,
  options: TrafficOptions & { ageS?: number } = {},
): TrafficSnapshot {
  const traffic = createTestTraffic(options);
  traffic.receiveLines(lines);
  return traffic.getSnapshot(options.ageS);
}

export function getTarget(snapshot: TrafficSnapshot, mmsi = VESSEL_MMSI): Target {
  const target = snapshot.targetsByMmsi.get(mmsi);
  if (target === undefined) throw new Error(`The snapshot has no target with mmsi ${mmsi}`);
  return target;
}

export function listMmsis(targets: readonly { mmsi: number | null }[]): (number | null)[] {
  return targets.map(({ mmsi }) => mmsi);
}
