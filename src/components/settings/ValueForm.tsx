import { useState } from 'react';
import type { KeyboardTypeOptions } from 'react-native';

import { strings } from '@/i18n/strings';
import type { ParseResult } from '@/utils/parseResult';

import { Button } from '../controls/Button';
import { TextField } from '../controls/TextBox';

interface ValueFormProps<Value> {
  label: string;
  hint: string;
  initialText: string;
  keyboardType: KeyboardTypeOptions;
  parseText(text: string): ParseResult<Value>;
  /** Not called for unchanged text, which may be a rounded conversion of the stored value. */
  onChange(value: Value): void;
  onDone(): void;
}

/** One text field and a Save button. */
export function ValueForm<Value>({
  initialText,
  parseText,
  onChange,
  onDone,
  ...fieldProps
}: ValueFormProps<Value>) {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseText(text);

  function handleSave(): void {
    setIsSubmitted(true);
    if (result.error !== undefined) return;
    if (text !== initialText) onChange(result.value);
    onDone();
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        value={text}
        error={isSubmitted ? result.error : undefined}
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
      <Button title={strings.common.save} onPress={handleSave} />
    </>
  );
}
