import { createLayer, setLayers } from '../support/color-font';
import { createDrawnFont, decodeFont, readPath } from '../support/compiled-fonts';
import { createRectangle, createTestFont } from '../support/fonts';
import { drawStroke, getCanvasMapping } from './support/drawing';
import { expect, test } from './support/test';
import { loadWebFont, readImage, readTextPixels } from './support/web-fonts';

const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const BRUSH_RADIUS = 32;

async function shareFormat(app, page, format: string) {
  await page.getByRole('radio', { name: format.toUpperCase(), exact: true }).tap();
  return app.captureSharedFile(() => app.tapButton('Share font'));
}

/** Draws a vertical stroke from y = 600 to y = 100 as "!", and opens Export. */
async function drawStem(app, page, touch) {
  await app.tapButton('!, empty');
  await drawStroke(
    page,
    touch,
    [
      [280, 600],
      [280, 100],
    ],
    8,
  );
  await app.tapButton('Back');
  await app.openTab('Export');
}

test('acceptance 9: each format keeps the family name and the drawing', async ({
  app,
  page,
  touch,
}) => {
  await app.openProject(createTestFont());
  await drawStem(app, page, touch);

  for (const format of ['otf', 'ttf', 'woff', 'woff2']) {
    const { name, bytes } = await shareFormat(app, page, format);
    expect(name).toBe(`SampleHand-Regular.${format}`);
    const decoded = decodeFont(bytes);
    expect(decoded.familyName).toBe('Sample Hand');

    // Spacing moves the stem sideways. Each node lies one brush radius from its center line.
    const { minX, maxX, minY, maxY } = decoded.glyphForCodePoint(0x21).path.bbox;
    const centerX = (minX + maxX) / 2;
    const errors = readPath(decoded, '!')
      .filter(([command]) => command !== 'closePath')
      .map((command) => command.slice(-2))
      .map(([x, y]) => Math.hypot(x - centerX, Math.max(0, y - 600, 100 - y)) - BRUSH_RADIUS);
    const extentErrors = [minY - (100 - BRUSH_RADIUS), maxY - (600 + BRUSH_RADIUS)];
    expect(Math.max(...[...errors, ...extentErrors].map(Math.abs))).toBeLessThan(3);

    await loadWebFont(page, format, bytes);
    const points = [
      [centerX, 350],
      [centerX, 670],
      [centerX + 55, 350],
    ];
    expect(await readTextPixels(page, format, '!', points)).toEqual([BLACK, WHITE, WHITE]);
  }
});

test('acceptance 10: a font without a drawn glyph is refused', async ({ app, page }) => {
  await app.openProject(createTestFont(), 'export');
  await app.tapButton('Share font');
  await expect(page.getByRole('alert')).toContainText('Draw at least one glyph');
});

test('acceptance 11: a project is created, edited and exported offline', async ({
  app,
  page,
  touch,
}) => {
  await app.open();
  await app.getButton('Create your first font').waitFor();
  await page.context().setOffline(true);

  await app.tapButton('Create your first font');
  await app.getField('Family name').fill('Offline Hand');
  await app.tapButton('Create');
  await drawStem(app, page, touch);
  const { bytes } = await shareFormat(app, page, 'woff2');
  expect(decodeFont(bytes).familyName).toBe('Offline Hand');
  expect(readPath(decodeFont(bytes), '!')).not.toEqual([]);
});

test('a color font in Chromium matches the editor', async ({ app, page }) => {
  const font = setLayers(createTestFont(), 'A', [
    createLayer(1, '#E02020FF', [createRectangle(30, 30, 430, 470)]),
    createLayer(2, '#2040E080', [createRectangle(230, 230, 630, 670)]),
    createLayer(3, null, [createRectangle(130, 330, 330, 430)], 'subtract'),
  ]);
  // Red, red under blue, blue, the cut through each of the first two, and the empty corner.
  const points = [
    [90, 110],
    [380, 280],
    [560, 600],
    [180, 380],
    [280, 380],
    [560, 110],
  ] as const;
  const glyphId = Object.values(font.glyphs).find(({ name }) => name === 'A').id;
  await app.openProject(
    { ...font, settings: { ...font.settings, isTemplateVisible: false } },
    `glyph/${glyphId}`,
  );
  const screenPoints = points.map(await getCanvasMapping(page));
  const readEditorPixels = async () =>
    (await readImage(page, await page.screenshot(), 'image/png', screenPoints)).pixels;
  await expect.poll(async () => (await readEditorPixels())[0]).toEqual([0xe0, 0x20, 0x20, 255]);
  const editorPixels = await readEditorPixels();

  await app.tapButton('Back');
  await app.openTab('Export');
  for (const format of ['otf', 'ttf', 'woff', 'woff2']) {
    await loadWebFont(page, format, (await shareFormat(app, page, format)).bytes);
    const fontPixels = (await readTextPixels(page, format, 'A', points)).flat();
    const differences = editorPixels
      .flat()
      .map((value, index) => Math.abs(value - fontPixels[index]));
    expect(Math.max(...differences), format).toBeLessThanOrEqual(2);
  }
});

test('text is shared as a transparent PNG and as an SVG', async ({ app, page }) => {
  await app.openProject(createDrawnFont('A'), 'share-image');
  await page.getByRole('radio', { name: 'Transparent' }).tap();
  const getPoints = (width, height) => [
    { x: 1, y: 1 },
    { x: width / 2, y: height / 2 },
  ];
  const expectedPixels = [
    [0, 0, 0, 0],
    [0x12, 0x12, 0x18, 255],
  ];

  const png = await app.captureSharedFile(() => app.tapButton('Share PNG'));
  expect(await readImage(page, png.bytes, 'image/png', getPoints(1687, 2048))).toEqual({
    width: 1687,
    height: 2048,
    pixels: expectedPixels,
  });

  await page.getByRole('radio', { name: 'SVG' }).tap();
  const svg = await app.captureSharedFile(() => app.tapButton('Share SVG'));
  expect(await readImage(page, svg.bytes, 'image/svg+xml', getPoints(140, 170))).toEqual({
    width: 140,
    height: 170,
    pixels: expectedPixels,
  });
});

test('the specimen card is shared as a PNG', async ({ app, page }) => {
  await app.openProject(createDrawnFont('A'), 'export');
  const { name, bytes } = await app.captureSharedFile(() => app.tapButton('Share specimen card'));
  expect(name).toBe('Sample Hand specimen.png');
  const { pixels } = await readImage(page, bytes, 'image/png', [{ x: 1, y: 1 }]);
  expect(pixels).toEqual([[0x3a, 0x3a, 0xf4, 255]]);
});
