import { clearGlyph } from '@/core/font/glyph-edits';

import { decodeFont } from '../support/compiled-fonts';
import { createRectangleFont } from '../support/composition';
import { getGlyphId } from '../support/fonts';
import { drawStroke } from './support/drawing';
import { expect, test } from './support/test';

const LETTERS = {
  e: [[50, 0, 450, 500]],
  o: [[50, 0, 450, 500]],
  '\u0301': [[230, 570, 330, 700]],
};

function openCharacter(app, font, character: string) {
  return app.openProject(font, `glyph/${getGlyphId(font, character)}`);
}

/** Leaves the editor and returns the exported outline bounds of each of `characters`. */
async function exportBounds(app, characters: string) {
  await app.tapButton('Back');
  await app.openTab('Export');
  const { bytes } = await app.captureSharedFile(() => app.tapButton('Share font'));
  const font = decodeFont(bytes);
  return [...characters].map((character) => font.glyphForCodePoint(character.codePointAt(0)).bbox);
}

test('drawing the missing mark builds every letter that needs it', async ({ app, page, touch }) => {
  const drawn = createRectangleFont(LETTERS);
  await openCharacter(app, clearGlyph(drawn, getGlyphId(drawn, '\u0301')), 'é');
  await app.tapButton('Draw acute accent');
  await drawStroke(page, touch, [
    [230, 600],
    [340, 730],
  ]);
  const [eacute, oacute] = await exportBounds(app, 'éó');
  expect(eacute.maxY).toBeGreaterThan(700);
  expect(oacute.maxY).toBe(eacute.maxY);
});

test('a nudged mark moves in its own glyph only', async ({ app }) => {
  await openCharacter(app, createRectangleFont(LETTERS), 'é');
  await app.tapButton('Adjust built glyph');
  await app.tapButton('Increase vertical position');
  await app.tapButton('Close');
  expect((await exportBounds(app, 'éó')).map(({ maxY }) => maxY)).toEqual([710, 700]);
});

test('a nudged anchor moves the marks of its letter', async ({ app }) => {
  await openCharacter(app, createRectangleFont(LETTERS), 'e');
  await app.tapButton('More');
  await app.tapButton('Move anchors');
  await app.tapButton('Anchor details');
  await app.tapButton('Increase vertical position');
  await app.tapButton('Close');
  expect((await exportBounds(app, 'éó')).map(({ maxY }) => maxY)).toEqual([710, 700]);
});

test('an own drawing replaces the built glyph', async ({ app, page, touch }) => {
  await openCharacter(app, createRectangleFont(LETTERS), 'é');
  await app.tapButton('Adjust built glyph');
  await app.tapButton('Draw it myself');
  await expect(app.getButton('Close')).toHaveCount(0);
  await drawStroke(page, touch, [
    [100, 100],
    [300, 300],
  ]);
  expect((await exportBounds(app, 'é'))[0].maxY).toBeLessThan(400);
});
