import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'large-text': { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

/** One project per size, such as `--project phone`. Each capture covers light and dark. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({ name, use: { viewport } })),
});
