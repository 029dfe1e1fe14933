import * as fontkit from 'fontkit';

import { createLayeredFont, getEditorPage } from '../support/editor-fonts';
import { readCanvasColors, readInk } from './support/canvas-pixels';
import { expect, test } from './support/test';

const LOWER_ONLY = [200, 200];
const OVERLAP = [350, 350];
const UPPER_ONLY = [550, 550];
const RED = { color: '#FF0000FF' };
const BLUE = { color: '#0000FFFF' };

async function openLayers(app, font) {
  await app.openProject(font, getEditorPage(font));
  await app.tapButton('Layers');
}

test('acceptance 4: a subtract layer cuts the preview and the exported outline', async ({
  app,
  page,
}) => {
  await openLayers(app, createLayeredFont());
  await page.getByRole('radio', { name: 'Subtract' }).tap();
  await expect
    .poll(() => readInk(page, LOWER_ONLY, OVERLAP, UPPER_ONLY))
    .toEqual([true, false, false]);

  await app.tapButton('Close');
  await app.tapButton('Back');
  await app.openTab('Export');
  const { bytes } = await app.captureSharedFile(() => app.tapButton('Share font'));
  const { path, bbox } = fontkit.create(bytes).glyphForCodePoint(0x41);
  // Leaving the editor spaced the glyph, so x is measured from its left edge.
  const corners = path.commands
    .filter(({ args }) => args.length > 0)
    .map(({ args: [x, y] }) => `${x - bbox.minX},${y}`);
  expect(new Set(corners)).toEqual(
    new Set(['0,100', '300,100', '300,300', '200,300', '200,400', '0,400']),
  );
});

test('dragging a layer changes which one is on top', async ({ app, page, touch }) => {
  await openLayers(app, createLayeredFont(RED, BLUE));
  await expect.poll(() => readCanvasColors(page, OVERLAP)).toEqual(['#0000FF']);
  await touch.dragBy(page.getByRole('slider', { name: 'Reorder Layer 1' }), 0, -120);
  await expect.poll(() => readCanvasColors(page, OVERLAP)).toEqual(['#FF0000']);
});

test('a typed translucent colour blends with the layer below', async ({ app, page }) => {
  await openLayers(app, createLayeredFont(RED));
  await app.tapButton('Colour of Layer 2');
  await app.getField('Hex colour').fill('0000ff33');
  await expect
    .poll(() => readCanvasColors(page, OVERLAP, UPPER_ONLY))
    .toEqual(['#CC0033', '#CCCCFF']);
});

test('a drag in the colour picker is one undo step', async ({ app, page, touch }) => {
  await openLayers(app, createLayeredFont({}, RED));
  await app.tapButton('Colour of Layer 2');
  await touch.dragBy(page.getByRole('slider', { name: 'Opacity' }), -200, 0);
  await expect(app.getField('Hex colour')).toHaveValue('#FF000000');
  await app.tapButton('Done');
  await app.tapButton('Close');
  await app.tapButton('Undo');
  await expect.poll(() => readCanvasColors(page, UPPER_ONLY)).toEqual(['#FF0000']);
});
