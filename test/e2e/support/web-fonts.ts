import type { Page } from '@playwright/test';

/** Loads a font file through Chromium's own sanitizer. Rejects when that refuses the file. */
export function loadWebFont(page: Page, family: string, bytes: Uint8Array) {
  return page.evaluate(
    async ([name, byteValues]) => {
      document.fonts.add(await new FontFace(name, new Uint8Array(byteValues)).load());
    },
    [family, [...bytes]] as const,
  );
}

/** The RGBA value at each `[x, y]` of `points`, in font units, of black text on white. */
export function readTextPixels(page: Page, family: string, text: string, points) {
  return page.evaluate(
    ([name, characters, fontPoints]) => {
      const [scale, baseline] = [0.2, 200];
      const context = new OffscreenCanvas(300, 300).getContext('2d');
      context.fillStyle = 'white';
      context.fillRect(0, 0, 300, 300);
      context.fillStyle = 'black';
      context.font = `${1000 * scale}px "${name}"`;
      context.fillText(characters, 0, baseline);
      return fontPoints.map(([x, y]) => [
        ...context.getImageData(x * scale, baseline - y * scale, 1, 1).data,
      ]);
    },
    [family, text, points] as const,
  );
}

/** Decodes an image file in Chromium, and reads the RGBA value at each `{ x, y }` pixel. */
export function readImage(page: Page, bytes: Uint8Array, mimeType: string, points) {
  return page.evaluate(
    async ([url, pixelPoints]) => {
      const image = Object.assign(new Image(), { src: url });
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0);
      return {
        width,
        height,
        pixels: pixelPoints.map(({ x, y }) => [...context.getImageData(x, y, 1, 1).data]),
      };
    },
    [`data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}`, points] as const,
  );
}
