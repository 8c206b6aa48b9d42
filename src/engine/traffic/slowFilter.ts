import { isFixedStation } from './targetKind';
import type { Target } from './types';

export interface SlowFilterSettings {
  hideSlow: boolean;
  slowThresholdKn: number;
}

export function isHiddenAsSlow(
  target: Target,
  settings: SlowFilterSettings,
  selectedMmsi: number | null,
): boolean {
  if (!settings.hideSlow || isFixedStation(target.kind)) return false;
  if (target.isDangerous || target.kind === 'distressBeacon' || target.mmsi === selectedMmsi) {
    return false;
  }
  return target.report.sog === null || target.report.sog < settings.slowThresholdKn;
}
