import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/engine/radar/viewport';

const MOVE_STEP_COUNT = 12;

export async function getCenterPoint(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger along each path at once, through the browser's real touch input. */
export async function dragFingers(
  page: Page,
  ...paths: { start: Point; end: Point }[]
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    paths.map(({ start, end }, id) => ({
      id,
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / MOVE_STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The browser times the two taps, so a busy test runner cannot stretch the gap between them. */
export async function doubleTapPoint(page: Page, point: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeTapGesture', {
    ...point,
    tapCount: 2,
    gestureSourceType: 'touch',
  });
}
