import { clearGlyph, updateGlyph } from '@/core/font/glyph-edits';

import { drawStroke } from '../e2e/support/drawing';
import { createRectangleFont, THAI_RECTANGLES } from '../support/composition';
import { getGlyphId } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { test } from './capture';

function openCharacter(app, font, character: string) {
  return app.openProject(font, `glyph/${getGlyphId(font, character)}`);
}

function getSampleFontWithout(characters: string) {
  return [...characters].reduce(
    (font, character) => clearGlyph(font, getGlyphId(font, character)),
    getSampleFont(),
  );
}

test('built glyph', async ({ app, capture, page, touch }) => {
  await openCharacter(app, getSampleFont(), 'ế');
  await app.getButton('Adjust built glyph').waitFor();
  await capture('composition-built');
  await app.tapButton('Adjust built glyph');
  await app.tapButton('Increase horizontal position');
  await capture('composition-adjust');
  await app.tapButton('Draw it myself');
  await capture('composition-drawing-over');
  await drawStroke(page, touch, [
    [100, 0],
    [300, 500],
  ]);
  await capture('composition-own-drawing');
  await app.tapButton('Use built');
  await capture('composition-use-built');
});

test('derived glyph', async ({ app, capture }) => {
  await openCharacter(app, getSampleFont(), '¿');
  await app.tapButton('Adjust built glyph');
  await capture('composition-derived');
});

test('missing parts', async ({ app, capture, page, touch }) => {
  await openCharacter(app, getSampleFontWithout('\u0301\u0302'), 'ế');
  await app.getButton('Draw acute accent').waitFor();
  await capture('composition-missing');
  await app.tapButton('Draw acute accent');
  await capture('composition-mark-empty');
  await drawStroke(page, touch, [
    [230, 600],
    [340, 730],
  ]);
  await capture('composition-mark');
  await app.tapButton('Adjust anchors');
  await capture('composition-mark-anchors');
});

test('letter anchors', async ({ app, capture }) => {
  await openCharacter(app, getSampleFont(), 'o');
  await app.tapButton('More');
  await app.tapButton('Move anchors');
  await app.tapButton('Anchor details');
  await capture('composition-anchors');
});

test('start from parts', async ({ app, capture }) => {
  await openCharacter(app, getSampleFontWithout('æ'), 'æ');
  await app.getButton('Start from parts').waitFor();
  await capture('composition-starter');
  await app.tapButton('Start from parts');
  await capture('composition-started');
});

test('components', async ({ app, capture }) => {
  const font = getSampleFontWithout('%');
  const components = [...'°/'].map((part) => ({
    glyphId: getGlyphId(font, part),
    transform: [1, 0, 0, 1, part === '/' ? 250 : 0, 0],
  }));
  await openCharacter(
    app,
    updateGlyph(font, getGlyphId(font, '%'), (glyph) => ({ ...glyph, components })),
    '%',
  );
  await app.getButton('Decompose').waitFor();
  await capture('composition-components');
});

test('Thai mark', async ({ app, capture }) => {
  await openCharacter(app, createRectangleFont(THAI_RECTANGLES, ['thai']), '\u0E35');
  await app.getButton('Adjust anchors').waitFor();
  await capture('composition-thai-mark');
});

test('kana', async ({ app, capture }) => {
  await openCharacter(app, createRectangleFont({}, ['kana']), 'が');
  await app.tapButton('Draw dakuten');
  await capture('composition-kana-mark');
});
