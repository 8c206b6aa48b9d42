import { StyleSheet, View } from 'react-native';

import type { ConnectionStatus } from '@/services/connection/types';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeContext';

const COLOR_BY_STATUS: Record<ConnectionStatus, ColorName> = {
  idle: 'staleSymbol',
  connecting: 'staleSymbol',
  connected: 'atonSymbol',
  receiving: 'brand',
  stale: 'caution',
  error: 'caution',
};

export function StatusDot({ status }: { status: ConnectionStatus }) {
  return <View style={[styles.dot, { backgroundColor: usePalette()[COLOR_BY_STATUS[status]] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: 5 } });
