import { clearGlyph } from '@/core/font/glyph-edits';

import { drawStroke } from '../e2e/support/drawing';
import { createTestFont } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { getGlyphIds } from '../support/spacing-fonts';
import { expect, test } from './capture';
import { slowDownTasks } from './slow-tasks';

const sampleFont = getSampleFont();
const partialFont = getGlyphIds(sampleFont, 'klmnopqrstuvwxyz').reduce(clearGlyph, sampleFont);

async function drawK(page, touch, slant) {
  await drawStroke(page, touch, [
    [140 + slant, 690],
    [130, 30],
  ]);
  await drawStroke(page, touch, [
    [420 + slant, 470],
    [150, 230],
    [430, 30],
  ]);
}

test('drawing', async ({ page, app, touch, capture }) => {
  await app.openProject(partialFont, 'quick-draw');
  await drawK(page, touch, 20);
  await capture('quick-draw-letter');
  await app.tapButton('Draw another version');
  await drawK(page, touch, 60);
  await capture('quick-draw-version');
  await app.tapButton('Drawing options');
  await page.getByRole('switch', { name: 'Even out sizes' }).tap();
  await capture('quick-draw-options');
  await app.tapButton('Close');
  await app.tapButton('Lowercase, 11 of 26');
  await capture('quick-draw-sections');
});

test('accents and finish', async ({ page, app, capture }) => {
  await app.openProject(sampleFont, 'quick-draw');
  await app.tapButton('Lowercase, 1 of 26');
  await app.tapButton('Accents');
  await capture('quick-draw-accent');
  await app.tapButton('Finish');
  await expect(page.getByText('Your font is ready')).toBeVisible();
  await capture('quick-draw-finish');
});

for (const setId of ['latin', 'kana', 'thai']) {
  test(`start of ${setId}`, async ({ app, capture }) => {
    await app.openProject(createTestFont({ characterSets: [setId] }), 'quick-draw');
    await app.getButton('Skip').waitFor();
    await capture(`quick-draw-start-${setId}`);
  });
}

test('no letters', async ({ app, capture }) => {
  await app.openProject(createTestFont({ characterSets: [] }), 'quick-draw');
  await capture('quick-draw-empty');
});

test('progress', async ({ app, page, capture }) => {
  await app.openProject(sampleFont, 'quick-draw');
  await app.getButton('Finish').waitFor();
  await page.evaluate(slowDownTasks, 100);
  await app.tapButton('Finish');
  await capture('quick-draw-finish-progress');
});
