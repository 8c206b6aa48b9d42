import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { getEffectiveSort } from '@/engine/traffic/targetOrder';
import type { TargetSort } from '@/engine/traffic/types';
import { strings } from '@/i18n/strings';
import { useSetting, useTrafficSnapshot } from '@/runtime/hooks';
import { CONTROL_GAP } from '@/theme/metrics';
import { useLayout } from '@/theme/useLayout';

import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { SegmentedControl } from '../controls/SegmentedControl';
import { TextBox } from '../controls/TextBox';

const text = strings.targets;

interface TargetListControlsProps {
  query: string;
  onChangeQuery(query: string): void;
  onChangeSort(sort: TargetSort): void;
}

export function TargetListControls({
  query,
  onChangeQuery,
  onChangeSort,
}: TargetListControlsProps) {
  const snapshot = useTrafficSnapshot();
  const sort = getEffectiveSort(snapshot, useSetting('targetSort'));
  const isSingleRow = useLayout().isLandscapePhone;

  return (
    <View style={[styles.controls, isSingleRow && styles.row]}>
      <View style={isSingleRow && styles.column}>
        <TextBox
          label={text.search}
          placeholder={text.search}
          returnKeyType="search"
          value={query}
          onChangeText={onChangeQuery}
          prefix={<Icon icon={Search} color="secondaryText" size={18} />}
          suffix={
            query !== '' && (
              <IconButton
                icon={X}
                iconSize={18}
                color="secondaryText"
                label={text.clearSearch}
                onPress={() => onChangeQuery('')}
                style={styles.clearButton}
              />
            )
          }
        />
      </View>
      <View style={isSingleRow && styles.column}>
        <SegmentedControl
          label={text.sortLabel}
          options={['distance', 'cpa', 'name'] as const}
          selectedOption={sort}
          getTitle={(option) => text.sorts[option]}
          isDisabled={(option) => getEffectiveSort(snapshot, option) !== option}
          onSelect={onChangeSort}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: CONTROL_GAP, paddingBottom: CONTROL_GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  clearButton: { marginRight: -14 },
});
