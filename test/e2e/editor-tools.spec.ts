import { createFontWithA, getEditorPage } from '../support/editor-fonts';
import { createRectangle } from '../support/fonts';
import { readInk } from './support/canvas-pixels';
import {
  beginStroke,
  drawStroke,
  getCanvasMapping,
  selectTool,
  tapCanvas,
} from './support/drawing';
import { expect, test } from './support/test';
import { listLinePoints } from './support/touch';

const SQUARE = createRectangle(100, 100, 400, 400);
const TAPERED_BRUSH = { size: 40, taper: 0.5, smoothing: 0.5 };

function openEditor(app, contours = [], settings = {}) {
  const font = createFontWithA(contours, settings);
  return app.openProject(font, getEditorPage(font));
}

function expectInk(page, ...points) {
  return expect.poll(() => readInk(page, ...points));
}

test('acceptance 3: a tapered Brush stroke has narrow ends and a thumbnail', async ({
  app,
  page,
  touch,
}) => {
  await app.openProject(createFontWithA([], { brush: TAPERED_BRUSH }));
  await app.tapButton('A, empty');
  await drawStroke(page, touch, [
    [40, 300],
    [640, 300],
  ]);
  await expect(app.getButton('Undo')).toBeEnabled();
  // All three points lie on the stroke's center line, and then 13 units above it.
  await expectInk(page, [55, 300], [340, 300], [625, 300]).toEqual([true, true, true]);
  await expectInk(page, [55, 313], [340, 313], [625, 313]).toEqual([false, true, false]);

  await app.tapButton('Back');
  await expect(app.getButton('A, drawn').locator('svg path')).toBeVisible();
});

test('Brush shows the stroke under the finger and straightens it on a hold', async ({
  app,
  page,
  touch,
}) => {
  await openEditor(app, [], { brush: { size: 30, taper: 0, smoothing: 0 } });
  await beginStroke(page, touch, [
    [40, 300],
    [340, 380],
    [640, 300],
  ]);
  await expectInk(page, [340, 300], [340, 380]).toEqual([true, false]);
  await expect(app.getButton('Undo')).toBeDisabled();
  await touch.release();
  await expect(app.getButton('Undo')).toBeEnabled();
  await expectInk(page, [340, 300], [340, 380]).toEqual([true, false]);
});

test('a stroke causes no React render until the finger lifts', async ({ app, page, touch }) => {
  // React reports each commit to this hook, also in production builds.
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  const getCommitCount = () => page.evaluate(() => window.commitCount);
  await openEditor(app);
  await expectInk(page, [340, 300]).toEqual([false]);
  const initialCount = await getCommitCount();
  await beginStroke(
    page,
    touch,
    [
      [40, 300],
      [640, 300],
    ],
    10,
  );
  await expectInk(page, [340, 300]).toEqual([true]);
  expect(await getCommitCount()).toBe(initialCount);
  await touch.release();
  await expect.poll(getCommitCount).toBeGreaterThan(initialCount);
});

test('Brush follows the pressure of a stylus', async ({ app, page, devTools }) => {
  await openEditor(app, [], { brush: { size: 60, taper: 0, smoothing: 0 } });
  const convertToScreen = await getCanvasMapping(page);
  const path = listLinePoints(convertToScreen([40, 300]), convertToScreen([640, 300]));
  const stylus = { pointerType: 'pen', button: 'left', clickCount: 1 };
  for (const [index, point] of path.entries()) {
    const type = index === 0 ? 'mousePressed' : 'mouseMoved';
    const force = index < 5 ? 0.1 : 1;
    await devTools.send('Input.dispatchMouseEvent', { ...stylus, ...point, type, force });
  }
  await devTools.send('Input.dispatchMouseEvent', {
    ...stylus,
    ...path[10],
    type: 'mouseReleased',
  });
  await expect(app.getButton('Undo')).toBeEnabled();
  await expectInk(page, [120, 300], [120, 335], [580, 335]).toEqual([true, false, true]);
});

test('Pencil draws a thin line', async ({ app, page, touch }) => {
  await openEditor(app);
  await selectTool(page, 'Pencil');
  await drawStroke(page, touch, [
    [100, 300],
    [500, 300],
  ]);
  await expect(app.getButton('Undo')).toBeEnabled();
  await expectInk(page, [300, 300], [300, 318]).toEqual([true, false]);
});

