import type { Page } from '@playwright/test';

/**
 * Lists the visible controls that lack a role, a label, or the size of a thumb. Runs in the page,
 * where react-native-web gives every pressable view a tab index and the pointer cursor.
 */
function findFaultyControls(): string[] {
  const MIN_TOUCH_SIZE = 44;
  const CONTROL_SELECTOR =
    'button, input, textarea, [tabindex="0"], [role="slider"], [role="switch"], [role="tab"]';
  return [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap((element) => {
      const label = element.getAttribute('aria-label');
      const hasRole = element.hasAttribute('role') || element.matches('input, textarea');
      const { offsetWidth: width, offsetHeight: height } = element;
      // The browser build of the slider library drops the height that the phone builds apply.
      const isLargeEnough = element.role === 'slider' || Math.min(width, height) >= MIN_TOUCH_SIZE;
      const name = label ?? element.outerHTML.slice(0, 120);
      return [
        ...(label ? [] : [`No label: ${name}`]),
        ...(hasRole ? [] : [`No role: ${name}`]),
        ...(isLargeEnough ? [] : [`Only ${width} x ${height} points: ${name}`]),
      ];
    });
}

export function listAccessibilityFaults(page: Page): Promise<string[]> {
  return page.evaluate(findFaultyControls);
}
