import Router from 'lucide-react-native/icons/router';

import { strings } from '@/i18n/strings';

import { formatEndpoint } from '../connections/connectionPresentation';
import { Section } from '../controls/Card';
import { Paragraph } from '../controls/Paragraph';
import { LinkRow } from '../controls/Row';
import { SheetRow } from '../layout/SheetRow';
import { DEVICE_PRESETS, type DevicePreset } from './devicePresets';

const text = strings.editor;

export function DevicePresetRow({ onSelect }: { onSelect(preset: DevicePreset): void }) {
  return (
    <SheetRow icon={Router} title={text.presetTitle} hint={text.presetHint}>
      {(closeSheet) => (
        <>
          <Paragraph>{text.presetSheetHint}</Paragraph>
          <Section>
            {DEVICE_PRESETS.map((preset) => (
              <LinkRow
                key={preset.name}
                icon={Router}
                title={preset.name}
                hint={formatEndpoint(preset)}
                onPress={() => {
                  onSelect(preset);
                  closeSheet();
                }}
              />
            ))}
          </Section>
        </>
      )}
    </SheetRow>
  );
}
