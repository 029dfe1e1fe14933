import { copyProject } from '@/core/font/family';
import { completeTask } from '@/core/runtime/task';
import { deriveStyle } from '@/core/styling/derive-style';

import { createTestFont, getGlyphId, TEST_TIMESTAMP } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { expect, test } from './capture';
import { slowDownTasks } from './slow-tasks';

const LONG_NAME = 'The Extraordinarily Long Handwriting of a Very Patient Letterer';

function createFamily() {
  const bold = completeTask(deriveStyle(getSampleFont(), 'bold'));
  return [getSampleFont(), copyProject(bold, 'bold', TEST_TIMESTAMP)];
}

function createProjects() {
  const postcard = {
    ...getSampleFont(),
    id: 'postcard',
    familyId: 'postcard',
    familyName: 'Postcard',
    sampleText: 'Xin chào bạn',
  };
  const empty = createTestFont({
    familyName: LONG_NAME,
    styleName: 'Condensed Semibold Italic',
    timestamp: Date.UTC(2025, 11, 18),
  });
  return [postcard, ...createFamily(), empty];
}

test('first launch', async ({ app, page, capture }) => {
  await app.open();
  await app.getButton('Create your first font').waitFor();
  await capture('projects-empty');
  await app.tapButton('Create your first font');
  await app.getField('Family name').fill('Sample Hand');
  await page.getByRole('checkbox', { name: 'Thai' }).tap();
  await capture('projects-new');
  await app.getField('Family name').fill('');
  await page.getByRole('checkbox', { name: 'Thai' }).tap();
  await page.getByRole('checkbox', { name: 'Latin' }).tap();
  await app.tapButton('Create');
  await capture('projects-new-errors');
});

test('failed load', async ({ app, page, capture }) => {
  // The switch must be on before the app's first query, so it is set as the dev entry publishes it.
  await page.addInitScript(() => {
    let controls;
    Object.defineProperty(window, 'devControls', {
      get: () => controls,
      set: (value) => (controls = value).setLoadFailing(true),
    });
  });
  await app.open();
  await expect(page.getByText('Couldn’t load your fonts')).toBeVisible();
  await capture('projects-load-failed');
  await page.evaluate(() => window.devControls.setLoadFailing(false));
  await app.tapButton('Try again');
  await expect(app.getButton('Create your first font')).toBeVisible();
});

test('list and actions', async ({ app, page, capture }) => {
  await app.open({ fonts: createProjects() });
  await app.getButton('Postcard Regular').waitFor();
  await capture('projects-list');
  await app.getButton(`${LONG_NAME} Condensed Semibold Italic`).scrollIntoViewIfNeeded();
  await capture('projects-long-name');

  await app.tapButton('More actions for Sample Hand Regular');
  await capture('projects-menu');
  await app.tapButton('Close');
  const sheetNames = {
    Rename: 'rename',
    'Add a style': 'add-style',
    'Share project': 'share',
    Delete: 'delete',
  };
  for (const [action, sheetName] of Object.entries(sheetNames)) {
    await app.tapButton('More actions for Sample Hand Regular');
    await app.tapButton(action);
    await capture(`projects-${sheetName}`);
    await app.tapButton('Close');
  }

  await page.evaluate(() => window.devControls.setDiskFull(true));
  await app.tapButton('More actions for Postcard Regular');
  await app.tapButton('Rename');
  await app.getField('Family name').fill('Holiday');
  await app.tapButton('Save');
  await expect(page.getByText('Storage is full')).toBeVisible();
  await capture('projects-disk-full');
});

test('styles in the editor', async ({ app, page, capture }) => {
  const fonts = createFamily();
  await app.open({ fonts, path: `/project/sample/glyph/${getGlyphId(fonts[0], 'g')}` });
  await app.tapButton('More');
  await page.getByRole('dialog').getByRole('button', { name: 'Styles' }).tap();
  await page.getByRole('checkbox', { name: 'Bold' }).tap();
  await capture('family-styles');
  await app.tapButton('Close');
  await capture('family-background');
});

test('sample progress', async ({ app, page, capture }) => {
  await app.open();
  await app.getButton('Try a sample font').waitFor();
  await page.evaluate(slowDownTasks, 100);
  await app.tapButton('Try a sample font');
  await capture('projects-sample-progress');
});
