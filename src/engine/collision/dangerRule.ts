import type { DangerLimits } from './types';

/** TCPA is compared as displayed, to 0.1 min: 12.04 is within a limit of 12. */
export const TCPA_ROUNDING_MARGIN_MIN = 0.05;

/** A target that is not closing, or whose CPA is unknown, has no dangerous approach. */
export function isDangerousApproach(
  approach: { cpaNm: number | null; tcpaMin: number | null },
  limits: DangerLimits,
): boolean {
  return (
    approach.cpaNm !== null &&
    approach.cpaNm < limits.cpaAlarmNm &&
    approach.tcpaMin !== null &&
    approach.tcpaMin < limits.tcpaLimitMin + TCPA_ROUNDING_MARGIN_MIN
  );
}

/** A manoeuvre that only postpones a present danger does not clear it, so no TCPA limit applies. */
export function getManoeuvreLimits(isDangerousNow: boolean, limits: DangerLimits): DangerLimits {
  return isDangerousNow ? { cpaAlarmNm: limits.cpaAlarmNm, tcpaLimitMin: Infinity } : limits;
}
