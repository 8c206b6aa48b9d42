import List from 'lucide-react-native/icons/list';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { CONTROL_GAP, SCREEN_PADDING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { ScreenAlarmBanner } from '../alarms/ScreenAlarmBanner';
import { AppText } from '../controls/AppText';
import { IconTile } from '../controls/Tile';
import { useHasListedTargets } from '../targets/useHasListedTargets';
import { OwnShipReadouts } from './OwnShipReadouts';
import { PlotArea, type CornerRows } from './PlotArea';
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
    <View style={[styles.fill, isLandscape && styles.landscapeScreen]}>
      <PlotArea rows={CORNER_ROWS} />
      <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
        <View style={[styles.group, !isLandscape && styles.fill]}>
          <OwnShipReadouts />
          <RadarStrip />
        </View>
        <View style={[styles.group, styles.fill]}>
          <ScreenAlarmBanner />
          <TargetListOrHint hasControls={isLandscape} />
        </View>
      </View>
    </View>
  );
}

function TargetListOrHint({ hasControls }: { hasControls: boolean }) {
  const styles = useStyles(createStyles);
  const hasListedTargets = useHasListedTargets();
  if (hasListedTargets) return <RadarTargetList hasControls={hasControls} />;
  return (
    <View style={styles.emptyList}>
      <IconTile icon={List} tone="neutral" />
      <AppText variant="hint" color="secondaryText">
        {strings.radar.emptyListHint}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    landscapeScreen: { flexDirection: 'row' },
    panel: {
      paddingHorizontal: SCREEN_PADDING,
      paddingTop: SCREEN_PADDING,
      gap: SCREEN_PADDING,
      borderColor: palette.dividerBorder,
    },
    sidePanel: { width: 400, borderLeftWidth: StyleSheet.hairlineWidth },
    bottomPanel: { height: 294, flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
    emptyList: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: CONTROL_GAP },
    group: { gap: SCREEN_PADDING },
  });
