import { addCharacterSets, clearGlyph } from '@/core/font/glyph-edits';

import { createTestFont, getGlyphId } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { test } from './capture';

test('grid of a drawn font', async ({ app, page, touch, capture }) => {
  const font = [...'@QXZ\u0302'].reduce(
    (edited, character) => clearGlyph(edited, getGlyphId(edited, character)),
    getSampleFont(),
  );
  await app.openProject(font);
  await app.getButton('!, drawn').waitFor();
  await capture('grid');
  await app.tapButton('Search');
  await app.getField('Search glyphs').fill('\u0301Aaàáâãäåç');
  await capture('grid-search');
  await touch.longPress(app.getButton('A, drawn'), app.getButton('Clear drawing'));
  await capture('grid-menu');
  await app.tapButton('Delete…');
  await capture('grid-delete');
  await app.tapButton('Delete glyph');
  await app.getField('Search glyphs').fill('Ω');
  await capture('grid-no-results');
  await app.tapButton('Add more characters');
  await capture('grid-add-characters');
  await page.getByRole('radio', { name: 'Code points' }).tap();
  await capture('grid-add-characters-error');
});

test('grid of an empty font with a long name', async ({ app, page, capture }) => {
  const familyName = 'A very long family name that does not fit on one line at all';
  await app.openProject(addCharacterSets(createTestFont({ familyName }), ['thai', 'kana']));
  for (const filter of ['Drawn', 'Colour', 'Thai', 'Japanese kana']) {
    await page.getByRole('radio', { name: filter }).tap();
    await capture(`grid-filter-${filter.split(' ').pop().toLowerCase()}`);
  }
});
