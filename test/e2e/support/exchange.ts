/** Switches of the fake installer and the clipboard. */
import type { Page } from '@playwright/test';

export function configureInstaller(page: Page, settings) {
  return page.evaluate((value) => window.devControls.fontInstaller.updateSettings(value), settings);
}

/** React Native for Web derives `AppState` from this event. */
export function returnToForeground(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Opens the guide from the Export tab, after the installer has taken `settings`. */
export async function openInstallGuide(app, page: Page, font, settings = {}) {
  await app.openProject(font, 'export');
  await configureInstaller(page, settings);
  await app.tapButton('Install on this device');
}

export async function pasteText(app, page: Page, text: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((value) => window.devControls.setClipboardText(value), text);
  await app.tapButton('Paste');
}