test('Pen marks a contour as open until a tap on its first node fills it', async ({
  app,
  page,
  touch,
}) => {
  await openEditor(app);
  await selectTool(page, 'Pen');
  await tapCanvas(page, touch, [100, 100], [500, 100]);
  await drawStroke(page, touch, [
    [300, 400],
    [100, 400],
  ]);
  await expect(page.getByText('1 open path · not exported')).toBeVisible();

  await tapCanvas(page, touch, [100, 100]);
  await expect(page.getByText('not exported')).toBeHidden();
  await selectTool(page, 'Brush');
  // The second point is inside the curve and outside the triangle of the three nodes.
  await expectInk(page, [300, 200], [190, 300]).toEqual([true, true]);
});

test('Nodes drags a node onto a guide, nudges it and takes typed coordinates', async ({
  app,
  page,
  touch,
}) => {
  await openEditor(app, [SQUARE]);
  await selectTool(page, 'Nodes');
  await drawStroke(page, touch, [
    [415, 415],
    [417, 707],
  ]);
  await expect(app.getButton('Position: X 400, Y 700')).toBeVisible();

  await app.tapButton('Nudge step: 1');
  await app.tapButton('Nudge right');
  await app.tapButton('Position: X 410, Y 700');
  await app.getField('X').fill('600');
  await app.tapButton('Move');
  await expect(app.getButton('Position: X 600, Y 700')).toBeVisible();
});

test('Eraser cuts the drawing while the finger moves', async ({ app, page, touch }) => {
  await openEditor(app, [SQUARE]);
  await selectTool(page, 'Eraser');
  await beginStroke(page, touch, [
    [250, 50],
    [250, 450],
  ]);
  await expectInk(page, [150, 250], [250, 250]).toEqual([true, false]);
  await touch.release();
  await expect(app.getButton('Undo')).toBeEnabled();
  await expectInk(page, [150, 250], [250, 250]).toEqual([true, false]);
});

test('Select lassos a shape, moves it and pastes it into the next glyph', async ({
  app,
  page,
  touch,
}) => {
  await openEditor(app, [SQUARE]);
  await selectTool(page, 'Select');
  await drawStroke(
    page,
    touch,
    [
      [40, 40],
      [460, 40],
      [460, 460],
      [40, 460],
    ],
    1,
  );
  await expect(app.getButton('Copy')).toBeVisible();
  await drawStroke(page, touch, [
    [250, 250],
    [450, 250],
  ]);
  await app.tapButton('Copy');
  await app.tapButton('Next glyph');
  await app.tapButton('Paste');
  await selectTool(page, 'Brush');
  await expect(page.getByRole('heading', { name: 'B', exact: true })).toBeVisible();
  await expectInk(page, [150, 250], [550, 250]).toEqual([false, true]);
});

test('two fingers zoom without drawing', async ({ app, page, touch }) => {
  await openEditor(app);
  const before = await getCanvasMapping(page);
  await touch.drag(
    listLinePoints(before([240, 300]), before([140, 300]), 3),
    listLinePoints(before([440, 300]), before([540, 300]), 3),
  );
  await expect(app.getButton('Fit to screen')).toBeVisible();
  const after = await getCanvasMapping(page);
  expect(after([240, 300]).x).toBeCloseTo(before([140, 300]).x, -0.5);
  expect(after([440, 300]).x).toBeCloseTo(before([540, 300]).x, -0.5);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('a two-finger tap undoes and a three-finger tap redoes', async ({ app, page, touch }) => {
  await openEditor(app);
  await tapCanvas(page, touch, [300, 300]);
  await expectInk(page, [300, 300]).toEqual([true]);
  const fingers = [100, 300, 500].map((x) => [x, 600]).map(await getCanvasMapping(page));
  await touch.tap(...fingers.slice(0, 2));
  await expectInk(page, [300, 300], [100, 600]).toEqual([false, false]);
  await touch.tap(...fingers);
  await expectInk(page, [300, 300], [100, 600]).toEqual([true, false]);
});

test('the left width handle widens the glyph by the side bearing that it adds', async ({
  app,
  page,
  touch,
}) => {
  await openEditor(app, [SQUARE]);
  const convertToScreen = await getCanvasMapping(page);
  const distance = convertToScreen([0, 0]).x - convertToScreen([100, 0]).x;
  await touch.dragBy(page.getByRole('slider', { name: 'Left edge' }), distance, 0);
  await expect(page.getByText(/^Width 7[78]\d$/)).toBeVisible();
  await expectInk(page, [150, 250], [450, 250]).toEqual([false, true]);
});
