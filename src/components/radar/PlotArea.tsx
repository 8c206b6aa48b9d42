import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SCREEN_PADDING } from '@/theme/metrics';

import { BEARING_SCALE_MARGIN_PT } from '../plot/BearingScale';
import { RadarPlot } from '../plot/RadarPlot';
import { TrialOverlay } from '../trial/TrialOverlay';
import { EmptyPlotMessage } from './EmptyPlotMessage';
import { fitPlotCircle, type CornerRow, type Size } from './fitPlotCircle';
import { PlotNotes } from './PlotNotes';
import { RangeControls } from './RangeControls';
import { StatusControls } from './StatusControls';
import { useRadarScene } from './useRadarScene';
import { ViewControls } from './ViewControls';

/** The control rows that a layout puts in the corners around the plot. */
export interface CornerRows {
  status?: CornerRow;
  view: CornerRow;
  range?: CornerRow;
}

/** Takes the space that the layout leaves, and fits the plot and its corner controls into it. */
export function PlotArea({ rows }: { rows: CornerRows }) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a size of zero.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View testID="plot-area" onLayout={handleLayout} style={styles.area}>
      {size !== null && <PlotAreaContent size={size} rows={rows} />}
    </View>
  );
}

function PlotAreaContent({ size, rows }: { size: Size; rows: CornerRows }) {
  const { centerY, radiusPt } = useMemo(
    () => fitPlotCircle(size, Object.values(rows)),
    [size, rows],
  );
  const scene = useRadarScene(Math.max(1, radiusPt - BEARING_SCALE_MARGIN_PT));

  return (
    <>
      <View style={[styles.plotFrame, { top: centerY - radiusPt }]}>
        <RadarPlot scene={scene} />
        {scene.center === null && <EmptyPlotMessage />}
        <PlotNotes hasCenter={scene.center !== null} />
        <TrialOverlay viewport={scene.viewport} />
      </View>
      <CornerRowView row={rows.status}>
        <StatusControls />
      </CornerRowView>
      <CornerRowView row={rows.view}>
        <ViewControls hiddenCount={scene.hiddenCount} />
      </CornerRowView>
      <CornerRowView row={rows.range}>
        <RangeControls />
      </CornerRowView>
    </>
  );
}

function CornerRowView({ row, children }: { row: CornerRow | undefined; children: ReactNode }) {
  if (row === undefined) return null;
  return <View style={[styles.cornerRow, { [row.edge]: row.offsetPt }]}>{children}</View>;
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center' },
  plotFrame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  cornerRow: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
});
