import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  valueText: string;
  decreaseLabel: string;
  increaseLabel: string;
  canDecrease?: boolean;
  canIncrease?: boolean;
  onStep(direction: -1 | 1): void;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  valueText,
  decreaseLabel,
  increaseLabel,
  canDecrease = true,
  canIncrease = true,
  onStep,
  style,
}: StepperProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        label={decreaseLabel}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <View style={styles.value}>
        <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {valueText}
        </AppText>
      </View>
      <IconButton
        icon={Plus}
        label={increaseLabel}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    stepper: {
      height: TOUCH_TARGET_SIZE,
      borderRadius: TOUCH_TARGET_SIZE / 2,
      borderWidth: 1,
      borderColor: palette.dividerBorder,
      backgroundColor: palette.cardBackground,
      flexDirection: 'row',
      alignItems: 'center',
    },
    // A long value extends over the blank margins of the two buttons.
    value: { flex: 1, marginHorizontal: -12, alignItems: 'center', pointerEvents: 'none' },
  });
