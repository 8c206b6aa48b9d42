import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findPrimaryTrialTarget } from '@/engine/collision/trialManoeuvre';
import { createPolarVector } from '@/engine/geo/vector';
import { createEncounterPaths } from '@/engine/radar/encounterPaths';
import { formatLine } from '@/engine/radar/pathData';
import {
  CENTER_POINT,
  createPolarPoint,
  getTrueBearingDeg,
  type Point,
  type Viewport,
} from '@/engine/radar/viewport';
import {
  useRuntime,
  useSelectedMmsi,
  useSetting,
  useTrafficSnapshot,
  useTrialMotion,
} from '@/runtime/hooks';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { CircularClip } from '../plot/CircularClip';
import { EncounterMarks } from '../plot/EncounterMarks';
import { PlotCanvas, PlotPath } from '../plot/PlotCanvas';
import { PATH_STYLES } from '../plot/plotStyles';

/** The trial course on the plot. It is a drawing of its own, so a drag does not redraw the traffic. */
export function TrialOverlay({ viewport }: { viewport: Viewport }) {
  const motion = useTrialMotion();
  const vectorMode = useSetting('vectorMode');
  const target = findPrimaryTrialTarget(useTrafficSnapshot(), useSelectedMmsi());
  if (motion === null) return null;

  const handlePoint = createPolarPoint(
    motion.courseDeg - viewport.upDirectionDeg,
    viewport.radiusPt,
  );
  const velocityKn = createPolarVector(motion.courseDeg, motion.speedKn);
  return (
    <>
      <CircularClip radiusPt={viewport.radiusPt}>
        <PlotCanvas sizePt={2 * viewport.radiusPt}>
          <PlotPath data={formatLine(CENTER_POINT, handlePoint)} {...PATH_STYLES.trialCourse} />
          {target && (
            <EncounterMarks
              paths={createEncounterPaths(target, velocityKn, vectorMode, viewport)}
              color="caution"
            />
          )}
        </PlotCanvas>
      </CircularClip>
      <TrialHandle point={handlePoint} viewport={viewport} />
    </>
  );
}

/** Screen reader users set the course with the panel's stepper instead. */
function TrialHandle({ point, viewport }: { point: Point; viewport: Viewport }) {
  const { trial } = useRuntime();
  const styles = useStyles(createStyles);
  const plotCenterRef = useRef(CENTER_POINT);

  const drag = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ absoluteX, absoluteY }) => {
      plotCenterRef.current = { x: absoluteX - point.x, y: absoluteY - point.y };
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = plotCenterRef.current;
      trial.updateTrial({
        courseDeg: getTrueBearingDeg({ x: absoluteX - x, y: absoluteY - y }, viewport),
      });
    });

  return (
    <GestureDetector gesture={drag}>
      <View
        testID="trial-handle"
        collapsable={false}
        style={[
          styles.touchArea,
          { transform: [{ translateX: point.x }, { translateY: point.y }] },
        ]}
      >
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    touchArea: {
      position: 'absolute',
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      padding: 11,
    },
    handle: {
      flex: 1,
      borderRadius: 13,
      borderWidth: 2,
      borderColor: palette.radarBackground,
      backgroundColor: palette.caution,
    },
  });
