/** Draws on the editor's canvas, or Quick draw's, in font units. */
import type { Page } from '@playwright/test';

import { expect } from './test';
import { listLinePoints, type ScreenPoint } from './touch';

type FontPoint = readonly [x: number, y: number];

/** Returns the mapping from font units to the screen, once the view has stopped moving. */
export async function getCanvasMapping(page: Page, unitsPerEm = 1000) {
  const emSquare = page.getByTestId('em-square');
  // Playwright waits here until the element's box is equal in two consecutive frames.
  await (await emSquare.elementHandle()).waitForElementState('stable');
  const box = await emSquare.boundingBox();
  expect(box.width).toBeGreaterThan(0);
  const zoom = box.width / unitsPerEm;
  return ([x, y]: FontPoint): ScreenPoint => ({
    x: box.x + x * zoom,
    y: box.y + box.height - y * zoom,
  });
}

/** Drags one finger through `points`, with `stepCount` touch events from each to the next. */
export async function drawStroke(page: Page, touch, points: readonly FontPoint[], stepCount = 3) {
  const corners = points.map(await getCanvasMapping(page));
  const path = corners
    .slice(1)
    .flatMap((corner, index) => listLinePoints(corners[index], corner, stepCount).slice(1));
  await touch.drag([corners[0], ...path]);
}

export async function tapCanvas(page: Page, touch, ...points: readonly FontPoint[]) {
  const convertToScreen = await getCanvasMapping(page);
  for (const point of points) await touch.tap(convertToScreen(point));
}

export function selectTool(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).tap();
}
