import { getGlyphId } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { drawStroke, getCanvasMapping, selectTool, tapCanvas } from '../e2e/support/drawing';
import { test } from './capture';

function openCharacter(app, font, character) {
  return app.openProject(font, `glyph/${getGlyphId(font, character)}`);
}

test('tools', async ({ app, page, touch, capture }) => {
  await openCharacter(app, getSampleFont(), 'g');
  await getCanvasMapping(page);
  await capture('editor-brush');
  await drawStroke(page, touch, [
    [100, 700],
    [400, 700],
  ]);
  await selectTool(page, 'Select');
  await tapCanvas(page, touch, [250, 700]);
  await capture('editor-select');
  await selectTool(page, 'Nodes');
  const convertToScreen = await getCanvasMapping(page);
  await touch.press(convertToScreen([432, 700]));
  await touch.move(convertToScreen([480, 600]));
  await capture('editor-nodes-drag');
  await touch.release();
  await app.tapButton('Layers');
  await app.tapButton('Add layer');
  await capture('editor-layers');
  await app.tapButton('Colour of Layer 1');
  await page.getByRole('radio', { name: '#FF6B3D' }).tap();
  await capture('editor-layer-colour');
});
