import { addLigature } from '@/core/font/feature-edits';
import { clearGlyph, putGlyphs } from '@/core/font/glyph-edits';
import { translateGlyph } from '@/core/font/glyph-transform';

import { createRectangle, createTestFont, drawCharacter, getGlyphId } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { expect, test } from './capture';
import { slowDownTasks } from './slow-tasks';

function createUnfinishedFont() {
  let font = getSampleFont();
  for (const character of 'ß\u0303þ?') font = clearGlyph(font, getGlyphId(font, character));
  font = drawCharacter(font, '&', [{ ...createRectangle(50, 0, 400, 500), closed: false }]);
  font = putGlyphs(font, [translateGlyph(font.glyphs[getGlyphId(font, 'Z')], 0, 320)]);
  return addLigature(font, [getGlyphId(font, 'f'), getGlyphId(font, 'i')]).font;
}

test('export', async ({ app, page, capture }) => {
  await app.openProject(getSampleFont(), 'export');
  await expect(page.getByText(/\d+\sKB/)).toBeVisible();
  await capture('export');
  await app.getButton('Share as UFO').scrollIntoViewIfNeeded();
  await capture('export-more');
});

test('export progress', async ({ app, page, capture }) => {
  await app.openProject(getSampleFont(), 'export');
  await expect(page.getByText(/\d+\sKB/)).toBeVisible();
  await page.evaluate(slowDownTasks, 60);
  await app.tapButton('Share font');
  await capture('export-progress');
});

test('export with findings', async ({ app, page, capture }) => {
  await app.openProject(createUnfinishedFont(), 'export');
  await page.getByRole('button', { name: /^Show \d+ more$/ }).scrollIntoViewIfNeeded();
  await capture('export-check');
  await page.getByRole('button', { name: /^Show \d+ more$/ }).tap();
  await app.getButton('Show fewer').scrollIntoViewIfNeeded();
  await capture('export-check-expanded');
});

test('export of an empty font', async ({ app, capture }) => {
  await app.openProject(createTestFont({ characterSets: ['latin', 'thai', 'kana'] }), 'export');
  await app.getButton('Share font').waitFor();
  await capture('export-empty');
  await app.tapButton('Share font');
  await capture('export-refused');
});

test('export with a long name and a full disk', async ({ app, page, capture }) => {
  const familyName = 'Grandmother Wilhelmina’s Very Best Sunday Letter Writing Hand';
  await app.openProject(
    { ...getSampleFont(), familyName, styleName: 'Extra Light Italic' },
    'export',
  );
  await app.getButton('Share font').waitFor();
  await capture('export-long-name');
  await page.evaluate(() => window.devControls.setDiskFull(true));
  await app.tapButton('Share font');
  await page.getByRole('alert').waitFor();
  await capture('export-disk-full');
});

test('share as an image', async ({ app, page, capture }) => {
  await app.openProject(getSampleFont(), 'share-image');
  await app.getField('Message').waitFor();
  await capture('share-image');
  await app.getField('Message').fill('Happy birthday, Zoë! See you on Saturday at 7. ♥');
  await page.getByRole('radio', { name: 'Transparent' }).tap();
  await page
    .getByRole('radiogroup', { name: 'Text colour' })
    .getByRole('radio', { name: 'Blue', exact: true })
    .tap();
  await page.getByRole('radio', { name: 'SVG' }).tap();
  await capture('share-image-transparent');
  await app.tapButton('Other background colour');
  await capture('share-image-picker');
  await app.tapButton('Close');
  await app.getField('Message').fill('');
  await capture('share-image-empty');
});
