import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { usePalette, useStyles, useThemeName } from '@/theme/ThemeContext';
import { FONT_FAMILIES } from '@/theme/typography';

import { Field, type FieldProps } from './Field';

interface TextBoxProps extends Omit<ComponentPropsWithRef<typeof TextInput>, 'style' | 'onFocus'> {
  label: string;
  isInvalid?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

export function TextBox({ label, isInvalid, prefix, suffix, onBlur, ...inputProps }: TextBoxProps) {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {prefix}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoCapitalize="none"
        disableFullscreenUI
        maxFontSizeMultiplier={2}
        keyboardAppearance={themeName === 'light' ? 'light' : 'dark'}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.brand}
        // Translucent, because Android draws it as it is behind the selected text.
        selectionColor={`${palette.brand}80`}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...inputProps}
      />
      {suffix}
    </View>
  );
}

export function TextField({ hint, error, ...boxProps }: TextBoxProps & FieldProps) {
  return (
    <Field label={boxProps.label} hint={hint} error={error}>
      <TextBox isInvalid={error !== undefined} accessibilityHint={error ?? hint} {...boxProps} />
    </Field>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      paddingHorizontal: 14,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: palette.dividerBorder,
      backgroundColor: palette.cardBackground,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
    },
    focusedBox: { borderColor: palette.brand },
    invalidBox: { borderColor: palette.caution },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      padding: 0,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 16,
      color: palette.primaryText,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
