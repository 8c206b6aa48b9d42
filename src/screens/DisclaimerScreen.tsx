import { ScrollView, StyleSheet, View } from 'react-native';

import { Brand } from '@/components/about/Brand';
import { DisclaimerCard } from '@/components/about/DisclaimerCard';
import { Button } from '@/components/controls/Button';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { strings } from '@/i18n/strings';
import { useUpdateSettings } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

export function DisclaimerScreen() {
  const updateSettings = useUpdateSettings();
  // The notice must be in view without scrolling.
  const isSideBySide = useLayout().isLandscapePhone;

  return (
    <ScreenFrame>
      <ScrollView
        contentContainerStyle={[styles.content, isSideBySide && styles.sideBySideContent]}
      >
        <Brand caption={strings.disclaimer.tagline} />
        <View style={styles.card}>
          <DisclaimerCard />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          title={strings.disclaimer.accept}
          onPress={() => updateSettings({ disclaimerAcceptedAt: new Date().toISOString() })}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 20 },
  sideBySideContent: { flexDirection: 'row', gap: 40 },
  card: { maxWidth: 420, flexShrink: 1 },
  footer: {
    width: '100%',
    maxWidth: 468,
    alignSelf: 'center',
    paddingHorizontal: 24,
    paddingBottom: 20,
  },
});
