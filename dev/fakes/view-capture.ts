import { toBlob } from 'html-to-image';

import type { ViewCapture } from '@/services/view-capture';

const PHONE_PIXEL_RATIO = 3;

/** In a browser, a view is a DOM element. */
export function createBrowserViewCapture(): ViewCapture {
  return {
    async capturePng(view) {
      const element = view as unknown as HTMLElement;
      const blob = await toBlob(element, { pixelRatio: PHONE_PIXEL_RATIO, skipFonts: true });
      if (!blob) throw new Error('The browser could not encode the view as a PNG file');
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}
