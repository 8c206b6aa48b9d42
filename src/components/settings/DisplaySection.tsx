import { strings } from '@/i18n/strings';
import { useSettings, useUpdateSettings } from '@/runtime/hooks';

import { CardContent, Section } from '../controls/Card';
import { Field } from '../controls/Field';
import { SegmentedControl } from '../controls/SegmentedControl';

const text = strings.settings;

export function DisplaySection() {
  const { theme, isNightThemeEnabled, units } = useSettings();
  const updateSettings = useUpdateSettings();

  function handleSelectTheme(option: keyof typeof text.themes): void {
    if (option === 'night') updateSettings({ isNightThemeEnabled: true });
    else updateSettings({ theme: option, isNightThemeEnabled: false });
  }

  return (
    <Section title={text.displaySection}>
      <CardContent>
        <Field label={text.theme}>
          <SegmentedControl
            label={text.theme}
            options={['system', 'light', 'dark', 'night'] as const}
            selectedOption={isNightThemeEnabled ? 'night' : theme}
            getTitle={(option) => text.themes[option]}
            onSelect={handleSelectTheme}
          />
        </Field>
        <Field label={text.units}>
          <SegmentedControl
            label={text.units}
            options={['nautical', 'metric'] as const}
            selectedOption={units}
            getTitle={(option) => text.unitNames[option]}
            onSelect={(option) => updateSettings({ units: option })}
          />
        </Field>
      </CardContent>
    </Section>
  );
}
