import { createRadarScene, type RadarScene } from '@/engine/radar/radarScene';
import type { RadarInput, RadarSettings } from '@/engine/radar/types';
import { formatTargetName } from '@/i18n/format/targetText';
import { DEFAULT_SETTINGS } from '@/store/settingsSchema';

import { createSnapshot, type Lines } from './traffic';

interface SceneOptions extends Partial<Omit<RadarInput, 'settings'>> {
  settings?: Partial<RadarSettings>;
}

/** At the default range of 6 nm, 1 nm is 30 pt. */
export function createScene(lines: Lines, { settings, ...input }: SceneOptions = {}): RadarScene {
  return createRadarScene({
    snapshot: createSnapshot(lines),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    radiusPt: 180,
    selectedMmsi: null,
    fallbackCenter: null,
    isConnectionDown: false,
    getLabelText: formatTargetName,
    ...input,
  });
}

/** The `[x, y]` of each absolute move and line in `pathData`, in whole points. */
export function listPathPoints(pathData: string): number[][] {
  // Adding 0 converts -0 to 0, which `toEqual` distinguishes.
  const convertToPoints = (text: string) => Math.round(Number(text) / 10) + 0;
  return Array.from(pathData.matchAll(/[ML](-?\d+) (-?\d+)/g), (match) =>
    match.slice(1).map(convertToPoints),
  );
}
