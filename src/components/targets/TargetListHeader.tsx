import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { useTrafficSnapshot } from '@/runtime/hooks';

import { Paragraph } from '../controls/Paragraph';

const text = strings.targets;

export function TargetListHeader({ rowCount }: { rowCount: number }) {
  const { ownShip, isTargetLimitReached } = useTrafficSnapshot();
  return (
    <View style={styles.header}>
      {ownShip.position === null && <Paragraph color="caution">{text.sortedByNameHint}</Paragraph>}
      {isTargetLimitReached && <Paragraph color="caution">{text.limitHint}</Paragraph>}
      <View style={styles.columnTitles}>
        <Paragraph variant="label">{text.formatCount(rowCount)}</Paragraph>
        <Paragraph variant="label">{text.cpaColumn}</Paragraph>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 6, gap: 8 },
  columnTitles: { flexDirection: 'row', justifyContent: 'space-between' },
});
