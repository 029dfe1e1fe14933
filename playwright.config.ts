import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/chromium';

const port = Number(process.env.APP_PORT ?? 8099);

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: require.resolve('./test/e2e/support/build-bundle'),
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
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
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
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
