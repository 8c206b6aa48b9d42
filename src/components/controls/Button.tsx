import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'brand', foreground: 'brandForeground' },
  tinted: { background: 'brandTint', foreground: 'brand' },
  neutral: { background: 'controlBackground', foreground: 'primaryText' },
  destructive: { background: 'alarm', foreground: 'alarmForeground' },
  plain: { background: null, foreground: 'brand' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'label'> {
  title: string;
  /** Defaults to `title`. */
  label?: string;
  icon?: LucideIcon;
  variant?: keyof typeof COLORS_BY_VARIANT;
}

export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  style,
  ...touchableProps
}: ButtonProps) {
  const palette = usePalette();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  const surfaceStyle = background && {
    backgroundColor: palette[background],
    paddingHorizontal: 20,
  };
  // In the light theme the neutral fill is almost the screen's own colour.
  const borderStyle = variant === 'neutral' && {
    borderWidth: 1,
    borderColor: palette.dividerBorder,
  };
  return (
    <Touchable
      label={label}
      style={[styles.button, surfaceStyle, borderStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <AppText variant={background ? 'button' : 'strong'} color={foreground} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  title: { flexShrink: 1, textAlign: 'center' },
});
