import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createFeaturedFamily, createFeaturedFont } from '../../../../test/support/featured-font';
import { createRectangle, createTestFont, drawCharacter } from '../../../../test/support/fonts';
import { updateGlyph } from '../../font/glyph-edits';
import { changeUnitsPerEm } from '../../font/scale-font';
import { completeTask } from '../../runtime/task';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { MAX_COORDINATE, MAX_STYLE_COUNT, PROJECT_ZIP_LIMITS } from './limits';
import { readProjectFile } from './read-project-file';
import { writeProjectFile } from './write-project-file';

const GLYPH_ENTRY = 'styles/0/glyphs/0.json';

const writeFile = (fonts) => completeTask(writeProjectFile(fonts));
const readFile = (bytes) => completeTask(readProjectFile(bytes));

function readRefusal(bytes) {
  try {
    readFile(bytes);
  } catch (error) {
    expect(error.message).toBe("Can't open this project");
    return error;
  }
  throw new Error('readProjectFile accepted the file');
}

/** Returns a valid zip whose entry `entryName` was changed by `mutate`. */
function editEntry(entryName, mutate) {
  const files = unzipSync(writeFile([createFeaturedFont()]));
  const json = JSON.parse(strFromU8(files[entryName]));
  mutate(json);
  return zipSync({ ...files, [entryName]: strToU8(JSON.stringify(json)) });
}

const findGlyph = (glyphs, name) => glyphs.find((glyph) => glyph.name === name);
const findContour = (glyphs) => findGlyph(glyphs, 'A').layers[0].shapes[0].contours[0];

describe('round trip', () => {
  it('keeps a family with every feature unchanged', () => {
    expect(readFile(writeFile(createFeaturedFamily()))).toStrictEqual(createFeaturedFamily());
  });

  it('keeps a font whose glyphs span many entries', () => {
    const font = createTestFont({ characterSets: ['latin', 'thai', 'kana'] });
    expect(readFile(writeFile([font]))).toStrictEqual([font]);
  });

  it('keeps 16-bit values that were scaled from 16 to 16384 units per em', () => {
    const drawnFont = drawCharacter(createTestFont(), 'A', [createRectangle(1, 1, 32767, 32767)]);
    const metrics = { ...drawnFont.metrics, unitsPerEm: 16, ascender: 32767 };
    const font = completeTask(changeUnitsPerEm({ ...drawnFont, metrics }, 16384));
    expect(readFile(writeFile([font]))).toEqual([font]);
  });

  it('keeps the names of the anchors that were added to an imported glyph', () => {
    const source = { name: 'A', addedAnchorNames: ['top'] };
    const font = updateGlyph(createTestFont(), 'g2', (glyph) => ({ ...glyph, source }));
    expect(readFile(writeFile([font]))[0].glyphs.g2.source).toEqual(source);
  });

  it('reads a file that another zip tool repacked', () => {
    const files = unzipSync(writeFile([createFeaturedFont()]));
    const bytes = zipSync({ '__MACOSX/._project.json': new Uint8Array(4), ...files }, { level: 0 });
    expect(readFile(bytes)).toStrictEqual([createFeaturedFont()]);
  });

  it('reports progress that never decreases', () => {
    const steps = [...readProjectFile(writeFile(createFeaturedFamily()))];
    expect(steps).toEqual([...steps].sort((first, second) => first - second));
    expect(steps.at(-1)).toBe(1);
  });
});

describe('refusals', () => {
  it('names an unknown format version', () => {
    const bytes = editEntry('project.json', (manifest) => (manifest.formatVersion = 2));
    expect(readRefusal(bytes).advice).toMatch(/different version/);
  });

  it.each([
    ['an empty file', new Uint8Array(0)],
    ['text', strToU8('Not a project')],
    ['a zip without project.json', zipSync({ 'notes.txt': strToU8('hello') })],
    ['project.json that is not JSON', zipSync({ 'project.json': strToU8('{') })],
  ])('refuses %s', (_, bytes) => {
    expect(readRefusal(bytes).advice).toMatch(/damaged/);
  });

  it.each([
    ['no styles', (manifest) => (manifest.styles = []), /styles/],
    ['unitsPerEm of 8', (manifest) => (manifest.styles[0].metrics.unitsPerEm = 8), /unitsPerEm/],
    ['a missing entry', (manifest) => (manifest.styles[0].partCounts.glyphs = 9), /is missing/],
    ['a pair of a missing class', (manifest) => manifest.styles[0].kerningClasses.pop(), /@2/],
  ])('refuses a manifest with %s', (_, mutate, expectedDetail) => {
    expect(readRefusal(editEntry('project.json', mutate)).detail).toMatch(expectedDetail);
  });

  it.each([
    ['a repeated ID', (glyphs) => glyphs.push(glyphs[0]), /is repeated/],
    ['a repeated name', (glyphs) => (glyphs[0].name = 'A'), /share the name/],
    ['an invalid name', (glyphs) => (glyphs[0].name = '../a'), /0\.name/],
    ['a surrogate', (glyphs) => (glyphs[0].codePoint = 0xd800), /codePoint/],
    ['no layers', (glyphs) => (glyphs[0].layers = []), /layers/],
    ['a single handle', (glyphs) => (findContour(glyphs).types = 'cshcchh'), /contours/],
    ['a null coordinate', (glyphs) => (findContour(glyphs).coordinates[0] = null), /coordinates/],
    [
      'a component cycle',
      (glyphs) => (findGlyph(glyphs, 'A').components = findGlyph(glyphs, 'V').components),
      /cycle/,
    ],
  ])('refuses glyphs with %s', (_, mutate, expectedDetail) => {
    expect(readRefusal(editEntry(GLYPH_ENTRY, mutate)).detail).toMatch(expectedDetail);
  });
});

describe('limits', () => {
  it('refuses a file above the size limit', () => {
    expect(readRefusal(new Uint8Array(MAX_FILE_BYTE_COUNT + 1)).advice).toMatch(/larger/);
  });

  it('refuses 100,000 nested arrays', () => {
    const bytes = zipSync({ 'project.json': strToU8('['.repeat(100_000)) });
    expect(readRefusal(bytes).detail).toBe('project.json nests deeper than 32');
  });

  it('does not count brackets inside strings as nesting', () => {
    const font = { ...createFeaturedFont(), sampleText: '\\"['.repeat(100) };
    expect(readFile(writeFile([font]))).toStrictEqual([font]);
  });
});

describe('files that the reader would refuse', () => {
  it.each([MAX_COORDINATE + 1, NaN])('names the glyph with the coordinate %d', (coordinate) => {
    const font = drawCharacter(createTestFont(), 'A', [createRectangle(0, 0, 9, coordinate)]);
    expect(() => writeFile([font])).toThrow(
      'The glyph “A” of Regular can’t be put in a project file',
    );
  });

  it('writes no entry above maxEntryByteCount', () => {
    const sampleText = 'a'.repeat(PROJECT_ZIP_LIMITS.maxEntryByteCount);
    expect(() => writeFile([{ ...createTestFont(), sampleText }])).toThrow(
      'too large for one file',
    );
  });

  it('writes no family above MAX_STYLE_COUNT', () => {
    const fonts = Array(MAX_STYLE_COUNT + 1).fill(createFeaturedFont());
    expect(() => writeFile(fonts)).toThrow('too large for one file');
  });
});
