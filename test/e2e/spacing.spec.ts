import { setKerningPairLock, setKerningValue } from '@/core/font/kerning-edits';

import { createTestFont } from '../support/fonts';
import { addClassPair, createLetterFont, getGlyphIds } from '../support/spacing-fonts';
import { expect, test } from './support/test';
import { getPointIn } from './support/touch';

const font = { ...createLetterFont(), sampleText: 'AV ÁV LT' };
const [A, V] = getGlyphIds(font, 'AV');
const classFont = setKerningValue(addClassPair(font, 'AÁ', 'VT'), '@1', '@2', -60);

const getSwitch = (page, name) => page.getByRole('switch', { name, exact: true });

async function readNumber(field) {
  return Number((await field.inputValue()).replace('\u2212', '-'));
}

/** Selects the gap of Á and V, a third of the way along the only line of the sample. */
async function tapSecondPair(page, touch) {
  await touch.tap(await getPointIn(page.getByLabel('Sample text', { exact: true }), 0.215, 0.5));
}

async function createClass(page, app, side, name, glyphs) {
  await page.getByRole('radio', { name: side, exact: true }).tap();
  await app.tapButton(`New ${side.toLowerCase()} class`);
  await app.getField('Class name').fill(name);
  await app.getField('Glyphs').fill(glyphs);
  await app.tapButton('Save');
  await expect(app.getButton(`Edit class ${name}`)).toBeVisible();
}

test('acceptance 7: a drag with "This pair only" locked writes an exception for A-V alone', async ({
  page,
  app,
  touch,
}) => {
  await app.openProject(font, 'spacing');
  await app.tapButton('Classes');
  await createClass(page, app, 'Left', 'A', 'AÁ');
  await createClass(page, app, 'Right', 'V', 'VT');
  await app.tapButton('Close');
  await app.getField('Kerning').fill('-60');
  await app.getField('Kerning').blur();
  await getSwitch(page, 'Keep This pair only on').tap();

  await touch.dragBy(app.getButton('Gap between A and V'), -24, 0);
  await app.openTab('Glyphs');
  await app.openTab('Spacing');

  await expect(getSwitch(page, 'This pair only')).toBeChecked();
  await expect(page.getByText('Exception · class value −60')).toBeVisible();
  await app.tapButton('All pairs');
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await expect(app.getField('Kerning of @A and @V')).toHaveValue('−60');
  expect(await readNumber(app.getField('Kerning of A and V'))).toBeLessThan(-150);
});

test('acceptance 8: Auto kern keeps a pair locked at -80 and changes the others', async ({
  page,
  app,
}) => {
  await app.openProject(font, 'spacing');
  await app.getField('Kerning').fill('-80');
  await app.getField('Kerning').blur();
  await getSwitch(page, 'Keep during Auto kern').tap();

  await app.tapButton('Auto kern');
  await app.tapButton('Apply');
  await expect(page.getByText('Kerning updated')).toBeVisible();

  await expect(app.getField('Kerning')).toHaveValue('−80');
  await app.tapButton('All pairs');
  await app.getField('Find a letter or a pair').fill('LT');
  expect(await readNumber(app.getField('Kerning of L and T'))).toBeLessThan(-50);
});

test('the lock keeps "This pair only" on after a restart', async ({ page, app }) => {
  await app.openProject(classFont, 'spacing');
  await getSwitch(page, 'Keep This pair only on').tap();
  await app.restart();
  await expect(getSwitch(page, 'This pair only')).toBeChecked();
});

test('an unlocked "This pair only" resets when the user leaves', async ({ page, app }) => {
  await app.openProject(classFont, 'spacing');
  await getSwitch(page, 'This pair only').tap();
  await expect(page.getByText('A and V', { exact: true })).toBeVisible();
  await app.openTab('Glyphs');
  await app.openTab('Spacing');
  await expect(getSwitch(page, 'This pair only')).not.toBeChecked();
});

