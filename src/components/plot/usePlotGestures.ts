import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findTargetAtPoint } from '@/engine/radar/hitTest';
import { getRangeAfterPinch } from '@/engine/radar/rangeLadder';
import type { PlottedTarget } from '@/engine/radar/types';
import type { Point } from '@/engine/radar/viewport';
import { useRootNavigation } from '@/navigation/routes';
import { useRuntime, useSetting, useUpdateSettings } from '@/runtime/hooks';

/** A finger slides a little on a moving boat. */
const MAX_TAP_DISTANCE_PT = 24;

/** Tap to select, double tap for details, pinch for range. `sizePt` is the detector's side. */
export function usePlotGestures(plottedTargets: readonly PlottedTarget[], sizePt: number) {
  const { stores, services, traffic } = useRuntime();
  const { setSnapshotsPaused } = traffic;
  const navigation = useRootNavigation();
  const rangeNm = useSetting('rangeNm');
  const updateSettings = useUpdateSettings();

  // A pinch only scales the drawing, on the UI thread, until the new range has been drawn.
  const pinchScale = useSharedValue(1);
  const pinchStyle = useAnimatedStyle(() => ({ transform: [{ scale: pinchScale.get() }] }));
  useEffect(() => pinchScale.set(1), [pinchScale, rangeNm]);

  function findTappedMmsi({ x, y }: Point): number | null {
    return (
      findTargetAtPoint(plottedTargets, { x: x - sizePt / 2, y: y - sizePt / 2 })?.mmsi ?? null
    );
  }

  function handleTap(point: Point): void {
    const selectedMmsi = findTappedMmsi(point);
    if (selectedMmsi !== null) services.playSelectionHaptic();
    stores.radarUi.setState({ selectedMmsi });
  }

  function handleDoubleTap(point: Point): void {
    const mmsi = findTappedMmsi(point);
    if (mmsi !== null) navigation.navigate('TargetDetail', { mmsi });
  }

  function handlePinchEnd(scale: number): void {
    setSnapshotsPaused(false);
    const nextRangeNm = getRangeAfterPinch(rangeNm, scale);
    if (nextRangeNm === rangeNm) pinchScale.set(1);
    else updateSettings({ rangeNm: nextRangeNm });
  }

  const tap = Gesture.Tap()
    .withTestId('plot-tap')
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .runOnJS(true)
    .onStart(handleTap);
  const doubleTap = Gesture.Tap()
    .withTestId('plot-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .runOnJS(true)
    .onStart(handleDoubleTap);
  const pinch = Gesture.Pinch()
    .withTestId('plot-pinch')
    .onStart(() => scheduleOnRN(setSnapshotsPaused, true))
    .onUpdate(({ scale }) => pinchScale.set(scale))
    .onEnd(() => scheduleOnRN(handlePinchEnd, pinchScale.get()));

  return { gesture: Gesture.Race(pinch, Gesture.Simultaneous(tap, doubleTap)), pinchStyle };
}
