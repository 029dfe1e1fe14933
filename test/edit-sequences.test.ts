import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parseFont } from 'opentype.js';

import { compileFont } from '@/core/compiler/compile-font';
import { listReferenceProblems } from '@/core/font/check-references';
import { isSpaceGlyph } from '@/core/font/glyph-lookup';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import { readProjectFile } from '@/core/formats/project/read-project-file';
import { writeProjectFile } from '@/core/formats/project/write-project-file';
import { getOutlineArea } from '@/core/geometry/area';
import { completeTask } from '@/core/runtime/task';

import { createTestConnection, createTestLibrary } from './support/database';
import { createFeaturedFont } from './support/featured-font';
import { createRectangle, drawCharacter, TEST_TIMESTAMP } from './support/fonts';
import { createRandom, pickItem } from './support/random';
import { RANDOM_EDITS } from './support/random-edits';

const SEQUENCE_COUNT = Number(process.env.EDIT_SEQUENCE_COUNT ?? 12);
/** Keeps the exported fonts, for external validators. */
const OUTPUT_DIRECTORY = process.env.EDIT_SEQUENCE_OUTPUT_DIRECTORY;
const STEP_COUNT = 80;
/** In square units. A smaller sliver may vanish when its coordinates are rounded. */
const MIN_DRAWN_AREA = 100;
const SEEDS = [...Array(SEQUENCE_COUNT).keys()];

/** As JSON stores it: without -0, `undefined` and `smooth: false`. */
function normalizeValue(value) {
  return JSON.parse(
    JSON.stringify(value, (key, field) => (key === 'smooth' && !field ? undefined : field)),
  );
}

function countPoints({ layers }) {
  return layers.flatMap(({ shapes }) =>
    shapes.flatMap(({ contours }) => contours.flatMap(({ points }) => points)),
  ).length;
}

/** The export has a blank glyph named `space`, whatever is drawn under that name or character. */
function listDrawnNames(font) {
  const glyphs = Object.keys(font.glyphs).map((glyphId) => resolveGlyph(font, glyphId));
  return glyphs
    .filter(
      (glyph) =>
        !isSpaceGlyph(glyph) &&
        glyph.name !== 'space' &&
        getOutlineArea(glyph.outline) > MIN_DRAWN_AREA,
    )
    .map(({ name }) => name);
}

/** Spacing steps change no drawing, and a glyph's steps change no kerning and no other drawing. */
function expectOtherScopesIntact(scope, font, revertedFont) {
  if (scope === 'grid') return;
  expect(Object.keys(revertedFont.glyphs)).toEqual(Object.keys(font.glyphs));
  if (scope !== 'spacing') expect(revertedFont.kerning).toBe(font.kerning);
  for (const glyph of Object.values(font.glyphs)) {
    if (scope !== `glyph:${glyph.id}`)
      expect(countPoints(revertedFont.glyphs[glyph.id])).toBe(countPoints(glyph));
  }
}

async function runSequence(seed) {
  const random = createRandom(seed);
  const connection = await createTestConnection();
  let library = createTestLibrary(connection);
  await library.addProjects([createFeaturedFont()]);
  let session = await library.openProject('test-project');
  const usedScopes = ['grid'];

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const font = session.getFont();
    const choice = random();
    if (choice < 0.02) {
      await library.flush();
      library = createTestLibrary(connection);
      session = await library.openProject(font.id);
      expect(session.getFont()).toEqual(JSON.parse(JSON.stringify(font)));
    } else if (choice < 0.1) {
      await library.flush();
    } else if (choice < 0.45) {
      const scope = pickItem(random, usedScopes.slice(-8));
      session[choice < 0.35 ? 'undo' : 'redo'](scope);
      expectOtherScopesIntact(scope, font, session.getFont());
    } else {
      const glyphId = pickItem(random, Object.keys(font.glyphs));
      const [scopeKind, edit] = pickItem(random, Object.values(RANDOM_EDITS));
      const scope = scopeKind === 'glyph' ? `glyph:${glyphId}` : scopeKind;
      session.applyEdit((current) => edit(random, current, glyphId), scope);
      if (scope) usedScopes.push(scope);
    }
    expect(listReferenceProblems(session.getFont())).toEqual([]);
  }

  await library.flush();
  const storedFont = await createTestLibrary(connection).readFont('test-project');
  expect(normalizeValue(storedFont)).toEqual(normalizeValue(session.getFont()));
  return storedFont;
}

it.each(SEEDS)(
  'leaves a font that reopens, round-trips and exports after sequence %i',
  async (seed) => {
    const storedFont = await runSequence(seed);
    const [importedFont] = completeTask(
      readProjectFile(completeTask(writeProjectFile([storedFont]))),
    );
    expect(normalizeValue(importedFont)).toEqual(normalizeValue(storedFont));

    const font = drawCharacter(storedFont, 'Z', [createRectangle(0, 0, 100, 100)]);
    for (const format of ['otf', 'ttf']) {
      const { bytes } = completeTask(
        compileFont(font, { format, includesColor: true, timestamp: TEST_TIMESTAMP }),
      );
      if (OUTPUT_DIRECTORY)
        writeFileSync(join(OUTPUT_DIRECTORY, `sequence-${seed}.${format}`), bytes);
      const { glyphs } = parseFont(bytes.slice().buffer);
      const drawnNames = [...Array(glyphs.length).keys()]
        .map((index) => glyphs.get(index))
        .filter((glyph) => glyph.path.commands.length > 0)
        .map((glyph) => glyph.name);
      expect(drawnNames).toEqual(expect.arrayContaining(listDrawnNames(font)));
    }
  },
);
