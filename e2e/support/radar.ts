import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/engine/radar/viewport';

import { listPathPoints } from '../../testSupport/scene';
import { getCenterPoint } from './touch';

export function findPlot(page: Page): Locator {
  return page.getByLabel(/^Radar, range/);
}

/** The page coordinates of the last symbol that the path with `testId` draws. */
export async function findSymbolPoint(page: Page, testId: string): Promise<Point> {
  const pathData = await page.getByTestId(testId).last().getAttribute('d');
  const [x = 0, y = 0] = listPathPoints(pathData ?? '').at(-1) ?? [];
  const center = await getCenterPoint(findPlot(page));
  return { x: center.x + x, y: center.y + y };
}