test('a drag on a gap kerns every pair of its classes', async ({ page, app, touch }) => {
  await app.openProject(classFont, 'spacing');
  await expect(page.getByText('4 pairs')).toBeVisible();
  await touch.dragBy(app.getButton('Gap between A and V'), 30, 0);
  const value = await readNumber(app.getField('Kerning'));
  expect(value).toBeGreaterThan(100);

  await tapSecondPair(page, touch);
  await expect(app.getButton('Gap between Á and V')).toHaveAttribute('aria-selected', 'true');
  expect(await readNumber(app.getField('Kerning'))).toBe(value);
});

test('a drag on a glyph moves it between its side bearings, as one undo step', async ({
  app,
  touch,
}) => {
  await app.openProject(font, 'spacing');
  await touch.dragBy(app.getButton('Glyph A'), 20, 0);
  const left = await readNumber(app.getField('Left side bearing'));
  expect(left).toBeGreaterThan(180);
  expect(await readNumber(app.getField('Right side bearing'))).toBe(120 - left);

  await app.tapButton('Undo');
  await expect(app.getField('Left side bearing')).toHaveValue('100');
});

test('a drag on a side handle changes that side alone', async ({ app, touch }) => {
  await app.openProject(font, 'spacing');
  await app.tapButton('Glyph A');
  await touch.dragBy(app.getButton('Right side of A'), 20, 0);
  expect(await readNumber(app.getField('Right side bearing'))).toBeGreaterThan(100);
  await expect(app.getField('Left side bearing')).toHaveValue('100');
});

test('a slider changes the preview of Auto space, and Cancel saves nothing', async ({
  page,
  app,
  touch,
}) => {
  await app.openProject(font, 'spacing');
  await app.tapButton('Auto space');
  const preview = page.getByRole('img', { name: 'Preview' }).locator('svg');
  const initialDrawing = await preview.innerHTML();
  await touch.tap(await getPointIn(page.getByRole('slider', { name: 'Target gap' }), 0.9));
  await expect.poll(() => preview.innerHTML()).not.toBe(initialDrawing);

  await app.tapButton('Cancel');
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('Auto space is one undo step', async ({ page, app }) => {
  await app.openProject(font, 'spacing');
  await app.tapButton('Glyph A');
  await app.tapButton('Auto space');
  await app.tapButton('Apply');
  await expect(app.getField('Left side bearing')).not.toHaveValue('100');
  // The message slides in over the header; a tap waits for it to stop and dismisses it.
  await page.getByText('Side bearings updated').tap();

  await app.tapButton('Undo');
  await expect(app.getField('Left side bearing')).toHaveValue('100');
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('deleting a class names its pairs and keeps the exception', async ({ page, app }) => {
  const lockedFont = setKerningPairLock(setKerningValue(classFont, A, V, -80), A, V, true);
  await app.openProject(lockedFont, 'spacing');
  await app.tapButton('Classes');
  await app.tapButton('Edit class A');
  await app.tapButton('Delete class');
  await expect(page.getByText('Its 1 kerning pair will be deleted too.')).toBeVisible();
  await app.tapButton('Delete');
  await expect(page.getByText('No left classes yet')).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getField('Kerning')).toHaveValue('−80');
});

test('the sample text is saved with the project', async ({ app }) => {
  await app.openProject(font, 'spacing');
  await app.tapButton('Edit sample text');
  await app.getField('Your sample text').fill('Ta');
  await app.restart();
  await expect(app.getButton('Gap between T and a')).toBeVisible();
});

test('a font without a drawing offers Quick draw', async ({ page, app }) => {
  await app.openProject(createTestFont(), 'spacing');
  await app.tapButton('Draw letters');
  await expect(page).toHaveURL(/quick-draw$/);
});

test('a typed kerning value goes to its own pair when the selection changes', async ({ app }) => {
  await app.openProject(createLetterFont(), 'spacing');
  await app.getField('Kerning').fill('-33');
  // A dispatched click leaves the field focused, as a tap does on a phone.
  await app.getButton('Gap between V and A').dispatchEvent('click');
  await expect(app.getField('Kerning')).toHaveValue('0');
  await app.tapButton('Gap between A and V');
  await expect(app.getField('Kerning')).toHaveValue('−33');
});
