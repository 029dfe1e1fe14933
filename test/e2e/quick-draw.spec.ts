import * as fontkit from 'fontkit';

import { createRectangle, createTestFont, drawCharacter } from '../support/fonts';
import { drawStroke } from './support/drawing';
import { expect, test } from './support/test';

const CHARACTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';
const STEM = [
  [280, 660],
  [280, 40],
];
const WEDGE = [
  [60, 660],
  [280, 40],
  [500, 660],
];
const PEAK = WEDGE.map(([x, y]) => [x, 700 - y]);

async function finishAndShare(app) {
  await app.tapButton('Finish');
  const file = await app.captureSharedFile(() => app.tapButton('Share font'));
  return fontkit.create(file.bytes);
}

function getBounds(font, character) {
  return font.glyphForCodePoint(character.codePointAt(0)).bbox;
}

test('a fresh install shares a font of 62 letters with at most 6 other taps', async ({
  page,
  app,
  touch,
}) => {
  test.slow();
  await page.addInitScript(() => {
    window.tapCount = 0;
    document.addEventListener('click', () => (window.tapCount += 1), true);
  });
  await app.open();
  await app.tapButton('Create your first font');
  await app.getField('Family name').fill('My Hand');
  await app.tapButton('Create');
  await page.getByRole('button', { name: /Quick draw/ }).tap();
  for (const character of CHARACTERS) {
    await expect(app.getButton(`${character}, not drawn yet`)).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await drawStroke(page, touch, { A: PEAK, V: WEDGE }[character] ?? STEM, 1);
    await app.tapButton('Next');
  }
  const font = await finishAndShare(app);

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(CHARACTERS.length + 6);
  expect(font.familyName).toBe('My Hand');
  expect([...CHARACTERS].filter((character) => !(getBounds(font, character).height > 600))).toEqual(
    [],
  );
  expect(getBounds(font, 'l').minX).toBeCloseTo(80, -1);
  const { glyphs, positions } = font.layout('AV');
  expect(positions[0].xAdvance).toBeLessThan(glyphs[0].advanceWidth - 20);
});

test('a second version takes turns with the first in the shared font', async ({
  page,
  app,
  touch,
}) => {
  await app.openProject(createTestFont(), 'quick-draw');
  await drawStroke(page, touch, STEM);
  await app.tapButton('Draw another version');
  await expect(page.getByRole('radio', { name: '2nd' })).toBeChecked();
  await drawStroke(page, touch, WEDGE);
  const font = await finishAndShare(app);
  expect(font.layout('aa').glyphs.map(({ bbox }) => bbox.width > 300)).toEqual([false, true]);
});

test('Even out sizes fits a letter to its lines', async ({ page, app, touch }) => {
  await app.openProject(createTestFont(), 'quick-draw');
  await app.tapButton('Drawing options');
  await page.getByRole('switch', { name: 'Even out sizes' }).tap();
  await app.tapButton('Close');
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await drawStroke(page, touch, STEM);
  const { height, width } = getBounds(await finishAndShare(app), 'a');
  expect(height).toBeLessThan(540);
  expect(width).toBeCloseTo(64, -1);
});

test('it resumes after a restart at the letter where it was left', async ({ app }) => {
  await app.openProject(createTestFont(), 'quick-draw');
  await app.tapButton('Skip');
  await app.tapButton('Skip');
  await app.tapButton('Previous letter');
  await app.restart();
  await expect(app.getButton('Lowercase, 2 of 26')).toBeVisible();
});

test('Undo brings back a cleared letter', async ({ app }) => {
  const font = drawCharacter(createTestFont(), 'a', [createRectangle(80, 0, 400, 500)]);
  await app.openProject(font, 'quick-draw');
  await app.tapButton('a, drawn');
  await app.tapButton('Clear');
  await expect(app.getButton('a, not drawn yet')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getButton('a, drawn')).toBeVisible();
});
