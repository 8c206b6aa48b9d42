import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';

import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Drawn after the value. */
  children?: ReactNode;
}

export function ValueRow({ label, value, valueColor, children }: ValueRowProps) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText variant="body" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.valueGroup}>
        <AppText variant="rowValue" color={valueColor} style={styles.value}>
          {value}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 13,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
  },
  valueGroup: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  value: { flexShrink: 1, textAlign: 'right' },
});
