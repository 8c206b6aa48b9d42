import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Paragraph } from './Paragraph';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useEffect(() => {
    if (error !== undefined) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Paragraph variant="label">{label}</Paragraph>
      {children}
      {message !== undefined && (
        <Paragraph color={error ? 'caution' : 'secondaryText'}>{message}</Paragraph>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
