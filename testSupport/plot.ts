import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/engine/radar/viewport';

import { advanceSeconds } from './runtime';
import { listPathPoints } from './scene';

const PLOT_CENTER_PT = 199;

/** The positions drawn by the path with `testId`, in points from the centre of the plot. */
export function listDrawnPoints(testId: string): number[][] {
  return screen.queryAllByTestId(testId).flatMap((path) => listPathPoints(path.props.d));
}

async function fireGesture(testId: string, events: object[]): Promise<void> {
  await advanceSeconds(0);
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceSeconds(0);
}

export async function tapPlot({ x, y }: Point, testId = 'plot-tap'): Promise<void> {
  const event = { x: PLOT_CENTER_PT + x, y: PLOT_CENTER_PT + y };
  await fireGesture(testId, [event, event, event]);
}

export async function doubleTapPlot(point: Point): Promise<void> {
  await tapPlot(point, 'plot-double-tap');
}

export async function pinchPlot(scale: number): Promise<void> {
  await fireGesture('plot-pinch', [{ scale: 1 }, { scale: 1 }, { scale }, { scale }]);
}
