import { configureInstaller, openInstallGuide, returnToForeground } from '../e2e/support/exchange';
import { getSampleFont } from '../support/sample-font';
import { expect, test } from './capture';

test('install guide for iOS', async ({ app, page, capture }) => {
  await openInstallGuide(app, page, getSampleFont(), { result: 'cancelled' });
  await capture('install-steps');
  await app.tapButton('Save font profile');
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('install-cancelled');

  await configureInstaller(page, { result: 'error' });
  await app.tapButton('Try again');
  await expect(page.getByText('Your device refused')).toBeVisible();
  await capture('install-refused');

  await configureInstaller(page, { result: 'ok' });
  await app.tapButton('Try again');
  await expect(app.getButton('Check again')).toBeVisible();
  await capture('install-waiting');

  await configureInstaller(page, { status: 'installed' });
  await returnToForeground(page);
  await capture('install-installed');
});

test('install guide for an outdated font with a long name', async ({ app, page, capture }) => {
  const font = { ...getSampleFont(), familyName: 'Handwriting for Birthday Cards' };
  await openInstallGuide(app, page, font, { status: 'outdated' });
  await capture('install-outdated');
});

test('install guide for Android', async ({ app, page, capture }) => {
  await openInstallGuide(app, page, getSampleFont(), { method: 'file' });
  await capture('install-android-steps');
  await app.tapButton('Save font file');
  await expect(app.getButton('Done')).toBeVisible();
  await capture('install-android-saved');
});
