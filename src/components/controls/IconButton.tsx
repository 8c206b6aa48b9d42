import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({ icon, color, iconSize, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
