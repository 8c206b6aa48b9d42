import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { searchTargets } from '@/engine/traffic/targetSearch';
import { isUrgent, sortTargets } from '@/engine/traffic/targetOrder';
import type { Target, TargetSort } from '@/engine/traffic/types';
import { strings } from '@/i18n/strings';
import {
  useSelectedMmsi,
  useSettings,
  useTrafficSnapshot,
  useUpdateSettings,
} from '@/runtime/hooks';
import { CARD_RADIUS, SCREEN_PADDING } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { TargetListControls } from './TargetListControls';
import { TargetListHeader } from './TargetListHeader';
import { TargetRow } from './TargetRow';
import { useFrozenOrder } from './useFrozenOrder';
import { useHasListedTargets } from './useHasListedTargets';

const text = strings.targets;

interface TargetListProps {
  /** Search and sort. */
  hasControls: boolean;
  onPressTarget(target: Target): void;
}

/** Blank without targets or while the connection is down: the screen around it must say why. */
export function TargetList({ hasControls, onPressTarget }: TargetListProps) {
  const styles = useStyles(createStyles);
  const snapshot = useTrafficSnapshot();
  const selectedMmsi = useSelectedMmsi();
  const hasListedTargets = useHasListedTargets();
  const { targetSort, units } = useSettings();
  const updateSettings = useUpdateSettings();
  const [query, setQuery] = useState('');
  const sortedTargets = useMemo(() => sortTargets(snapshot, targetSort), [snapshot, targetSort]);
  const { targets, releaseOrder, touchHandlers } = useFrozenOrder(sortedTargets, snapshot);
  const rows = searchTargets(targets, hasControls ? query : '');

  function handleChangeSort(sort: TargetSort): void {
    releaseOrder();
    updateSettings({ targetSort: sort });
  }

  if (!hasListedTargets) return null;
  return (
    <View style={styles.list}>
      {hasControls && (
        <TargetListControls
          query={query}
          onChangeQuery={setQuery}
          onChangeSort={handleChangeSort}
        />
      )}
      {rows.length === 0 ? (
        <EmptyState icon={SearchX} title={text.noMatchTitle} hint={text.noMatchHint}>
          <Button variant="tinted" title={text.showAll} onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <FlatList
          testID="target-list"
          data={rows}
          extraData={selectedMmsi}
          keyExtractor={({ mmsi }) => String(mmsi)}
          renderItem={({ item, index }) => (
            <View
              style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === rows.length - 1 && styles.lastRow,
                isUrgent(item) && styles.urgentRow,
              ]}
            >
              <TargetRow
                target={item}
                nowMs={snapshot.nowMs}
                units={units}
                tileBackground={isUrgent(item) ? 'cardBackground' : undefined}
                onPress={() => onPressTarget(item)}
              />
              {item.mmsi === selectedMmsi && (
                <View testID="selected-row-marker" style={styles.selectionMarker} />
              )}
            </View>
          )}
          ListHeaderComponent={<TargetListHeader rowCount={rows.length} />}
          // Every mounted row renders on each refresh, so few are kept outside the view.
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          {...touchHandlers}
        />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    list: { flex: 1 },
    content: { paddingBottom: SCREEN_PADDING },
    row: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: palette.dividerBorder,
      backgroundColor: palette.cardBackground,
      overflow: 'hidden',
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: CARD_RADIUS,
      borderTopRightRadius: CARD_RADIUS,
    },
    lastRow: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
    urgentRow: { backgroundColor: palette.alarmTint },
    selectionMarker: {
      position: 'absolute',
      top: 14,
      bottom: 14,
      left: 2,
      width: 4,
      borderRadius: 2,
      backgroundColor: palette.primaryText,
    },
  });
