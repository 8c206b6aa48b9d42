import { z } from 'zod';

import { LIMITS_BY_PRESET } from '@/engine/alarms/alarmPresets';
import { ORIENTATIONS } from '@/engine/radar/orientation';
import { RANGE_LADDER_NM } from '@/engine/radar/rangeLadder';

export const VECTOR_DURATIONS_MIN: readonly number[] = [3, 6, 12, 30];

export const NUMERIC_SETTING_LIMITS = {
  cpaAlarmNm: { min: 0.05, max: 10 },
  tcpaLimitMin: { min: 1, max: 60 },
  guardZoneNm: { min: 0.1, max: 24 },
  slowThresholdKn: { min: 0.5, max: 5 },
  staleMin: { min: 1, max: 60 },
};

export type NumericSettingName = keyof typeof NUMERIC_SETTING_LIMITS;

function createNumberSchema(name: NumericSettingName) {
  const { min, max } = NUMERIC_SETTING_LIMITS[name];
  return z.number().min(min).max(max);
}

export const settingsSchema = z.strictObject({
  disclaimerAcceptedAt: z.iso.datetime().nullable(),
  rangeNm: z.literal(RANGE_LADDER_NM),
  orientation: z.enum(ORIENTATIONS),
  vectorMode: z.enum(['true', 'relative']),
  vectorMin: z.literal(VECTOR_DURATIONS_MIN),
  showTrails: z.boolean(),
  showDangerSectors: z.boolean(),
  hideSlow: z.boolean(),
  slowThresholdKn: createNumberSchema('slowThresholdKn'),
  staleMin: createNumberSchema('staleMin'),
  targetSort: z.enum(['distance', 'cpa', 'name']),
  cpaAlarmNm: createNumberSchema('cpaAlarmNm'),
  tcpaLimitMin: createNumberSchema('tcpaLimitMin'),
  isGuardZoneEnabled: z.boolean(),
  guardZoneNm: createNumberSchema('guardZoneNm'),
  isSoundEnabled: z.boolean(),
  isKeepAwakeEnabled: z.boolean(),
  isBackgroundWatchEnabled: z.boolean(),
  isPhoneGpsEnabled: z.boolean(),
  ownMmsi: z.int().min(1).max(999_999_999).nullable(),
  manualPosition: z
    .object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
    .nullable(),
  units: z.enum(['nautical', 'metric']),
  theme: z.enum(['system', 'light', 'dark']),
  /** Overrides `theme`, which applies again when this is switched off. */
  isNightThemeEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  rangeNm: 6,
  orientation: 'north',
  vectorMode: 'true',
  vectorMin: 6,
  showTrails: true,
  showDangerSectors: true,
  hideSlow: false,
  slowThresholdKn: 1,
  staleMin: 6,
  targetSort: 'distance',
  ...LIMITS_BY_PRESET.coastal,
  isGuardZoneEnabled: false,
  guardZoneNm: 2,
  isSoundEnabled: true,
  isKeepAwakeEnabled: true,
  isBackgroundWatchEnabled: false,
  isPhoneGpsEnabled: false,
  ownMmsi: null,
  manualPosition: null,
  units: 'nautical',
  theme: 'system',
  isNightThemeEnabled: false,
};
