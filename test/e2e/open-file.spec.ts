import { strFromU8, unzipSync } from 'fflate';
import { create as parseFont } from 'fontkit';

import { writeProjectFile } from '@/core/formats/project/write-project-file';
import { completeTask } from '@/core/runtime/task';

import { createUfoZip } from '../../scripts/bench/inputs/desktop-sources';
import { createUfoFamilyFiles, zipFiles } from '../support/desktop-sources';
import { createFeaturedFamily } from '../support/featured-font';
import { drawStroke, selectTool } from './support/drawing';
import { expect, test } from './support/test';

const family = createFeaturedFamily();
const familyFile = completeTask(writeProjectFile(family));
const [firstCardName, secondCardName] = family.map(
  (font) => `${font.familyName} ${font.styleName}`,
);

const openFile = (app, name, content) =>
  app.pickFile(() => app.tapButton('Open file'), name, content);
const listPoints = (glif) => glif.match(/<point .*?>/g);

test('acceptance 12: a family file opens as two linked projects', async ({ app, page }) => {
  await app.open();
  await openFile(app, 'Family.fontstudio', familyFile);
  await expect(app.getButton(firstCardName)).toBeVisible();
  await app.restart();
  await expect(app.getButton(firstCardName)).toBeVisible();
  await expect(app.getButton(secondCardName)).toBeVisible();
  await expect(page.getByText('2 styles', { exact: true })).toHaveCount(2);
});

test('acceptance 12: a corrupt file is refused and imports nothing', async ({ app, page }) => {
  const middle = familyFile.length >> 1;
  await app.open();
  await openFile(app, 'Family.fontstudio', familyFile.with(middle, familyFile[middle] ^ 1));
  await expect(page.getByText("Can't open this project")).toBeVisible();
  await expect(page.getByText('damaged or incomplete')).toBeVisible();
  await app.tapButton('Back to your fonts');
  await expect(app.getButton('Create your first font')).toBeVisible();
});

test('opening the file of a stored family overwrites nothing', async ({ app, page }) => {
  await app.open({ fonts: family });
  await openFile(app, 'Family.fontstudio', familyFile);
  await expect(app.getButton(firstCardName)).toHaveCount(2);
  await expect(page.getByText('2 styles', { exact: true })).toHaveCount(4);
});

test('cancelling imports nothing', async ({ app, devTools }) => {
  await app.open();
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await openFile(app, 'Large.zip', createUfoZip(1000));
  await app.tapButton('Cancel');
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await app.restart();
  await expect(app.getButton('Create your first font')).toBeVisible();
});

test('a two-style UFO family is opened, edited, kerned and exported', async ({
  app,
  page,
  touch,
}) => {
  const sourceFiles = createUfoFamilyFiles();
  await app.open();
  await openFile(app, 'Harbour.zip', zipFiles(sourceFiles));
  await expect(page.getByText('Contextual alternates (calt).')).toBeVisible();
  await app.tapButton('Import 2 styles');
  await app.tapButton('Dismiss message: Opened Harbour');
  await app.tapButton('Harbour Regular');

  await app.tapButton('V, drawn');
  await selectTool(page, 'Nodes');
  await drawStroke(page, touch, [
    [300, 112],
    [300, 312],
  ]);
  await app.tapButton('Back');

  await app.openTab('Spacing');
  await app.tapButton('All pairs');
  await app.getField('Kerning of @A and @V').fill('-95');
  await app.getField('Kerning of @A and @V').blur();
  await app.tapButton('Done');

  await app.openTab('Export');
  const fontFile = await app.captureSharedFile(() => app.tapButton('Share font'));
  expect(parseFont(fontFile.bytes).layout('AV').positions[0].xAdvance).toBe(600 - 95);

  const archive = await app.captureSharedFile(() => app.tapButton('Share as UFO'));
  const files = unzipSync(archive.bytes);
  const readPoints = (path) => listPoints(strFromU8(files[path]));
  expect(Object.keys(files)).toContain('Harbour.designspace');
  expect(strFromU8(files['Harbour-Regular.ufo/kerning.plist'])).toContain('<integer>-95</integer>');
  expect(readPoints('Harbour-Regular.ufo/glyphs/O_.glif')).toEqual(
    listPoints(sourceFiles['Harbour-Regular.ufo/glyphs/glyph3.glif']),
  );
  expect(readPoints('Harbour-Bold.ufo/glyphs/V_.glif')).toEqual(
    listPoints(sourceFiles['Harbour-Bold.ufo/glyphs/glyph2.glif']),
  );
  expect(readPoints('Harbour-Regular.ufo/glyphs/V_.glif')).toEqual(
    listPoints(sourceFiles['Harbour-Regular.ufo/glyphs/glyph2.glif']).with(
      4,
      expect.stringMatching(/x="300" y="3[01]\d" type="line"/),
    ),
  );
});
