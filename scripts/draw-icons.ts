/** Draws the app icon and the splash images into assets/. Run it with `npx tsx scripts/draw-icons.ts`. */
import { chromium } from '@playwright/test';

import { findChromium } from '../test/e2e/support/chromium';

const IMAGE_SIZE = 1024;

/** A single-storey "a" as one brush stroke, centered on the origin. */
const LETTER =
  'M150-150C118-204 56-226-10-214C-128-192-212-84-212 46C-212 150-152 214-74 214C44 214 134 70 166-176C150-50 136 50 140 124C143 186 172 214 212 214C244 214 270 200 292 178';

interface IconImage {
  readonly fileName: string;
  readonly inkColor: string;
  readonly backgroundColor?: string;
  readonly scale: number;
}

/** Android masks adaptive icons and splash images to a circle of about 0.6 of their size. */
const IMAGES: readonly IconImage[] = [
  { fileName: 'icon.png', inkColor: '#FFFFFF', backgroundColor: '#3A3AF4', scale: 1.08 },
  { fileName: 'adaptive-icon.png', inkColor: '#FFFFFF', scale: 0.7 },
  { fileName: 'splash-icon.png', inkColor: '#3A3AF4', scale: 0.95 },
  { fileName: 'splash-icon-dark.png', inkColor: '#8F92FF', scale: 0.95 },
];

/** The letter on its baseline, with a node and its two handles. */
function formatIcon({ inkColor, backgroundColor, scale }: IconImage): string {
  const background = backgroundColor
    ? `<rect x="-512" y="-512" width="1024" height="1024" fill="${backgroundColor}"/>`
    : '';
  const guideLength = backgroundColor ? 512 : 300;
  return `
    <svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="-512 -512 1024 1024" style="display:block">
      ${background}
      <g transform="scale(${scale})" fill="none" stroke="${inkColor}" stroke-linecap="round" stroke-linejoin="round">
        <path d="M-${guideLength} 262H${guideLength}" stroke-width="10" opacity="0.4"/>
        <mask id="gap"><rect x="-512" y="-512" width="1024" height="1024" fill="#FFF" stroke="none"/>
          <circle cx="-14" cy="-266" r="46" fill="#000" stroke="none"/></mask>
        <g mask="url(#gap)">
          <path d="${LETTER}" transform="translate(-34 0)" stroke-width="96"/>
          <path d="M-234-266H206" stroke-width="12"/>
        </g>
        <circle cx="-14" cy="-266" r="27" stroke-width="14"/>
        <circle cx="-234" cy="-266" r="22" fill="${inkColor}" stroke="none"/>
        <circle cx="206" cy="-266" r="22" fill="${inkColor}" stroke="none"/>
      </g>
    </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(`<body style="margin:0">${formatIcon(image)}</body>`);
    await page.screenshot({ path: `assets/${image.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
