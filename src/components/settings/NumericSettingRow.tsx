import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';

import { strings } from '@/i18n/strings';
import { useSetting, useUpdateSettings } from '@/runtime/hooks';
import type { NumericSettingName } from '@/store/settingsSchema';

import { SheetRow } from '../layout/SheetRow';
import { createNumericSettingFormat } from './numericSettings';
import { ValueForm } from './ValueForm';

const ICONS: Record<NumericSettingName, LucideIcon> = {
  cpaAlarmNm: CircleDot,
  tcpaLimitMin: Timer,
  guardZoneNm: CircleDashed,
  slowThresholdKn: Gauge,
  staleMin: Clock,
};

export function NumericSettingRow({ name }: { name: NumericSettingName }) {
  const updateSettings = useUpdateSettings();
  const { unit, limitsText, formatValue, parseValue } = createNumericSettingFormat(
    name,
    useSetting('units'),
  );
  const valueText = formatValue(useSetting(name));
  const { title, hint } = strings.settings.numeric[name];

  return (
    <SheetRow icon={ICONS[name]} title={title} value={`${valueText} ${unit}`}>
      {(closeSheet) => (
        <ValueForm
          label={limitsText}
          hint={hint}
          initialText={valueText}
          keyboardType="decimal-pad"
          parseText={parseValue}
          onChange={(value) => updateSettings({ [name]: value })}
          onDone={closeSheet}
        />
      )}
    </SheetRow>
  );
}
