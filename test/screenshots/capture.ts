import { join } from 'node:path';

import { test as appTest } from '../e2e/support/test';

export { expect } from '../e2e/support/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../build/screenshots');
/** Longer than the app's animations. */
const SETTLE_MS = 450;

export const test = appTest.extend<{ capture: (name: string) => Promise<void> }>({
  /** Writes the current state to build/screenshots/<size>/<name>-light.png and -dark.png. */
  async capture({ page }, runTest, testInfo) {
    await runTest(async (name) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}-${colorScheme}.png`),
        });
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});
