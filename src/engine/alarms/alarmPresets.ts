import type { DangerLimits } from '../collision/types';

export const ALARM_PRESETS = ['harbour', 'coastal', 'offshore'] as const;

type AlarmPreset = (typeof ALARM_PRESETS)[number];

export const LIMITS_BY_PRESET: Record<AlarmPreset, DangerLimits> = {
  harbour: { cpaAlarmNm: 0.1, tcpaLimitMin: 5 },
  coastal: { cpaAlarmNm: 0.5, tcpaLimitMin: 12 },
  offshore: { cpaAlarmNm: 2, tcpaLimitMin: 24 },
};

/** Returns null for custom limits. */
export function findAlarmPreset(limits: DangerLimits): AlarmPreset | null {
  const preset = ALARM_PRESETS.find((candidate) => {
    const { cpaAlarmNm, tcpaLimitMin } = LIMITS_BY_PRESET[candidate];
    return limits.cpaAlarmNm === cpaAlarmNm && limits.tcpaLimitMin === tcpaLimitMin;
  });
  return preset ?? null;
}
