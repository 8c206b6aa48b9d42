import { StyleSheet, View } from 'react-native';

import { useFocusedStore, useRuntime } from '@/runtime/hooks';
import { SCREEN_PADDING } from '@/theme/metrics';

import { useHasListedTargets } from '../targets/useHasListedTargets';
import { PlotArea, type CornerRows } from './PlotArea';
import { RadarHeader } from './RadarHeader';
import { RadarStrip } from './RadarStrip';
import { RadarTargetList } from './RadarTargetList';
import { RangeControls } from './RangeControls';

const CORNER_ROWS: CornerRows = { view: { edge: 'top', offsetPt: 6, widthPt: 80 } };

export function LandscapePhoneRadar() {
  // The summary would repeat the list's first row, in the little room that there is.
  const hasListedTargets = useHasListedTargets();
  // The trial panel leaves no room for a row.
  const isTrialActive = useFocusedStore(useRuntime().stores.radarUi, ({ trial }) => trial !== null);
  return (
    <View style={styles.columns}>
      <PlotArea rows={CORNER_ROWS} />
      <View style={styles.panel}>
        <RadarHeader />
        <RadarStrip hasSummary={!hasListedTargets} />
        <View style={styles.list}>{!isTrialActive && <RadarTargetList hasControls={false} />}</View>
        <RangeControls />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  panel: { width: 336, paddingVertical: 6, paddingRight: SCREEN_PADDING / 2, gap: 6 },
});
