import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import { createLetterFont, getGlyphIds, getPairValue } from '../../../test/support/spacing-fonts';
import { CHARACTER_SET_IDS } from '../characters/types';
import { addAlternate } from '../font/feature-edits';
import { updateGlyph } from '../font/glyph-edits';
import { setKerningValue } from '../font/kerning-edits';
import { resolveGlyph } from '../font/resolve-glyph';
import { updateSettings } from '../font/settings-edits';
import { getSideBearings } from '../font/side-bearings';
import { completeTask } from '../runtime/task';
import { buildLayoutRules } from '../shaping/layout-rules';
import { shapeText } from '../shaping/shape-text';
import { completeDrawing, evenOutLetters, finishQuickDraw } from './edits';
import { findResumeStep, listQuickDrawSections } from './sequence';

function listSections(characterSets) {
  return listQuickDrawSections(createTestFont({ characterSets }));
}

function getCharacters({ glyphs }) {
  return String.fromCodePoint(...glyphs.map(({ codePoint }) => codePoint));
}

describe('listQuickDrawSections', () => {
  it.each([
    ['latin', ['Lowercase', 'Capitals', 'Numbers', 'Punctuation', 'Accents', 'More letters']],
    ['kana', ['Hiragana', 'Katakana', 'Japanese signs']],
    ['thai', ['Thai letters', 'Thai marks']],
  ])('orders the %s set as %j', (setId, expectedTitles) => {
    expect(listSections([setId]).map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('asks for no letter that is built from others', () => {
    const characters = listSections(CHARACTER_SET_IDS).map(getCharacters).join('');
    expect([...'éậơがパゃำ’'].filter((character) => characters.includes(character))).toEqual([]);
  });

  it('asks for the letters that cannot be built', () => {
    expect(getCharacters(listSections(['vietnamese']).at(-1))).toBe('Đđ');
  });

  it.each([0, 1, 2, 3])('has every character of Latin section %d in its sentence', (index) => {
    const section = listSections(['latin'])[index];
    const absent = [...getCharacters(section)].filter(
      (letter) => !section.sentence.includes(letter),
    );
    expect(absent).toEqual([]);
  });
});

describe('findResumeStep', () => {
  it('starts at the first letter that is not drawn', () => {
    expect(findResumeStep(createLetterFont()).glyph.name).toBe('b');
  });

  it('returns to the saved character', () => {
    const font = updateSettings(createLetterFont(), { quickDrawCodePoint: 0x4b });
    expect(findResumeStep(font).glyph.name).toBe('K');
  });

  it('finds no step in a font without letters', () => {
    expect(findResumeStep(createTestFont({ characterSets: [] }))).toBeUndefined();
  });
});

describe('completeDrawing', () => {
  const baseId = getGlyphId(createLetterFont(), 'a');
  const { font: emptyVersionFont, glyphId } = addAlternate(createLetterFont(), baseId);
  const drawnVersionFont = updateGlyph(emptyVersionFont, glyphId, (glyph) => ({
    ...glyph,
    layers: [{ ...glyph.layers[0], shapes: [{ contours: [createRectangle(0, 0, 300, 500)] }] }],
  }));

  it('deletes a version that was left empty', () => {
    const font = completeDrawing(emptyVersionFont, baseId, glyphId);
    expect([font.glyphs[glyphId], font.features.alternates]).toEqual([undefined, []]);
  });

  it('makes a drawn version alternate with its letter', () => {
    const rules = buildLayoutRules(completeDrawing(drawnVersionFont, baseId, glyphId));
    expect(shapeText(rules, 'aa').map(({ glyph }) => glyph.id)).toEqual([baseId, glyphId]);
  });

  it('spaces a drawn version', () => {
    const font = completeDrawing(drawnVersionFont, baseId, glyphId);
    expect(getSideBearings(font, glyphId)).toEqual({ left: 80, right: 80 });
  });
});

it('evens out a letter that was drawn too small', () => {
  const font = drawCharacter(createTestFont(), 'I', [createRectangle(100, 60, 164, 560)]);
  const { bounds } = resolveGlyph(completeTask(evenOutLetters(font)), getGlyphId(font, 'I'));
  expect(bounds.yMax - bounds.yMin).toBeGreaterThan(670);
});

it('finishes with kerning, and keeps a pair that the user set', () => {
  const font = createLetterFont();
  const result = completeTask(
    finishQuickDraw(setKerningValue(font, ...getGlyphIds(font, 'AV'), 7)),
  );
  expect(getPairValue(result, 'VA')).toBeLessThan(-30);
  expect(getPairValue(result, 'AV')).toBe(7);
});
