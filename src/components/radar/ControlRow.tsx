import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Pills at both ends of a row. Touches between them reach the plot underneath. */
export function ControlRow({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={[styles.group, styles.leftGroup]}>{left}</View>
      <View style={styles.group}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 6, pointerEvents: 'box-none' },
  group: { flexDirection: 'row', gap: 6 },
  leftGroup: { flexShrink: 1 },
});
