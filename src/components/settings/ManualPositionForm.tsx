import { useState } from 'react';

import type { Position } from '@/engine/geo/projection';
import { formatCoordinate } from '@/i18n/format/coordinates';
import { strings } from '@/i18n/strings';
import { useSetting, useUpdateSettings } from '@/runtime/hooks';
import { parseCoordinate } from '@/utils/parseCoordinate';

import { Button } from '../controls/Button';
import { Paragraph } from '../controls/Paragraph';
import { TextField } from '../controls/TextBox';

const text = strings.settings;

/** Has a minus sign, a comma and letters. Android shows its full keyboard for it. */
const KEYBOARD_TYPE = 'numbers-and-punctuation';

export function ManualPositionForm({ onSaved }: { onSaved(): void }) {
  const savedPosition = useSetting('manualPosition');
  const updateSettings = useUpdateSettings();
  const [latText, setLatText] = useState(
    savedPosition ? formatCoordinate(savedPosition, 'lat') : '',
  );
  const [lonText, setLonText] = useState(
    savedPosition ? formatCoordinate(savedPosition, 'lon') : '',
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');

  function savePosition(manualPosition: Position | null): void {
    updateSettings({ manualPosition });
    onSaved();
  }

  function handleSave(): void {
    setIsSubmitted(true);
    if (lat.error === undefined && lon.error === undefined)
      savePosition({ lat: lat.value, lon: lon.value });
  }

  return (
    <>
      <Paragraph>{text.manualPositionFormats}</Paragraph>
      <TextField
        label={text.latitude}
        autoFocus
        keyboardType={KEYBOARD_TYPE}
        value={latText}
        error={isSubmitted ? lat.error : undefined}
        onChangeText={setLatText}
      />
      <TextField
        label={text.longitude}
        keyboardType={KEYBOARD_TYPE}
        value={lonText}
        error={isSubmitted ? lon.error : undefined}
        onChangeText={setLonText}
        onSubmitEditing={handleSave}
      />
      <Button title={strings.common.save} onPress={handleSave} />
      {savedPosition !== null && (
        <Button variant="neutral" title={strings.common.clear} onPress={() => savePosition(null)} />
      )}
    </>
  );
}
