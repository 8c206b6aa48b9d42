import { getUnitFactor, roundToDecimals, type Units } from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';
import { NUMERIC_SETTING_LIMITS, type NumericSettingName } from '@/store/settingsSchema';
import { parseDecimal } from '@/utils/parseNumberInput';
import type { ParseResult } from '@/utils/parseResult';

/** Converts one setting between its stored unit (nm, kn or min) and the user's. */
interface NumericSettingFormat {
  unit: string;
  limitsText: string;
  formatValue(storedValue: number): string;
  parseValue(text: string): ParseResult<number>;
}

export function createNumericSettingFormat(
  name: NumericSettingName,
  units: Units,
): NumericSettingFormat {
  const { unit, factor } = getDisplayUnit(name, units);
  const { min, max } = NUMERIC_SETTING_LIMITS[name];
  const convertToDisplayValue = (storedValue: number) => roundToDecimals(storedValue * factor, 2);
  const limitsText = strings.settings.formatLimits(
    convertToDisplayValue(min),
    convertToDisplayValue(max),
    unit,
  );

  return {
    unit,
    limitsText,
    formatValue: (storedValue) => String(convertToDisplayValue(storedValue)),
    parseValue(text) {
      const { value, error } = parseDecimal(text.toLowerCase().replace(unit, ''));
      if (error !== undefined) return { error };
      if (value < convertToDisplayValue(min) || value > convertToDisplayValue(max)) {
        return { error: strings.inputErrors.formatOutOfRange(limitsText) };
      }
      // The displayed limits are rounded, so a value at one can lie just outside the stored limit.
      return { value: Math.min(Math.max(value / factor, min), max) };
    },
  };
}

function getDisplayUnit(name: NumericSettingName, units: Units): { unit: string; factor: number } {
  const { distanceUnits, speedUnits, minutesUnit } = strings.quantities;
  switch (name) {
    case 'cpaAlarmNm':
    case 'guardZoneNm':
      return { unit: distanceUnits[units], factor: getUnitFactor(units) };
    case 'slowThresholdKn':
      return { unit: speedUnits[units], factor: getUnitFactor(units) };
    case 'tcpaLimitMin':
    case 'staleMin':
      return { unit: minutesUnit, factor: 1 };
  }
}
