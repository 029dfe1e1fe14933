import * as fontkit from 'fontkit';

import { getSampleFont, getSampleFontWithFeatures } from '../support/sample-font';
import { expect, test } from './support/test';

async function exportFont(app) {
  await app.openTab('Export');
  const { bytes } = await app.captureSharedFile(() => app.tapButton('Share font'));
  return fontkit.create(bytes);
}

function listShapedNames(font, text: string, features: string[] = []) {
  return font.layout(text, features).glyphs.map((glyph) => glyph.name);
}

test('a ligature started from its letters is in the exported font', async ({ app }) => {
  await app.openProject(getSampleFont(), 'features');
  await app.tapButton('Add a ligature');
  await app.getField('Letters').fill('tt');
  await app.tapButton('Add ligature');
  await app.tapButton('Start from t and t');
  await app.getButton('Layers').waitFor();
  await app.tapButton('Back');
  expect(listShapedNames(await exportFont(app), 'att')).toEqual(['a', 't_t']);
});

test('a stylistic set switches its letters in the exported font', async ({ app }) => {
  await app.openProject(getSampleFontWithFeatures(), 'features');
  await app.tapButton('Add a stylistic set');
  await app.getField('Name').fill('Round y');
  await app.tapButton('Add a letter');
  await app.getField('Letter').fill('y');
  await app.tapButton('Add to set');
  await app.tapButton('Start from y');
  await app.getButton('Layers').waitFor();
  await app.tapButton('Back');
  await expect(app.getButton('Round y')).toBeVisible();
  expect(listShapedNames(await exportFont(app), 'gy', ['ss02'])).toEqual(['g', 'y.ss02']);
});

test('removing a ligature can be undone', async ({ app }) => {
  await app.openProject(getSampleFontWithFeatures(), 'features');
  await app.tapButton('Ligature f_i');
  await app.tapButton('Remove f_i');
  await app.tapButton('Remove');
  await expect(app.getButton('Ligature f_i')).toHaveCount(0);
  await app.tapButton('Undo');
  await expect(app.getButton('Ligature f_i')).toBeVisible();
});

test('credits and a new units per em reach the exported font', async ({ app }) => {
  await app.openProject(getSampleFont(), 'info');
  await app.getField('Copyright').fill('© 2027 <Sample> & Co');
  await app.getField('Units per em').fill('2000');
  await app.getField('Units per em').press('Enter');
  await app.tapButton('Scale the font');
  await expect(app.getField('Cap height')).toHaveValue('1400');
  const font = await exportFont(app);
  expect([font.copyright, font.unitsPerEm, font.capHeight]).toEqual([
    '© 2027 <Sample> & Co',
    2000,
    1400,
  ]);
});
