import { createRectangle, createTestFont, drawCharacter } from '../support/fonts';
import { formatRectangle, readSvgFixture, wrapInSvg } from '../support/svg';
import { pasteText } from './support/exchange';
import { expect, test } from './support/test';

const EMPTY_FONT = createTestFont({ characterSets: [] });
const SLOT_FONT = ['a', 'b', 'o'].reduce(
  (font, character) => drawCharacter(font, character, []),
  EMPTY_FONT,
);
const DRAWN_FONT = ['a', 'b'].reduce(
  (font, character) => drawCharacter(font, character, [createRectangle(0, 0, 100, 100)]),
  SLOT_FONT,
);
const NAMED_OUTLINES = wrapInSvg(
  formatRectangle('id="a"', 10, 30, 40, 50) + formatRectangle('id="b"', 100, 10, 40, 70),
);

function expectCells(page, names) {
  const cells = page.getByRole('button', { name: /, (drawn|empty|built)$/ });
  const listNames = () => cells.evaluateAll((items) => items.map((item) => item.ariaLabel).sort());
  return expect.poll(listNames).toEqual(names);
}

/** The number of contours in the cell's thumbnail. */
async function countContours(app, character) {
  const pathData = await app.getButton(`${character}, drawn`).locator('path').getAttribute('d');
  return pathData.split('M').length - 1;
}

test('acceptance 6: outlines named a and b fill their slots', async ({ app, page }) => {
  await app.openProject(SLOT_FONT);
  await pasteText(app, page, NAMED_OUTLINES);
  await expectCells(page, ['a, drawn', 'b, drawn', 'o, empty']);

  await app.restart();
  await expectCells(page, ['a, drawn', 'b, drawn', 'o, empty']);
});

test('Undo removes a paste together with the glyphs that it created', async ({ app, page }) => {
  await app.openProject(SLOT_FONT);
  await pasteText(app, page, readSvgFixture('unmatched_names.svg'));
  await expect(app.getButton('my_logo, drawn')).toBeVisible();

  await page.getByRole('alert').getByRole('button', { name: 'Undo' }).tap();
  await expectCells(page, ['a, empty', 'b, empty', 'o, empty']);
});

test('an imported file of unnamed outlines takes the typed characters', async ({ app, page }) => {
  await app.openProject(SLOT_FONT);
  const file = readSvgFixture('figma_unnamed.svg');
  await app.tapButton('Add characters');
  await app.pickFile(() => app.tapButton('Import SVG file'), 'letters.svg', file);
  await app.getField('Characters, from left to right').fill('ab');
  await app.tapButton('Paste 2 glyphs');

  await expectCells(page, ['a, drawn', 'b, drawn', 'o, empty']);
  await expect(page.getByText('Left out 1 unnamed outline.')).toBeVisible();
});

test('each drawn glyph can get its own answer to Replace or Add a layer', async ({ app, page }) => {
  const raisedFont = ['a', 'b'].reduce(
    (font, character) => drawCharacter(font, character, [createRectangle(0, 750, 100, 800)]),
    SLOT_FONT,
  );
  await app.openProject(raisedFont);
  await pasteText(app, page, NAMED_OUTLINES);
  await page.getByRole('switch', { name: 'Do the same for the others' }).tap();
  await app.tapButton('Replace');
  await expect(page.getByText('Your b')).toBeVisible();
  await app.tapButton('Add a layer');

  await expect(page.getByText('Pasted a and b')).toBeVisible();
  expect([await countContours(app, 'a'), await countContours(app, 'b')]).toEqual([1, 2]);
});

test('one answer serves the whole paste', async ({ app, page }) => {
  await app.openProject(DRAWN_FONT);
  await pasteText(app, page, NAMED_OUTLINES);
  await app.tapButton('Replace');
  await expect(page.getByText('Pasted a and b')).toBeVisible();
});

test('unusable clipboard content names its cause and changes nothing', async ({ app, page }) => {
  await app.openProject(SLOT_FONT);
  for (const [text, message] of [
    ['', 'The clipboard is empty'],
    ['abc', 'The clipboard has text, not outlines'],
    [readSvgFixture('live_text.svg'), 'This SVG has live text, not outlines'],
    [readSvgFixture('truncated.svg'), 'This SVG is damaged or incomplete'],
  ]) {
    await pasteText(app, page, text);
    await page.getByRole('button', { name: `Dismiss message: ${message}` }).tap();
  }
  await expectCells(page, ['a, empty', 'b, empty', 'o, empty']);
});
