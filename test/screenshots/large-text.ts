import type { Page } from '@playwright/test';

/** Makes `useWindowDimensions` report 200%; react-native-web has the scale as a literal 1. */
export async function reportLargeFontScale(page: Page): Promise<void> {
  await page.route(/\.bundle\?/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale: 1,', 'fontScale: 2,'),
    });
  });
}

/**
 * Imitates a system text size of 200%, which a browser does not apply to react-native-web. Runs in
 * the page, and reads each text's scaling props from its React component.
 */
export function enlargeText(): void {
  const FONT_SCALE = 2;

  function getFontScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(FONT_SCALE, maxFontSizeMultiplier);
      fiber = fiber.return;
    }
    return FONT_SCALE;
  }

  const selector = ':is([dir="auto"], input, textarea):not([data-enlarged])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getFontScale(element);
    element.dataset.enlarged = '';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
