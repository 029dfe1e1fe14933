import type { Page } from '@playwright/test';

import { getCanvasMapping } from './drawing';

/** The `#RRGGBB` colors that the screen shows at `points`, given in font units. */
export async function readCanvasColors(page: Page, ...points: [x: number, y: number][]) {
  const positions = points.map(await getCanvasMapping(page));
  const screenshot = await page.screenshot({ scale: 'css' });
  return page.evaluate(
    async ([base64, pixels]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      return pixels.map(({ x, y }) => {
        const channels = [...context.getImageData(x, y, 1, 1).data.slice(0, 3)];
        const digits = channels.map((channel) => channel.toString(16).padStart(2, '0'));
        return `#${digits.join('').toUpperCase()}`;
      });
    },
    [screenshot.toString('base64'), positions] as const,
  );
}

/** Whether each point shows ink in the light scheme's text color. */
export async function readInk(page: Page, ...points: [x: number, y: number][]) {
  const colors = await readCanvasColors(page, ...points);
  return colors.map((color) => parseInt(color.slice(5), 16) < 0x60);
}
