import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { AppText, FIXED_LAYOUT_MAX_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option | null;
  getTitle(option: Option): string;
  isDisabled?(option: Option): boolean;
  onSelect(option: Option): void;
}

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  selectedOption,
  getTitle,
  isDisabled,
  onSelect,
}: SegmentedControlProps<Option>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="radio"
            label={getTitle(option)}
            aria-checked={isSelected}
            disabled={isDisabled?.(option)}
            onPress={() => onSelect(option)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="control"
                color={isSelected ? 'brand' : 'secondaryText'}
                maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                numberOfLines={1}
              >
                {getTitle(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      borderRadius: 12,
      borderWidth: 1,
      borderColor: palette.dividerBorder,
      backgroundColor: palette.controlBackground,
    },
    touchArea: { flex: 1, height: TOUCH_TARGET_SIZE, padding: 3 },
    segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
    selectedSegment: {
      borderWidth: 1,
      borderColor: palette.brand,
      backgroundColor: palette.brandTint,
    },
  });
