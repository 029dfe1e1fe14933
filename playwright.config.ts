import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromium } from './test/e2e/support/chromium';

const DISABLED_FEATURES = [
  // Each of these starts a renderer process per test, which together take a third of its CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // The flag replaces Playwright's own list, of which these avoid background requests and delays.
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

const port = Number(process.env.APP_PORT ?? 8099);

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: require.resolve('./test/e2e/support/build-bundle'),
  fullyParallel: true,
  forbidOnly: true,
  // A stalled CI machine distorts the timing of gestures. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Software WebGL draws the Skia canvas on machines without a GPU.
      args: [
        '--enable-unsafe-swiftshader',
        '--disable-quic',
        `--disable-features=${DISABLED_FEATURES.join()}`,
      ],
    },
  },
  webServer: {
    command: `npm run dev -- --no-dev --port ${port}`,
    cwd: __dirname,
    env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1' },
    port,
    reuseExistingServer: process.env.APP_PORT !== undefined,
    timeout: 120_000,
  },
});
