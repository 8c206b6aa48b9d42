import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { IconTile } from './Tile';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  hint: string;
  /** The action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} tone={tone} isLarge />
      <View style={styles.texts}>
        <AppText role="heading" variant="boldTitle" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="body" color="secondaryText" style={styles.text}>
          {hint}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 20, alignItems: 'center', justifyContent: 'center', gap: 16 },
  texts: { maxWidth: 340, gap: 6 },
  text: { textAlign: 'center' },
});
