import { StyleSheet, View } from 'react-native';

import { CONTROL_GAP, SCREEN_PADDING } from '@/theme/metrics';
import { useLayout } from '@/theme/useLayout';

import { PlotArea, type CornerRows } from './PlotArea';
import { RadarHeader } from './RadarHeader';
import { RadarStrip, useStripHeight } from './RadarStrip';

const REGULAR_ROWS: CornerRows = {
  view: { edge: 'top', offsetPt: 6, widthPt: 126 },
  range: { edge: 'bottom', offsetPt: CONTROL_GAP, widthPt: 160 },
};
const COMPACT_ROWS: CornerRows = {
  view: { edge: 'top', offsetPt: 4, widthPt: 80 },
  range: { edge: 'bottom', offsetPt: CONTROL_GAP, widthPt: 146 },
};

export function PortraitPhoneRadar() {
  const stripHeight = useStripHeight();
  return (
    <>
      <View style={styles.header}>
        <RadarHeader />
      </View>
      <PlotArea rows={useLayout().isCompact ? COMPACT_ROWS : REGULAR_ROWS} />
      <View style={{ height: stripHeight + CONTROL_GAP }} />
      {/* Out of the flow, so that a taller trial panel does not move the plot. */}
      <View style={styles.strip}>
        <RadarStrip />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  strip: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING, bottom: CONTROL_GAP },
});
