import {
  compileAndDecode,
  compileBytes,
  createDrawnFont,
} from '../../../../test/support/compiled-fonts';
import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../../test/support/fonts';
import { shapeWithHarfBuzz } from '../../../../test/support/harfbuzz';
import { listCodePointRange } from '../../characters/code-points';
import {
  addAlternate,
  addLigature,
  addStylisticAlternate,
  putStylisticSet,
  updateFeatures,
} from '../../font/feature-edits';
import { addCharacters, putGlyphs } from '../../font/glyph-edits';
import { setKerningValue } from '../../font/kerning-edits';
import { startFromReplacedGlyphs } from '../../font/start-from-replaced';

const ADVANCE_WIDTH = 600;

function listIdeographs(count) {
  return listCodePointRange(0x4e00, 0x4e00 + count - 1).map((codePoint) =>
    String.fromCodePoint(codePoint),
  );
}

/** Draws many glyphs in one edit. */
function createLargeFont(characters) {
  const font = addCharacters(
    createTestFont({ characterSets: [] }),
    characters.map((character) => character.codePointAt(0)),
  );
  const { layers } = Object.values(createDrawnFont('A', { characterSets: [] }).glyphs)[0];
  return putGlyphs(
    font,
    Object.values(font.glyphs).map((glyph) => ({ ...glyph, layers, advanceWidth: ADVANCE_WIDTH })),
  );
}

/** Kerns each key of `leftKeys` with each of `rightKeys` by `getValue(leftIndex, rightIndex)`. */
function kernAll(font, leftKeys, rightKeys, getValue, classes = []) {
  const createRow = (leftIndex) =>
    Object.fromEntries(
      rightKeys.map((key, index) => [
        key,
        { value: getValue(leftIndex, index), origin: 'manual', isLocked: false },
      ]),
    );
  const pairs = Object.fromEntries(leftKeys.map((key, index) => [key, createRow(index)]));
  return { ...font, kerning: { classes, pairs } };
}

function getDenseValue(leftIndex, rightIndex) {
  return -1 - ((7 * leftIndex + 13 * rightIndex) % 499);
}

function readKerning(decodedFont, text) {
  const { glyphs, positions } = decodedFont.layout(text);
  return positions[0].xAdvance - glyphs[0].advanceWidth;
}

function readGlyphNames(font, text, features = []) {
  return compileAndDecode(font)
    .layout(text, features)
    .glyphs.map(({ name }) => name);
}

function drawAddition({ font, glyphId }) {
  return startFromReplacedGlyphs(font, glyphId);
}

function createClassFont() {
  const font = createDrawnFont('ABVW');
  const [a, b, v, w] = [...'ABVW'].map((character) => getGlyphId(font, character));
  const classes = [
    { id: '@1', name: 'A', side: 'left', glyphIds: [a, b], origin: 'manual' },
    { id: '@2', name: 'V', side: 'right', glyphIds: [v, w], origin: 'manual' },
  ];
  return { font: kernAll(font, ['@1'], ['@2'], () => -10, classes), a, v };
}

