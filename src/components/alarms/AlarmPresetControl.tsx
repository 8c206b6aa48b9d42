import { ALARM_PRESETS, findAlarmPreset, LIMITS_BY_PRESET } from '@/engine/alarms/alarmPresets';
import { formatMinutes, formatRange } from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';
import { useSettings, useUpdateSettings } from '@/runtime/hooks';

import { Paragraph } from '../controls/Paragraph';
import { SegmentedControl } from '../controls/SegmentedControl';

const text = strings.alarms;

export function AlarmPresetControl() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const preset = findAlarmPreset(settings);
  const limitsText = text.formatLimits(
    text.presets[preset ?? 'custom'],
    formatRange(settings.cpaAlarmNm, settings.units),
    formatMinutes(settings.tcpaLimitMin),
  );

  return (
    <>
      <SegmentedControl
        label={text.sheetTitle}
        options={ALARM_PRESETS}
        selectedOption={preset}
        getTitle={(option) => text.presets[option]}
        onSelect={(option) => updateSettings(LIMITS_BY_PRESET[option])}
      />
      <Paragraph>
        {preset === 'harbour' ? `${limitsText} ${text.harbourHint}` : limitsText}
      </Paragraph>
    </>
  );
}
