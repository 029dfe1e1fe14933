import { readProjectFile } from '@/core/formats/project/read-project-file';
import { completeTask } from '@/core/runtime/task';

import { createFeaturedFamily } from '../support/featured-font';
import { createRectangle, createTestFont, drawCharacter } from '../support/fonts';
import { expect, test } from './support/test';

const DRAWN_FONT = drawCharacter(createTestFont(), 'A', [createRectangle(50, 0, 500, 700)]);

async function chooseAction(app, projectLabel, action) {
  await app.tapButton(`More actions for ${projectLabel}`);
  await app.tapButton(action);
}

async function renameFamily(app, projectLabel, familyName) {
  await chooseAction(app, projectLabel, 'Rename');
  await app.getField('Family name').fill(familyName);
  await app.tapButton('Save');
}

test('acceptance 1: a fresh install shows the empty Projects list', async ({ app, page }) => {
  await app.open();
  await expect(app.getButton('Create your first font')).toBeVisible();
  await expect(app.getButton('New')).toBeVisible();
  await expect(page.getByRole('button', { name: /More actions/ })).toHaveCount(0);
});

test('the sample font opens in the grid and is listed as complete', async ({ app, page }) => {
  await app.open();
  await app.tapButton('Try a sample font');
  await expect(app.getButton('A, drawn')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton('Sample Hand Regular')).toContainText(
    /(\d+) of \1 glyphs · Edited today/,
  );
  await expect(app.getButton('Sample Hand Regular').locator('path').first()).toBeVisible();
  await expect(page.getByText('Create your first font')).toHaveCount(0);
});

test('a duplicate survives a restart after its original is deleted', async ({ app }) => {
  await app.open({ fonts: [DRAWN_FONT] });
  await chooseAction(app, 'Sample Hand Regular', 'Duplicate');
  await chooseAction(app, 'Sample Hand Regular', 'Delete');
  await app.tapButton('Delete font');
  await app.restart();
  await expect(app.getButton('Sample Hand 2 Regular')).toContainText('1 of');
  await expect(app.getButton('Sample Hand Regular')).toHaveCount(0);
});

test('a full disk shows a persistent message, and the edit is saved once there is space', async ({
  app,
  page,
}) => {
  await app.open({ fonts: [DRAWN_FONT] });
  await page.evaluate(() => window.devControls.setDiskFull(true));
  await renameFamily(app, 'Sample Hand Regular', 'Postcard');
  const banner = page.getByRole('alert').filter({ hasText: 'Storage is full' });
  await expect(banner).toBeVisible();
  await app.tapButton('Postcard Regular');
  await expect(app.getButton('A, drawn')).toBeVisible();
  await expect(banner).toBeVisible();
  await app.tapButton('Back');

  await page.evaluate(() => window.devControls.setDiskFull(false));
  await expect(banner).toHaveCount(0);
  await page.reload();
  await expect(app.getButton('Postcard Regular')).toBeVisible();
});

test('a restart on a full disk finds the last good state', async ({ app, page }) => {
  await app.open({ fonts: [DRAWN_FONT] });
  await page.evaluate(() => window.devControls.setDiskFull(true));
  await renameFamily(app, 'Sample Hand Regular', 'Postcard');
  await app.restart();
  await expect(app.getButton('Sample Hand Regular')).toContainText('1 of');
});

test('a failed load changes nothing and can be retried', async ({ app, page }) => {
  await app.open({ fonts: [DRAWN_FONT] });
  await app.getButton('Sample Hand Regular').waitFor();
  await page.evaluate(() => window.devControls.setLoadFailing(true));
  await app.tapButton('Sample Hand Regular');
  await expect(page.getByText('Couldn’t open this font')).toBeVisible();
  await page.evaluate(() => window.devControls.setLoadFailing(false));
  await app.tapButton('Try again');
  await expect(app.getButton('A, drawn')).toBeVisible();
});

test('an added style is linked, and a rename reaches both styles', async ({ app }) => {
  await app.open({ fonts: [DRAWN_FONT] });
  await chooseAction(app, 'Sample Hand Regular', 'Add a style');
  await app.tapButton('Add style');
  await expect(app.getButton('A, drawn')).toBeVisible();
  await app.tapButton('Back');
  await renameFamily(app, 'Sample Hand Bold', 'Market');
  await app.restart();
  await expect(app.getButton('Market Regular')).toContainText('2 styles');
  await expect(app.getButton('Market Bold')).toContainText('2 styles');
});

test('Share project writes the whole family', async ({ app }) => {
  const fonts = createFeaturedFamily().map((font) => ({ ...font, familyName: 'A/B: ไทย' }));
  await app.open({ fonts });
  await chooseAction(app, 'A/B: ไทย Bold', 'Share project');
  const file = await app.captureSharedFile(() => app.tapButton('Share the whole family'));
  expect(file.name).toBe('A B ไทย.fontstudio');
  expect(completeTask(readProjectFile(file.bytes))).toEqual(fonts);
});
