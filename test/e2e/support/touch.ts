import type { CDPSession, Locator } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

/** Chromium takes a release in motion for a fling, and then drops the next tap. */
const REST_BEFORE_RELEASE_MS = 90;

export interface ScreenPoint {
  x: number;
  y: number;
  /** Stylus pressure in 0..1. */
  force?: number;
}

/** Returns `stepCount + 1` evenly spaced points from `start` to `end`. */
export function listLinePoints(
  start: ScreenPoint,
  end: ScreenPoint,
  stepCount = 10,
): ScreenPoint[] {
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    x: start.x + ((end.x - start.x) * step) / stepCount,
    y: start.y + ((end.y - start.y) * step) / stepCount,
  }));
}

/** The screen point at a fraction of the element's box, once the element has stopped moving. */
export async function getPointIn(
  locator: Locator,
  xRatio = 0.5,
  yRatio = 0.5,
): Promise<ScreenPoint> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
}

/** Real touch events through the DevTools protocol. Each point of a call is one finger. */
export function createTouchDriver(session: CDPSession) {
  async function dispatchTouch(type, points: ScreenPoint[]) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  const touch = {
    press: (...points: ScreenPoint[]) => dispatchTouch('touchStart', points),
    move: (...points: ScreenPoint[]) => dispatchTouch('touchMove', points),
    release: () => dispatchTouch('touchEnd', []),

    async tap(...points: ScreenPoint[]) {
      await touch.press(...points);
      await touch.release();
    },

    /** Moves one finger along each path, all at the same time. */
    async drag(...paths: ScreenPoint[][]) {
      await touch.press(...paths.map((path) => path[0]));
      for (let index = 1; index < paths[0].length; index += 1) {
        await touch.move(...paths.map((path) => path[index]));
      }
      await setTimeout(REST_BEFORE_RELEASE_MS);
      await touch.release();
    },

    async dragBy(locator: Locator, deltaX: number, deltaY: number) {
      const start = await getPointIn(locator);
      await touch.drag(listLinePoints(start, { x: start.x + deltaX, y: start.y + deltaY }));
    },

    /** Holds a finger on `target` until `result` appears. */
    async longPress(target: Locator, result: Locator) {
      await touch.press(await getPointIn(target));
      await result.waitFor();
      await touch.release();
    },
  };
  return touch;
}
