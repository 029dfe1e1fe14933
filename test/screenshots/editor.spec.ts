import { addCharacterSets } from '@/core/font/glyph-edits';

import {
  beginStroke,
  drawStroke,
  getCanvasMapping,
  selectTool,
  tapCanvas,
} from '../e2e/support/drawing';
import { getEditorPage } from '../support/editor-fonts';
import { createTestFont } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { test } from './capture';

async function openCharacter(app, page, character, font = getSampleFont()) {
  await app.openProject(font, getEditorPage(font, character));
  await getCanvasMapping(page);
}

test('stroke tools and the menu', async ({ app, page, touch, capture }) => {
  await openCharacter(app, page, 'g');
  await capture('editor-brush');
  await selectTool(page, 'Pencil');
  await capture('editor-pencil');
  await selectTool(page, 'Eraser');
  await beginStroke(page, touch, [
    [0, 100],
    [300, 420],
    [520, 150],
    [0, 0],
  ]);
  await capture('editor-eraser');
  await touch.release();
  await app.tapButton('More');
  await capture('editor-menu');
  await app.tapButton('Name and code point');
  await app.getField('Glyph name').fill('h');
  await capture('editor-identity-error');
});

test('outline tools', async ({ app, page, touch, capture }) => {
  await openCharacter(app, page, 'o');
  await selectTool(page, 'Pen');
  await tapCanvas(page, touch, [80, 600]);
  await drawStroke(page, touch, [
    [260, 740],
    [380, 740],
  ]);
  await capture('editor-pen');
  await selectTool(page, 'Select');
  await capture('editor-select-idle');
  await app.tapButton('Select all');
  await capture('editor-select');
  await selectTool(page, 'Nodes');
  await beginStroke(
    page,
    touch,
    [
      [330, 130],
      [600, 130],
      [600, 400],
      [330, 400],
    ],
    1,
  );
  await capture('editor-nodes-lasso');
  await touch.release();
  await beginStroke(page, touch, [
    [50, 240],
    [20, 240],
  ]);
  await capture('editor-nodes-loupe');
  await touch.release();
  await page.getByRole('button', { name: /^Position/ }).tap();
  await capture('editor-node-position');
});

test('layers', async ({ app, page, touch, capture }) => {
  const chooseColor = async (layerName, color) => {
    await app.tapButton(`Colour of ${layerName}`);
    await page.getByRole('radio', { name: color }).tap();
  };
  await openCharacter(app, page, 'R');
  await app.tapButton('Layers');
  await chooseColor('Layer 1', '#2EA8FF');
  await app.tapButton('Done');
  await app.tapButton('Duplicate layer');
  await chooseColor('Layer 2', '#FF6B3D');
  await capture('editor-layer-colour');
  await app.tapButton('Done');
  await app.tapButton('Close');
  await selectTool(page, 'Select');
  await app.tapButton('Select all');
  await app.tapButton('Nudge step: 1');
  for (const direction of ['left', 'up', 'left', 'up']) await app.tapButton(`Nudge ${direction}`);
  await app.tapButton('Layers');
  await app.tapButton('Add layer');
  await page.getByRole('radio', { name: 'Subtract' }).tap();
  await app.tapButton('Close');
  await selectTool(page, 'Brush');
  await drawStroke(page, touch, [
    [0, 140],
    [600, 190],
  ]);
  await app.tapButton('Layers');
  await capture('editor-layers');
  await app.tapButton('Hide Layer 3');
  await app.tapButton('Close');
  await capture('editor-hidden-layer');
});

test('anchors', async ({ app, page, capture }) => {
  await openCharacter(app, page, 'o');
  await app.tapButton('More');
  await app.tapButton('Move anchors');
  await capture('editor-anchors');
});

test('built glyph', async ({ app, page, capture }) => {
  await openCharacter(app, page, 'ễ');
  await capture('editor-built');
});

for (const [name, character] of Object.entries({
  latin: 'k',
  thai: 'ก',
  kana: 'あ',
  mark: '\u0301',
})) {
  test(`${name} template`, async ({ app, page, capture }) => {
    await openCharacter(app, page, character, addCharacterSets(createTestFont(), ['thai', 'kana']));
    await capture(`editor-template-${name}`);
  });
}

test('missing glyph', async ({ app, capture }) => {
  await app.openProject(createTestFont(), 'glyph/g0');
  await app.getButton('Back to the glyphs').waitFor();
  await capture('editor-missing-glyph');
});
