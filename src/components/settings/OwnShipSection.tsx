import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';

import { formatMmsi } from '@/engine/ais/mmsi';
import { formatCoordinate } from '@/i18n/format/coordinates';
import { strings } from '@/i18n/strings';
import { useSettings, useUpdateSettings } from '@/runtime/hooks';
import { parseMmsi } from '@/utils/parseNumberInput';

import { Section } from '../controls/Card';
import { SheetRow } from '../layout/SheetRow';
import { ManualPositionForm } from './ManualPositionForm';
import { SettingSwitch } from './SettingSwitch';
import { ValueForm } from './ValueForm';

const text = strings.settings;

export function OwnShipSection() {
  const { manualPosition, ownMmsi } = useSettings();
  const updateSettings = useUpdateSettings();
  const mmsiText = ownMmsi === null ? null : formatMmsi(ownMmsi);
  const positionText =
    manualPosition &&
    `${formatCoordinate(manualPosition, 'lat')}, ${formatCoordinate(manualPosition, 'lon')}`;

  return (
    <Section title={text.ownShipSection}>
      <SettingSwitch name="isPhoneGpsEnabled" />
      <SheetRow
        icon={MapPin}
        title={text.manualPosition}
        hint={positionText ?? text.manualPositionHint}
        value={positionText ? undefined : strings.common.notSet}
      >
        {(closeSheet) => <ManualPositionForm onSaved={closeSheet} />}
      </SheetRow>
      <SheetRow icon={Hash} title={text.ownMmsi} value={mmsiText ?? strings.common.notSet}>
        {(closeSheet) => (
          <ValueForm
            label={text.ownMmsiFormat}
            hint={text.ownMmsiHint}
            initialText={mmsiText ?? ''}
            keyboardType="number-pad"
            parseText={parseMmsi}
            onChange={(mmsi) => updateSettings({ ownMmsi: mmsi })}
            onDone={closeSheet}
          />
        )}
      </SheetRow>
    </Section>
  );
}
