import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { strings } from '@/i18n/strings';
import { useRuntime } from '@/runtime/hooks';
import { CONTENT_COLUMN_STYLE, SCREEN_PADDING } from '@/theme/metrics';

import { ScreenAlarmBanner } from '../alarms/ScreenAlarmBanner';
import { AppText, FIXED_LAYOUT_MAX_FONT_SCALE, MaxFontScaleContext } from '../controls/AppText';
import { Divider } from '../controls/Card';
import { IconButton } from '../controls/IconButton';
import { Notice } from '../controls/Notice';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  title: string;
  leftAction?: ReactNode;
  rightAction?: ReactNode;
  /** Stays in view above the content. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A header, then whatever every screen must show: alarms, and a failure to save. */
export function Screen({ title, leftAction, rightAction, notice, children }: ScreenProps) {
  const hasUnsavedChanges = useStore(
    useRuntime().stores.storage,
    (state) => state.hasUnsavedChanges,
  );
  return (
    <ScreenFrame>
      <MaxFontScaleContext value={FIXED_LAYOUT_MAX_FONT_SCALE}>
        <View style={styles.header}>
          <View style={styles.leftAction}>{leftAction}</View>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.rightAction}>{rightAction}</View>
        </View>
      </MaxFontScaleContext>
      <Divider />
      <View style={CONTENT_COLUMN_STYLE}>
        <ScreenAlarmBanner style={styles.banner} />
        {notice && <View style={styles.banner}>{notice}</View>}
        {hasUnsavedChanges && (
          <View style={styles.banner}>
            <Notice
              icon={Database}
              tone="caution"
              title={strings.launch.unsavedTitle}
              hint={strings.launch.unsavedHint}
            />
          </View>
        )}
      </View>
      {children}
    </ScreenFrame>
  );
}

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={26}
      color="brand"
      label={strings.common.back}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  header: { height: 56, paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center' },
  leftAction: { flex: 1, alignItems: 'flex-start' },
  rightAction: { flex: 1, alignItems: 'flex-end' },
  banner: { marginHorizontal: SCREEN_PADDING, marginTop: SCREEN_PADDING, marginBottom: 4 },
});
