/** Draws on the editor's canvas, or Quick draw's, in font units. */
import type { Page } from '@playwright/test';

import { expect } from './test';
import { listLinePoints, type ScreenPoint } from './touch';

type FontPoint = readonly [x: number, y: number];

/** Chromium takes a finger that lifts sooner after its last move as a fling, and drops the next tap. */
const FLING_TIMEOUT_MS = 90;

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

/** Puts one finger down and moves it through `points`, with `stepCount` events per leg. */
export async function beginStroke(page: Page, touch, points: readonly FontPoint[], stepCount = 3) {
  const [start, ...corners] = points.map(await getCanvasMapping(page));
  await touch.press(start);
  for (const [index, corner] of corners.entries()) {
    const leg = listLinePoints(corners[index - 1] ?? start, corner, stepCount).slice(1);
    for (const point of leg) await touch.move(point);
  }
}

export async function drawStroke(page: Page, touch, points: readonly FontPoint[], stepCount = 3) {
  await beginStroke(page, touch, points, stepCount);
  await page.waitForTimeout(FLING_TIMEOUT_MS);
  await touch.release();
}

export async function tapCanvas(page: Page, touch, ...points: readonly FontPoint[]) {
  const convertToScreen = await getCanvasMapping(page);
  for (const point of points) await touch.tap(convertToScreen(point));
}

export function selectTool(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).tap();
}
