import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { RadarScene } from '@/engine/radar/radarScene';
import { formatSectorArcs } from '@/engine/radar/ringPaths';
import { findTarget } from '@/engine/traffic/trafficSnapshot';
import { formatRange } from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';
import {
  useConnectionState,
  useSelectedMmsi,
  useSettings,
  useTrafficSnapshot,
} from '@/runtime/hooks';

import { MaxFontScaleContext } from '../controls/AppText';
import { BEARING_SCALE_MARGIN_PT, BearingScale } from './BearingScale';
import { CircularClip } from './CircularClip';
import { PLOT_LAYER_STYLE } from './PlotCanvas';
import { RingLabels, TargetLabels } from './PlotLabels';
import { RangeRings } from './RangeRings';
import { TrafficDrawing } from './TrafficDrawing';
import { usePlotGestures } from './usePlotGestures';

export function RadarPlot({ scene }: { scene: RadarScene }) {
  const snapshot = useTrafficSnapshot();
  const { rangeNm, units, showDangerSectors } = useSettings();
  const { isDown } = useConnectionState();
  const selectedTarget = findTarget(snapshot, useSelectedMmsi());
  const { radiusPt, upDirectionDeg } = scene.viewport;
  const sizePt = 2 * (radiusPt + BEARING_SCALE_MARGIN_PT);
  const { gesture, pinchStyle } = usePlotGestures(scene.plottedTargets, sizePt);

  const sectorArcs =
    showDangerSectors && !isDown ? formatSectorArcs(snapshot.dangerSectors, radiusPt) : '';
  const label = strings.radar.formatPlotLabel(
    formatRange(rangeNm, units),
    scene.plottedTargets.length,
    snapshot.urgentTargets.length,
  );

  return (
    <MaxFontScaleContext value={1}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityHint={strings.radar.plotHint}
          collapsable={false}
          style={[styles.plot, { width: sizePt, height: sizePt }]}
        >
          <RangeRings radiusPt={radiusPt} isFaded={scene.center === null} />
          <CircularClip radiusPt={radiusPt}>
            <Animated.View style={[PLOT_LAYER_STYLE, pinchStyle]}>
              <TrafficDrawing
                scene={scene}
                ownShipColor={snapshot.ownShip.source === 'manual' ? 'caution' : 'primaryText'}
                encounterColor={selectedTarget?.isDangerous && !isDown ? 'alarm' : 'secondaryText'}
              />
              <TargetLabels labels={scene.labels} isConnectionDown={isDown} />
            </Animated.View>
          </CircularClip>
          {scene.center !== null && (
            <RingLabels
              radiusPt={radiusPt}
              rangeNm={rangeNm}
              units={units}
              ringRatios={scene.labelledRingRatios}
            />
          )}
          <BearingScale
            sizePt={sizePt}
            radiusPt={radiusPt}
            upDirectionDeg={upDirectionDeg}
            sectorArcs={sectorArcs}
          />
        </View>
      </GestureDetector>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
