import type { ComponentPropsWithRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CONTENT_COLUMN_STYLE, SCREEN_PADDING } from '@/theme/metrics';

/** Leaves room for the error under the focused field. */
const KEYBOARD_CLEARANCE = 56;

export function ScrollContent(
  props: Pick<ComponentPropsWithRef<typeof KeyboardAwareScrollView>, 'children' | 'ref'>,
) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, padding: SCREEN_PADDING, paddingBottom: 24, gap: 16 },
});
