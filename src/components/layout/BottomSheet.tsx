import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';
import { CONTENT_COLUMN_STYLE } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { ScreenAlarmBanner } from '../alarms/ScreenAlarmBanner';
import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';

interface BottomSheetProps {
  title: string;
  /** Also called by the scrim and by Android's back button. */
  onClose(): void;
  children: ReactNode;
}

export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();

  // A tap that was meant to close the keyboard must not discard what was typed.
  function handleScrimPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.safeArea}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={handleScrimPress}
              style={StyleSheet.absoluteFill}
            />
            <SafeAreaView edges={['bottom']} style={styles.sheet}>
              <View style={styles.header}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon={X}
                  color="secondaryText"
                  label={strings.common.close}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <ScreenAlarmBanner onBeforeNavigate={onClose} />
                {children}
              </ScrollView>
            </SafeAreaView>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    safeArea: { flex: 1, justifyContent: 'flex-end' },
    sheet: {
      ...CONTENT_COLUMN_STYLE,
      flexShrink: 1,
      marginTop: 12,
      borderTopLeftRadius: 20,
      borderTopRightRadius: 20,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: palette.dividerBorder,
      backgroundColor: palette.cardBackground,
    },
    header: {
      paddingLeft: 20,
      paddingRight: 6,
      paddingTop: 8,
      flexDirection: 'row',
      alignItems: 'center',
    },
    title: { flex: 1 },
    content: { padding: 16, paddingTop: 4, gap: 12 },
  });
