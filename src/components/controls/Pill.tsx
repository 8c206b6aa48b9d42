import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/ThemeContext';
import { getSurfaceStyle, TONE_COLORS, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends TouchableProps {
  icon?: LucideIcon;
  title?: string;
  tone?: Tone;
  /** Drops the icon and sets the title on two lines, to fit a corner of a small plot. */
  isNarrow?: boolean;
  children?: ReactNode;
}

export function Pill({
  icon,
  title,
  tone = 'neutral',
  isNarrow = false,
  children,
  style,
  ...touchableProps
}: PillProps) {
  const palette = usePalette();
  const { foreground } = TONE_COLORS[tone];
  return (
    <Touchable style={[styles.pill, getSurfaceStyle(tone, palette), style]} {...touchableProps}>
      {icon && !isNarrow && <Icon icon={icon} color={foreground} size={18} />}
      {title !== undefined && (
        <AppText
          variant="control"
          color={foreground}
          numberOfLines={isNarrow ? 2 : 1}
          style={isNarrow ? styles.narrowTitle : styles.title}
        >
          {isNarrow ? title.replace(' ', '\n') : title}
        </AppText>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 13,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: { flexShrink: 1 },
  narrowTitle: { fontSize: 12, lineHeight: 14, textAlign: 'center' },
});
