import { listCodePoints } from '@/core/characters/code-points';
import { addCharacters } from '@/core/font/glyph-edits';

import { createTestFont } from '../support/fonts';
import { getSampleFont, getSampleFontWithFeatures } from '../support/sample-font';
import { expect, test } from './support/test';

const CELL_NAME_PATTERN = /^(.+), (empty|drawn|built)$/;

/** The text under each cell on screen, in reading order. The list recycles cells in any DOM order. */
async function listVisibleLabels(page): Promise<string[]> {
  const cells = await page
    .getByRole('button', { name: CELL_NAME_PATTERN })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        label: element.querySelector(':scope > [dir]:not(:first-child)').textContent,
        ...element.getBoundingClientRect().toJSON(),
      })),
    );
  return cells
    .filter((cell) => cell.top >= 0 && cell.top < page.viewportSize().height)
    .sort((first, second) => first.top - second.top || first.left - second.left)
    .map((cell) => cell.label);
}

async function searchGlyphs(app, query: string) {
  await app.tapButton('Search');
  await app.getField('Search glyphs').fill(query);
}

async function addCharacter(app, character: string) {
  await app.tapButton('Add characters');
  await app.getField('Characters to add').fill(character);
  await app.tapButton('Add');
  await expect(app.getButton(`${character}, empty`)).toBeInViewport();
}

test('acceptance 2: a new Latin and Thai font lists its slots by code point', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tapButton('Create your first font');
  await app.getField('Family name').fill('Sample Hand');
  await page.getByRole('checkbox', { name: 'Thai' }).tap();
  await app.tapButton('Create');

  await expect
    .poll(async () => (await listVisibleLabels(page)).join(''))
    .toMatch(/^!"#\$%&'\(\)\*\+,-\.\/0123456789:;<=>\?@AB/);
  await searchGlyphs(app, 'ฮกéaZ');
  await expect.poll(() => listVisibleLabels(page)).toEqual([...'Zaéกฮ']);
});

test('acceptance 5: added characters keep their sorted position after a restart', async ({
  app,
  page,
}) => {
  const font = addCharacters(createTestFont({ characterSets: [] }), listCodePoints('Az'));
  await app.openProject(font);
  await addCharacter(app, 'ß');
  await addCharacter(app, '!');
  await expect.poll(() => listVisibleLabels(page)).toEqual([...'!Azß']);

  await app.restart();
  await expect.poll(() => listVisibleLabels(page)).toEqual([...'!Azß']);
});

test('scrolls to a character that the font already has', async ({ app }) => {
  await app.openProject(createTestFont());
  await addCharacter(app, 'ß');
  await expect(app.getButton('!, empty')).not.toBeInViewport();
});

test('adds a character set to an existing font', async ({ app, page }) => {
  await app.openProject(createTestFont());
  await app.tapButton('Add characters');
  await page.getByRole('checkbox', { name: 'Thai' }).tap();
  await app.tapButton('Add');
  await expect(app.getButton('ก, empty')).toBeInViewport();
});

test('clears a glyph from its long-press menu, and undoes that', async ({ app, touch }) => {
  await app.openProject(getSampleFont());
  await touch.longPress(app.getButton('2, drawn'), app.getButton('Clear drawing'));
  await app.tapButton('Clear drawing');
  await expect(app.getButton('2, empty')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getButton('2, drawn')).toBeVisible();
});

test('names the rules that go with a deleted glyph', async ({ app, page, touch }) => {
  await app.openProject(getSampleFontWithFeatures());
  await searchGlyphs(app, 'f');
  await touch.longPress(app.getButton('f, drawn'), app.getButton('Delete…'));
  await app.tapButton('Delete…');
  await expect(page.getByText(/the ligature rule for f_i and f_f_i/)).toBeVisible();
  await app.tapButton('Delete glyph');
  await expect(app.getButton('f, drawn')).toHaveCount(0);
});

test('a tap beside a sheet closes it', async ({ app, page, touch }) => {
  await app.openProject(createTestFont());
  await app.tapButton('Styles');
  await expect(app.getButton('Close')).toBeInViewport();
  await touch.tap({ x: 30, y: 75 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
