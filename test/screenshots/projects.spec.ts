import { copyProject, nameStyle } from '@/core/font/family';
import { completeTask } from '@/core/runtime/task';
import { createSampleFont } from '@/core/sample/create-sample-font';

import { createTestFont, TEST_TIMESTAMP } from '../support/fonts';
import { expect, test } from './capture';

const LONG_NAME = 'The Extraordinarily Long Handwriting of Great-Aunt Wilhelmina';

function createProjects() {
  const regular = completeTask(createSampleFont({ id: 'regular', timestamp: TEST_TIMESTAMP }));
  const light = nameStyle(copyProject(regular, 'light', TEST_TIMESTAMP), 'Light');
  const postcard = {
    ...regular,
    id: 'postcard',
    familyId: 'postcard',
    familyName: 'Postcard',
    sampleText: 'Xin chào bạn',
  };
  const empty = createTestFont({
    familyName: LONG_NAME,
    styleName: 'Condensed Semibold Italic',
    timestamp: 0,
  });
  return [postcard, regular, light, empty];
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

test('list and actions', async ({ app, page, capture }) => {
  await app.open({ fonts: createProjects() });
  await app.getButton('Postcard Regular').waitFor();
  await capture('projects-list');
  await app.getButton(`${LONG_NAME} Condensed Semibold Italic`).scrollIntoViewIfNeeded();
  await capture('projects-long-name');

  await app.tapButton('More actions for Sample Hand Regular');
  await capture('projects-menu');
  await app.tapButton('Close');
  for (const [action, name] of [
    ['Rename', 'rename'],
    ['Add a style', 'add-style'],
    ['Share project', 'share'],
    ['Delete', 'delete'],
  ]) {
    await app.tapButton('More actions for Sample Hand Regular');
    await app.tapButton(action);
    await capture(`projects-${name}`);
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
