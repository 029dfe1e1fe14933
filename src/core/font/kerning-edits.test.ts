import { createTestFont, getGlyphId } from '../../../test/support/fonts';
import { addClassPair, getGlyphIds, getPairValue } from '../../../test/support/spacing-fonts';
import { deleteKerningClass, saveKerningClass, validateKerningClass } from './kerning-classes';
import { removeKerningPair, setKerningPairLock, setKerningValue } from './kerning-edits';
import { filterPairsByGlyphs, getKerningKeyLabel, listKerningPairs } from './kerning-list';
import { countAffectedPairs, getKerningTarget } from './kerning-target';

const emptyFont = createTestFont();
const [A, V] = getGlyphIds(emptyFont, 'AV');
const classFont = addClassPair(emptyFont, 'AÁÀ', 'VW');
const kernedFont = setKerningValue(classFont, '@1', '@2', -60);

describe('setKerningValue', () => {
  it.each([
    [-80.4, -80],
    [-0.2, 0],
    [4000, 1000],
    [-4000, -1000],
  ])('stores %d as %d', (value, expectedValue) => {
    expect(getPairValue(setKerningValue(emptyFont, A, V, value), 'AV')).toBe(expectedValue);
  });

  it('overrides a class pair with an exception of 0', () => {
    const font = setKerningValue(kernedFont, A, V, 0);
    expect([getPairValue(font, 'AV'), getPairValue(font, 'ÁV')]).toEqual([0, -60]);
  });

  it('keeps the lock of the pair', () => {
    const font = setKerningValue(setKerningPairLock(emptyFont, A, V, true), A, V, -80);
    expect(font.kerning.pairs[A][V]).toEqual({ value: -80, origin: 'manual', isLocked: true });
  });
});

it('locks a missing pair at the value that it inherits from its classes', () => {
  const font = setKerningPairLock(kernedFont, A, V, true);
  expect(font.kerning.pairs[A][V]).toEqual({ value: -60, origin: 'manual', isLocked: true });
});

it('restores the class value when an exception is removed', () => {
  const font = removeKerningPair(setKerningValue(kernedFont, A, V, -80), A, V);
  expect(font.kerning).toEqual(kernedFont.kerning);
});

describe('getKerningTarget', () => {
  it('targets the classes of two glyphs that have no pair', () => {
    expect(getKerningTarget(classFont.kerning, A, V, false)).toMatchObject({
      left: '@1',
      right: '@2',
      classValue: null,
    });
  });

  it('targets the two glyphs in pair-only mode', () => {
    expect(getKerningTarget(kernedFont.kerning, A, V, true)).toEqual({
      left: A,
      right: V,
      pair: undefined,
      classValue: -60,
    });
  });

  it('targets an existing exception, because it hides the class pair', () => {
    const { kerning } = setKerningValue(kernedFont, A, V, -80);
    expect(getKerningTarget(kerning, A, V, false)).toMatchObject({
      left: A,
      right: V,
      classValue: -60,
    });
  });
});

it('counts the pairs of two classes without their exceptions', () => {
  const { kerning } = setKerningValue(classFont, A, V, -80);
  expect(countAffectedPairs(kerning, '@1', '@2')).toBe(5);
});

describe('kerning classes', () => {
  const createDraft = (characters, changes = {}) => ({
    id: null,
    name: 'New',
    side: 'left',
    glyphIds: getGlyphIds(emptyFont, characters),
    ...changes,
  });

  it('moves a glyph out of its previous class on the same side', () => {
    const { classes } = saveKerningClass(kernedFont, createDraft('ÁV')).kerning;
    expect(classes.map(({ glyphIds }) => glyphIds)).toEqual(
      ['AÀ', 'VW', 'ÁV'].map((characters) => getGlyphIds(emptyFont, characters)),
    );
  });

  it('deletes a class that loses its last glyph, with its pairs', () => {
    const { classes, pairs } = saveKerningClass(kernedFont, createDraft('AÁÀ')).kerning;
    expect({ ids: classes.map(({ id }) => id), pairs }).toEqual({ ids: ['@2', '@3'], pairs: {} });
  });

  it('kerns a glyph that is added to an existing class', () => {
    const font = saveKerningClass(kernedFont, createDraft('AÂ', { id: '@1' }));
    expect(getPairValue(font, 'ÂW')).toBe(-60);
  });

  it('keeps glyph pairs when a class is deleted', () => {
    const font = deleteKerningClass(setKerningValue(kernedFont, A, V, -80), '@2');
    expect(Object.keys(font.kerning.pairs)).toEqual([getGlyphId(font, 'A')]);
  });

  it.each([
    [{ name: '  ' }, { name: 'Give the class a name.' }],
    [{ name: 'A' }, { name: 'Another left class has this name.' }],
    [{ name: 'x'.repeat(64) }, { name: 'Use at most 63 characters.' }],
    [{ glyphIds: [] }, { glyphIds: 'Choose at least one glyph.' }],
    [{ name: 'A', side: 'right' }, {}],
  ])('validates %j', (changes, expectedErrors) => {
    const draft = createDraft('B', changes);
    expect(validateKerningClass(classFont.kerning, draft)).toEqual(expectedErrors);
  });
});

describe('the list of pairs', () => {
  const [period, T] = getGlyphIds(emptyFont, '.T');
  const font = [
    [period, T],
    [T, A],
    [A, V],
  ].reduce((result, pair) => setKerningValue(result, ...pair, -10), kernedFont);
  const formatPairs = (pairs) =>
    pairs.map(
      ({ left, right }) => getKerningKeyLabel(font, left) + getKerningKeyLabel(font, right),
    );

  it('starts with letters, each after its class', () => {
    expect(formatPairs(listKerningPairs(font))).toEqual(['@A@V', 'AV', 'TA', '.T']);
  });

  it.each([
    ['T', ['TA', '.T']],
    ['ÁW', ['@A@V']],
    ['VA', []],
  ])('finds the pairs that apply to %s', (characters, expectedPairs) => {
    const glyphIds = getGlyphIds(font, characters);
    const pairs = filterPairsByGlyphs(font.kerning, listKerningPairs(font), glyphIds);
    expect(formatPairs(pairs)).toEqual(expectedPairs);
  });
});