describe('GPOS kerning', () => {
  it('applies glyph-glyph, glyph-class, class-glyph, then class-class', () => {
    const { font, a, v } = createClassFont();
    const pairs = [
      [a, v, -40],
      [a, '@2', -30],
      ['@1', v, -20],
    ];
    const decoded = compileAndDecode(
      pairs.reduce((kerned, pair) => setKerningValue(kerned, ...pair), font),
      'otf',
    );
    expect(['AV', 'AW', 'BV', 'BW'].map((text) => readKerning(decoded, text))).toEqual([
      -40, -30, -20, -10,
    ]);
  });

  it('prefers glyph-class to class-glyph', () => {
    const { font, a, v } = createClassFont();
    const kerned = setKerningValue(setKerningValue(font, '@1', v, -20), a, '@2', -30);
    expect(readKerning(compileAndDecode(kerned, 'otf'), 'AV')).toBe(-30);
  });

  it('keeps an exception of 0', () => {
    const { font, a, v } = createClassFont();
    expect(readKerning(compileAndDecode(setKerningValue(font, a, v, 0), 'otf'), 'AV')).toBe(0);
  });

  it('drops a pair whose glyph is not in the glyph order', () => {
    const { font, a } = createClassFont();
    const kerned = setKerningValue(setKerningValue(font, a, 'g9999', -50), 'g9999', a, -50);
    expect(compileBytes(kerned)).toEqual(compileBytes(font));
  });

  describe.each(['glyphs', 'classes'])('with 40,000 pairs of 200 %s', (level) => {
    const characters = listIdeographs(200);
    const createDenseFont = () => {
      const font = createLargeFont(characters);
      const glyphIds = characters.map((character) => getGlyphId(font, character));
      if (level === 'glyphs') return kernAll(font, glyphIds, glyphIds, getDenseValue);
      const [left, right] = ['left', 'right'].map((side, sideIndex) =>
        glyphIds.map((id, index) => ({
          id: `@${200 * sideIndex + index}`,
          name: id,
          side,
          glyphIds: [id],
          origin: 'manual',
        })),
      );
      const listIds = (classes) => classes.map(({ id }) => id);
      return kernAll(font, listIds(left), listIds(right), getDenseValue, [...left, ...right]);
    };

    it('uses an Extension lookup with several subtables', () => {
      const lookup = compileAndDecode(createDenseFont(), 'otf').GPOS.lookupList.get(0);
      expect(lookup.lookupType).toBe(9);
      expect(lookup.subTables.length).toBeGreaterThan(1);
    });

    it('shapes every pair in HarfBuzz', () => {
      const runs = characters.map((left) => ({
        text: characters.map((right) => left + right).join(''),
      }));
      const [shapedRuns] = shapeWithHarfBuzz([
        { bytes: compileBytes(createDenseFont(), 'otf'), runs },
      ]);
      const values = shapedRuns.map((glyphs) =>
        characters.map((_, index) => glyphs[2 * index].xAdvance - ADVANCE_WIDTH),
      );
      expect(values).toEqual(
        characters.map((_, left) => characters.map((_, right) => getDenseValue(left, right))),
      );
    });
  });
});

it('registers the features under DFLT and each script in use', () => {
  const font = createDrawnFont('AVกあ');
  const [a, v] = [...'AV'].map((character) => getGlyphId(font, character));
  const { GPOS, GSUB } = compileAndDecode(
    setKerningValue(drawAddition(addLigature(font, [a, v])), a, v, -9),
  );
  for (const table of [GPOS, GSUB]) {
    const scripts = table.scriptList.map(({ tag, script }) => [
      tag,
      script.defaultLangSys.featureIndexes,
    ]);
    expect(scripts).toEqual(['DFLT', 'kana', 'latn', 'thai'].map((tag) => [tag, [0]]));
  }
});

describe('legacy kern table', () => {
  it('has the class pairs expanded, without an exception of 0', () => {
    const { font, a, v } = createClassFont();
    const decoded = compileAndDecode(setKerningValue(font, a, v, 0));
    const getName = (glyphIndex) => decoded.getGlyph(glyphIndex).name;
    const pairs = decoded.kern.tables[0].subtable.pairs.map(({ left, right, value }) => [
      getName(left) + getName(right),
      value,
    ]);
    expect(pairs).toEqual([
      ['AW', -10],
      ['BV', -10],
      ['BW', -10],
    ]);
  });

  it('is absent from OTF', () => {
    expect(compileAndDecode(createClassFont().font, 'otf').kern).toBeUndefined();
  });

  describe('with more than 10,920 pairs', () => {
    const characters = ['A', 'V', ...listIdeographs(120)];
    const getValue = (left, right) => (left < 2 && right < 2 ? -1 : getDenseValue(left, right) - 1);
    const readSubtables = () => {
      const font = createLargeFont(characters);
      const glyphIds = characters.map((character) => getGlyphId(font, character));
      return compileAndDecode(kernAll(font, glyphIds, glyphIds, getValue)).kern.tables;
    };

    it('has one full subtable of format 0', () => {
      expect(
        readSubtables().map(({ format, subtable }) => [format, subtable.pairs.length]),
      ).toEqual([[0, 10920]]);
    });

    it('keeps the ASCII pairs, then the largest values', () => {
      const sortValues = (values) => values.sort((first, second) => first - second);
      const allValues = characters.flatMap((_, left) =>
        characters.map((_, right) => getValue(left, right)),
      );
      const retainedValues = readSubtables()[0].subtable.pairs.map(({ value }) => value);
      expect(sortValues(retainedValues)).toEqual([
        ...sortValues(allValues).slice(0, 10916),
        -1,
        -1,
        -1,
        -1,
      ]);
    });
  });
});

