import { test as baseTest, expect, type CDPSession, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { buildDatabaseBytes } from '../../support/database';
import { createTouchDriver } from './touch';

export { expect };

/** The status bar and home indicator of a 390 x 844 phone, and the status bar of other devices. */
function getSafeAreaInsets(page: Page) {
  return page.viewportSize().width === 390 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
}

function createAppDriver(page: Page) {
  return {
    /** Starts the app at `path` with `fonts` already stored. */
    async open({ fonts = [], path = '/' } = {}) {
      if (fonts.length > 0) {
        const base64 = Buffer.from(await buildDatabaseBytes(fonts)).toString('base64');
        await page.addInitScript((value) => (window.initialDatabaseBase64 = value), base64);
      }
      await page.goto(path);
      await page.waitForFunction(() => window.devControls);
    },

    /** Starts the app on a page of `font`'s project; the default is the glyph grid. */
    async openProject(font, projectPage = '') {
      await this.open({ fonts: [font], path: `/project/${font.id}/${projectPage}` });
    },

    /** Restarts the app after the one second within which it must have saved. */
    async restart() {
      await page.waitForTimeout(1000);
      await page.reload();
    },

    getButton: (name: string) => page.getByRole('button', { name, exact: true }),
    tapButton: (name: string) => page.getByRole('button', { name, exact: true }).tap(),
    openTab: (name: string) => page.getByRole('tab', { name, exact: true }).tap(),
    getField: (name: string) => page.getByRole('textbox', { name, exact: true }),

    /** Returns the file that `action` passes to the share sheet. */
    async captureSharedFile(action: () => Promise<unknown>) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 60_000 }),
        action(),
      ]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },

    /** Answers the file picker that `action` opens. */
    async pickFile(action: () => Promise<unknown>, name: string, content: Uint8Array | string) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
      await chooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
  };
}

export const test = baseTest.extend<{
  app: ReturnType<typeof createAppDriver>;
  touch: ReturnType<typeof createTouchDriver>;
  devTools: CDPSession;
}>({
  /** One session per page, because attaching another resets the emulated safe area. */
  async devTools({ page }, runTest) {
    await runTest(await page.context().newCDPSession(page));
  },

  /** Fails the test on an uncaught error, and on any request that leaves the preview's origin. */
  async app({ page, baseURL, devTools }, runTest) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.stack}`));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`Request to ${url}`);
    });
    page.on('websocket', (socket) => {
      if (new URL(socket.url()).host !== new URL(baseURL).host)
        faults.push(`Socket to ${socket.url()}`);
    });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(page) });

    await runTest(createAppDriver(page));
    expect(faults).toEqual([]);
  },

  async touch({ devTools }, runTest) {
    await runTest(createTouchDriver(devTools));
  },
});
