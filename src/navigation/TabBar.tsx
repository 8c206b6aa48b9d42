import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import List from 'lucide-react-native/icons/list';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, MaxFontScaleContext } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { strings } from '@/i18n/strings';
import { useRuntime } from '@/runtime/hooks';
import { selectUnreadCount } from '@/store/messagesStore';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

const TABS = [
  { name: 'Radar', icon: Radar },
  { name: 'Targets', icon: List },
  { name: 'Messages', icon: MessageSquareWarning },
  { name: 'Settings', icon: Settings },
] as const;

const MAX_BADGE_COUNT = 99;

export function TabBar({
  state,
  navigation,
  insets,
  isVertical,
}: BottomTabBarProps & { isVertical: boolean }) {
  const styles = useStyles(createStyles);
  const unreadCount = useStore(useRuntime().stores.messages, selectUnreadCount);
  const barStyle = isVertical
    ? [styles.verticalBar, { paddingLeft: insets.left, paddingTop: insets.top }]
    : styles.horizontalBar;

  return (
    <MaxFontScaleContext value={1.1}>
      <View role="tablist" style={[styles.bar, barStyle, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'brand' : 'secondaryText';
          const hasBadge = name === 'Messages' && unreadCount > 0;
          return (
            <Touchable
              key={name}
              role="tab"
              label={hasBadge ? strings.tabs.formatUnreadLabel(unreadCount) : strings.tabs[name]}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !isVertical && styles.horizontalTab]}
            >
              <View style={[styles.iconArea, isSelected && styles.selectedIconArea]}>
                <Icon icon={icon} color={color} size={22} />
                {hasBadge && (
                  <View style={styles.badge}>
                    <AppText variant="tab" color="alarmForeground">
                      {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText variant="tab" color={color}>
                {strings.tabs[name]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </MaxFontScaleContext>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      justifyContent: 'center',
      borderColor: palette.dividerBorder,
      backgroundColor: palette.tabBarBackground,
    },
    horizontalBar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
    verticalBar: { gap: 12, borderRightWidth: StyleSheet.hairlineWidth },
    tab: { height: 54, minWidth: 68, alignItems: 'center', justifyContent: 'center', gap: 2 },
    horizontalTab: { flex: 1, maxWidth: 160 },
    iconArea: {
      width: 52,
      height: 28,
      borderRadius: 14,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selectedIconArea: { backgroundColor: palette.brandTint },
    badge: {
      position: 'absolute',
      top: -3,
      right: 0,
      minWidth: 18,
      height: 18,
      paddingHorizontal: 4,
      borderRadius: 9,
      backgroundColor: palette.alarm,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
