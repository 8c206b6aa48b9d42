import { StyleSheet, View } from 'react-native';

import { CONTROL_GAP, SCREEN_PADDING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { PlotArea, type CornerRows } from './PlotArea';
import { RadarHeader } from './RadarHeader';
import { RadarStrip } from './RadarStrip';
import { RadarTargetList } from './RadarTargetList';

const CORNER_ROWS: CornerRows = {
  status: { edge: 'top', offsetPt: SCREEN_PADDING, widthPt: 240 },
  view: { edge: 'top', offsetPt: SCREEN_PADDING + TOUCH_TARGET_SIZE + CONTROL_GAP, widthPt: 130 },
  range: { edge: 'bottom', offsetPt: SCREEN_PADDING, widthPt: 200 },
};

/** The panel is beside the plot in landscape, and below it in portrait. */
export function TabletRadar({ isLandscape }: { isLandscape: boolean }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <PlotArea rows={CORNER_ROWS} />
      <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
        <View style={[styles.readouts, !isLandscape && styles.screen]}>
          <RadarHeader hasStatusControls={false} />
          <RadarStrip />
        </View>
        <RadarTargetList hasControls={isLandscape} />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1 },
    landscapeScreen: { flexDirection: 'row' },
    panel: {
      paddingHorizontal: SCREEN_PADDING,
      paddingTop: SCREEN_PADDING,
      gap: SCREEN_PADDING,
      borderColor: palette.dividerBorder,
    },
    sidePanel: { width: 400, borderLeftWidth: StyleSheet.hairlineWidth },
    bottomPanel: { height: 294, flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
    readouts: { gap: SCREEN_PADDING },
  });
