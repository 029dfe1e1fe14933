import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import { getSampleFontWithFeatures } from '../../../test/support/sample-font';
import { createTranslation } from '../geometry/transform';
import { listReferenceProblems } from './check-references';
import { deleteGlyph, deleteUnreachableGlyphs, listGlyphDependents } from './delete-glyph';
import { removeLigature } from './feature-edits';
import { findGlyphByName } from './glyph-lookup';
import { saveKerningClass } from './kerning-classes';
import { setKerningValue } from './kerning-edits';
import { resolveGlyph } from './resolve-glyph';

const emptyFont = createTestFont();
const [A, T, V] = [...'ATV'].map((character) => getGlyphId(emptyFont, character));

it.each(['a', 'f', 'g', 'f_i', 'a.alt1', 'g.ss01', 'acutecomb'])(
  'leaves no reference to a deleted %s',
  (name) => {
    const font = getSampleFontWithFeatures();
    expect(listReferenceProblems(deleteGlyph(font, findGlyphByName(font, name).id))).toEqual([]);
  },
);

it('deletes only the pairs of the deleted glyph', () => {
  const font = [
    [A, V],
    [V, A],
    [T, A],
  ].reduce((edited, [left, right]) => setKerningValue(edited, left, right, -50), emptyFont);
  expect(deleteGlyph(font, V).kerning.pairs).toEqual({ [T]: font.kerning.pairs[T] });
});

it('counts the pairs of a class that loses its last glyph', () => {
  const font = saveKerningClass(emptyFont, { id: null, name: 'A', side: 'left', glyphIds: [A] });
  const kernedFont = setKerningValue(font, font.kerning.classes[0].id, V, -50);
  expect(listGlyphDependents(kernedFont, A).kerningPairCount).toBe(1);
});

it('keeps the outline of a glyph that used the deleted one as a component', () => {
  const components = [{ glyphId: A, transform: createTranslation(30, 0) }];
  const font = drawCharacter(
    drawCharacter(emptyFont, 'A', [createRectangle(0, 0, 100, 700)]),
    'V',
    [],
    { components },
  );
  expect(resolveGlyph(deleteGlyph(font, A), V).bounds).toEqual({
    xMin: 30,
    yMin: 0,
    xMax: 130,
    yMax: 700,
  });
});

it('deletes the glyph of a removed rule, and keeps one that a rule still produces', () => {
  const font = getSampleFontWithFeatures();
  const ligatureIds = font.features.ligatures.map((ligature) => ligature.glyphId);
  const { glyphs } = deleteUnreachableGlyphs(removeLigature(font, 0), ligatureIds);
  expect(ligatureIds.map((id) => glyphs[id]?.name)).toEqual([undefined, 'f_f_i']);
});

it('lists the accented letters that lose their base', () => {
  const font = getSampleFontWithFeatures();
  const { builtGlyphIds } = listGlyphDependents(font, getGlyphId(font, 'n'));
  expect(builtGlyphIds).toEqual([getGlyphId(font, 'ñ')]);
});
