import { setKerningValue } from '@/core/font/kerning-edits';

import { createTestFont } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { createLetterFont, getGlyphIds } from '../support/spacing-fonts';
import { test } from './capture';
import { slowDownTasks } from './slow-tasks';

const font = {
  ...getSampleFont(),
  sampleText: 'AVATAR Type Today.\nWavy fjords, minimum fuss.\nTiếng Việt น้ำใจ',
};

test('selections', async ({ page, app, capture }) => {
  await app.openProject(setKerningValue(font, ...getGlyphIds(font, 'AV'), -80), 'spacing');
  await page.getByRole('switch', { name: 'Keep This pair only on' }).tap();
  await capture('spacing-exception');
  await page.getByRole('switch', { name: 'Keep This pair only on' }).tap();
  await page.getByRole('switch', { name: 'This pair only', exact: true }).tap();
  await app.tapButton('Gap between V and A');
  await capture('spacing-classes-pair');
  await app.tapButton('Glyph V');
  await capture('spacing-glyph');
  await app.tapButton('Edit sample text');
  await capture('spacing-text');
});

test('sheets', async ({ app, capture }) => {
  await app.openProject(font, 'spacing');
  await app.tapButton('Auto space');
  await capture('spacing-auto-space');
  await app.tapButton('Cancel');
  await app.tapButton('Auto kern');
  await capture('spacing-auto-kern');
  await app.tapButton('Cancel');
  await app.tapButton('All pairs');
  await capture('spacing-pairs');
  await app.getField('Find a letter or a pair').fill('nn');
  await capture('spacing-pairs-no-match');
  await app.tapButton('Done');
  await app.tapButton('Classes');
  await capture('spacing-classes');
  await app.tapButton('New left class');
  await app.getField('Glyphs').fill('VWY');
  await app.tapButton('Save');
  await capture('spacing-class-error');
  await app.tapButton('Cancel');
  await app.tapButton('Edit class A');
  await capture('spacing-class');
  await app.tapButton('Delete class');
  await capture('spacing-class-delete');
});

test('few letters', async ({ app, capture }) => {
  await app.openProject(createLetterFont(), 'spacing');
  await app.tapButton('All pairs');
  await capture('spacing-pairs-empty');
  await app.tapButton('Done');
  await app.tapButton('Classes');
  await capture('spacing-classes-empty');
  await app.tapButton('Close');
  await app.tapButton('Edit sample text');
  await app.getField('Your sample text').fill('Lab at Vila');
  await app.tapButton('Done');
  await app.tapButton('Glyph b');
  await capture('spacing-undrawn');
});

test('empty', async ({ app, capture }) => {
  await app.openProject(createTestFont(), 'spacing');
  await capture('spacing-empty');
});

test('progress', async ({ app, page, capture }) => {
  await app.openProject(font, 'spacing');
  await app.tapButton('Auto kern');
  await page.evaluate(slowDownTasks, 100);
  await app.tapButton('Apply');
  await capture('spacing-auto-kern-progress');
  await app.tapButton('Close');
  await app.tapButton('Auto space');
  await app.tapButton('Apply');
  await capture('spacing-auto-space-progress');
});
