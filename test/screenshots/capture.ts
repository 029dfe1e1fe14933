import { join } from 'node:path';

import { listAccessibilityFaults } from '../e2e/support/accessibility';
import { expect, test as appTest } from '../e2e/support/test';
import { enlargeText, reportLargeFontScale } from './large-text';

export { expect };

const OUTPUT_DIRECTORY = join(__dirname, '../../build/screenshots');
/** Longer than the app's animations. */
const SETTLE_MS = 450;

export const test = appTest.extend<{ capture: (name: string) => Promise<void> }>({
  /** Writes build/screenshots/<size>/<name>-light.png and -dark.png, and checks the controls. */
  async capture({ page }, runTest, testInfo) {
    const hasLargeText = testInfo.project.name === 'large-text';
    if (hasLargeText) await reportLargeFontScale(page);
    await runTest(async (name) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        if (hasLargeText) {
          await page.evaluate(enlargeText);
          await page.waitForTimeout(SETTLE_MS);
        }
        await page.screenshot({
          path: join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}-${colorScheme}.png`),
        });
      }
      await page.emulateMedia({ colorScheme: 'light' });
      expect.soft(await listAccessibilityFaults(page), name).toEqual([]);
    });
  },
});