describe('GSUB', () => {
  const font = createDrawnFont('fil');
  const [f, i, l] = [...'fil'].map((character) => getGlyphId(font, character));
  const createSetFont = () =>
    drawAddition(
      addStylisticAlternate(
        putStylisticSet(font, { number: 3, label: 'Swash ƒ', substitutions: {} }),
        3,
        f,
      ),
    );

  it('tries the longest ligature first', () => {
    const ligated = drawAddition(addLigature(drawAddition(addLigature(font, [f, f])), [f, f, i]));
    expect(readGlyphNames(ligated, 'ffiff')).toEqual(['f_f_i', 'f_f']);
  });

  it('leaves out a ligature whose glyph is empty', () => {
    expect(readGlyphNames(addLigature(font, [f, i]).font, 'fi')).toEqual(['f', 'i']);
  });

  it('applies a stylistic set before ligatures', () => {
    const ligated = drawAddition(addLigature(createSetFont(), [f, i]));
    expect(readGlyphNames(ligated, 'fi', ['ss03'])).toEqual(['f.ss03', 'i']);
  });

  it('names a stylistic set', () => {
    const decoded = compileAndDecode(createSetFont());
    const { featureParams } = decoded.GSUB.featureList.find(({ tag }) => tag === 'ss03').feature;
    expect(decoded.name.records.fontFeatures[featureParams.nameID].en).toBe('Swash ƒ');
  });

  it('offers an alternate in salt', () => {
    expect(readGlyphNames(drawAddition(addAlternate(font, l)), 'l', ['salt'])).toEqual(['l.alt1']);
  });

  it('varies a repeated letter in calt', () => {
    const cycled = updateFeatures(drawAddition(addAlternate(font, l)), { cyclesAlternates: true });
    expect(readGlyphNames(cycled, 'll')).toEqual(['l', 'l.alt1']);
  });

  it.each([
    ['100 first glyphs', ''],
    ['one first glyph', 'B'],
  ])('splits 9,000 ligatures with %s into subtables that all apply', (_, prefix) => {
    const characters = listIdeographs(100);
    const largeFont = createLargeFont(['A', 'B', ...characters]);
    const sequences = characters.flatMap((first) =>
      characters.slice(0, 90).map((second) => prefix + first + second),
    );
    const ligatures = sequences.map((text) => ({
      componentIds: [...text].map((character) => getGlyphId(largeFont, character)),
      glyphId: getGlyphId(largeFont, 'A'),
    }));
    const bytes = compileBytes(updateFeatures(largeFont, { ligatures }));
    const [[glyphs]] = shapeWithHarfBuzz([{ bytes, runs: [{ text: sequences.join('') }] }]);
    expect(glyphs).toHaveLength(9000);
  });
});

it('gives a mark GDEF class 3 and no advance', () => {
  const decoded = compileAndDecode(
    drawCharacter(createDrawnFont('X'), '\u0301', [createRectangle(0, 550, 90, 700)]),
  );
  const mark = decoded.glyphForCodePoint(0x301);
  const range = decoded.GDEF.glyphClassDef.classRangeRecord.find(
    ({ start, end }) => start <= mark.id && mark.id <= end,
  );
  expect([range.class, mark.advanceWidth]).toEqual([3, 0]);
});
