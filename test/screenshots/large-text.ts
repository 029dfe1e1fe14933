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
