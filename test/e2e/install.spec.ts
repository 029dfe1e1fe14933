import { create as readFont } from 'fontkit';
import { parse as parsePlist } from 'plist';

import { FAKE_INSTALL_ERROR_MESSAGE } from '../../dev/fakes/font-installer';
import { createRectangle, createTestFont, drawCharacter } from '../support/fonts';
import { configureInstaller, openInstallGuide, returnToForeground } from './support/exchange';
import { expect, test } from './support/test';

const FONT = drawCharacter(createTestFont(), 'S', [createRectangle(50, 0, 450, 700)]);

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('the iOS steps save a profile that holds the font being checked for', async ({
  app,
  page,
}) => {
  const familyName = 'ลายมือ <A&B>';
  await openInstallGuide(app, page, { ...FONT, familyName });
  const file = await app.captureSharedFile(() => app.tapButton('Save font profile'));

  expect(file.name).toMatch(/^[\w-]+\.mobileconfig$/);
  const profile = parsePlist(file.bytes.toString('utf8'));
  expect(profile.PayloadDisplayName).toBe(`${familyName} Regular`);
  const embeddedFont = readFont(profile.PayloadContent[0].Font);
  const [identity] = await page.evaluate(() => window.devControls.fontInstaller.queriedIdentities);
  expect(identity).toEqual({
    postScriptName: embeddedFont.postscriptName,
    uniqueId: embeddedFont.getName('uniqueSubfamily'),
  });
});

test('the guide waits until the system confirms the installation', async ({ app, page }) => {
  await openInstallGuide(app, page, FONT);
  await app.tapButton('Save font profile');
  await app.tapButton('Check again');
  await expect(page.getByText('Not installed yet')).toBeVisible();
  await expect(getHeading(page, 'Installed')).toBeHidden();

  await configureInstaller(page, { status: 'installed' });
  await returnToForeground(page);
  await expect(getHeading(page, 'Installed')).toBeVisible();
});

test('an outdated font is replaced by the same steps', async ({ app, page }) => {
  await openInstallGuide(app, page, FONT, { status: 'outdated' });
  await expect(getHeading(page, 'An older version is installed')).toBeVisible();
  await app.tapButton('Save font profile');
  await expect(app.getButton('Check again')).toBeVisible();
});

test('a cancelled save can be tried again', async ({ app, page }) => {
  await openInstallGuide(app, page, FONT, { result: 'cancelled' });
  await app.tapButton('Save font profile');
  await expect(getHeading(page, 'Cancelled')).toBeVisible();

  await configureInstaller(page, { result: 'ok' });
  await app.tapButton('Try again');
  await expect(app.getButton('Check again')).toBeVisible();
});

test('a refusal shows its reason and offers Share', async ({ app, page }) => {
  await openInstallGuide(app, page, FONT, { result: 'error' });
  await app.tapButton('Save font profile');
  await expect(page.getByText(FAKE_INSTALL_ERROR_MESSAGE)).toBeVisible();

  const file = await app.captureSharedFile(() => app.tapButton('Share the font instead'));
  expect(readFont(file.bytes).familyName).toBe('Sample Hand');
});

test('the Android guide saves the TTF and never claims an installation', async ({ app, page }) => {
  await openInstallGuide(app, page, FONT, { method: 'file' });
  await expect(page.getByText('Android can’t install a font for the whole phone')).toBeVisible();
  const file = await app.captureSharedFile(() => app.tapButton('Save font file'));

  expect(file.name).toBe('SampleHand-Regular.ttf');
  await expect(page.getByRole('img', { name: 'Step 1, done' })).toBeVisible();
  await expect(getHeading(page, 'Installed')).toBeHidden();
});
