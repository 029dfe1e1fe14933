import { create as parseFont } from 'fontkit';

import { brushCharacter } from '../support/brush-fonts';
import { createTestFont } from '../support/fonts';
import { expect, test } from './support/test';
import { getPointIn } from './support/touch';

const font = brushCharacter(createTestFont(), 'I', 'M100 30L100 670');

const getSlider = (page) => page.getByRole('slider', { name: 'Thickness' });

/** The width on screen of the I in the thickness preview. */
async function measurePreviewStem(page) {
  const path = page.getByRole('img', { name: 'I', exact: true }).first().locator('path');
  return (await path.boundingBox()).width;
}

async function exportOpenFont(app) {
  await app.openTab('Export');
  const { bytes } = await app.captureSharedFile(() => app.tapButton('Share font'));
  return parseFont(bytes);
}

async function doubleThickness(page, app, touch) {
  await app.openProject(font, 'weight');
  const stemWidth = await measurePreviewStem(page);
  await touch.tap(await getPointIn(getSlider(page), 0.99));
  await expect.poll(() => measurePreviewStem(page)).toBeGreaterThan(1.8 * stemWidth);
  return stemWidth;
}

test('an applied thickness reaches the exported font after a restart', async ({
  page,
  app,
  touch,
}) => {
  await doubleThickness(page, app, touch);
  await app.tapButton('Apply');
  await expect(app.getButton('Undo thickness')).toBeVisible();
  await app.restart();
  await app.tapButton('Back');
  const { bbox } = (await exportOpenFont(app)).glyphForCodePoint(0x49);
  expect(bbox.width).toBeGreaterThan(115);
  expect([bbox.minY, bbox.maxY]).toEqual([0, 700]);
});

test('Undo restores the earlier thickness', async ({ page, app, touch }) => {
  const stemWidth = await doubleThickness(page, app, touch);
  await app.tapButton('Apply');
  await app.tapButton('Undo thickness');
  await expect.poll(() => measurePreviewStem(page)).toBeCloseTo(stemWidth, 1);
});

test('Make Bold adds a style that exports as the bold of the family', async ({ app }) => {
  await app.openProject(font, 'weight');
  await app.tapButton('Make Bold');
  await app.tapButton('Open Bold');
  const bold = await exportOpenFont(app);
  expect([bold.familyName, bold.subfamilyName]).toEqual(['Sample Hand', 'Bold']);
  expect(bold['OS/2'].fsSelection.bold).toBe(true);
  expect(bold.glyphForCodePoint(0x49).bbox.width).toBeGreaterThan(90);
});
