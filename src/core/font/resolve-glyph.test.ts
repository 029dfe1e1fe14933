import {
  createRectangleFont,
  drawRectangles,
  resolveText,
} from '../../../test/support/composition';
import { getGlyphId } from '../../../test/support/fonts';
import { getSampleFont } from '../../../test/support/sample-font';
import { getSignedArea } from '../geometry/area';
import { getGlyphStatus, listMissingParts } from './composition/missing-parts';
import { clearGlyph, updateGlyph } from './glyph-edits';
import { findBaseGlyphId, resolveGlyph } from './resolve-glyph';

const LETTERS = {
  e: [[50, 0, 450, 500]],
  x: [[50, 0, 450, 500]],
  '\u0301': [[230, 570, 330, 700]],
};

function setComponents(font, character, components) {
  return updateGlyph(font, getGlyphId(font, character), (glyph) => ({
    ...glyph,
    components: components.map(([part, transform]) => ({
      glyphId: getGlyphId(font, part),
      transform,
    })),
  }));
}

function setColor(font, character, color) {
  return updateGlyph(font, getGlyphId(font, character), (glyph) => ({
    ...glyph,
    layers: [{ ...glyph.layers[0], color }],
  }));
}

describe('identity', () => {
  it('gives new objects only to an edited glyph and the glyphs built from it', () => {
    const font = createRectangleFont(LETTERS);
    const before = Object.keys(font.glyphs).map((id) => resolveGlyph(font, id));
    const editedFont = drawRectangles(font, { e: [[50, 0, 400, 500]] });
    const changed = before.filter((glyph) => resolveGlyph(editedFont, glyph.id) !== glyph);
    expect(changed.filter(({ bounds }) => bounds).map(({ name }) => name)).toEqual(['e', 'eacute']);
  });
});

describe('components', () => {
  it('resolves nested components', () => {
    let font = setComponents(createRectangleFont(LETTERS), 'a', [['e', [1, 0, 0, 1, 100, 0]]]);
    font = setComponents(font, 'b', [['a', [2, 0, 0, 1, 0, 10]]]);
    expect(resolveText(font, 'b').bounds).toEqual({ xMin: 300, yMin: 10, xMax: 1100, yMax: 510 });
  });

  it('keeps a mirrored component counter-clockwise', () => {
    const font = setComponents(createRectangleFont(LETTERS), 'a', [['e', [-1, 0, 0, 1, 500, 0]]]);
    expect(resolveText(font, 'a').outline.map(getSignedArea)).toEqual([200_000]);
  });

  it('unites a component with the contours that it overlaps', () => {
    const font = setComponents(createRectangleFont(LETTERS), 'x', [['e', [1, 0, 0, 1, 200, 0]]]);
    expect(resolveText(font, 'x').outline.map(getSignedArea)).toEqual([300_000]);
  });

  it('ignores a component that contains its own glyph', () => {
    const font = setComponents(createRectangleFont(LETTERS), 'e', [['é', [1, 0, 0, 1, 0, 0]]]);
    expect(resolveText(font, 'e').bounds).toEqual({ xMin: 50, yMin: 0, xMax: 450, yMax: 500 });
  });
});

describe('status', () => {
  it('is empty until every part is drawn', () => {
    const font = createRectangleFont({ e: LETTERS.e });
    expect([
      resolveText(font, 'é').status,
      resolveText(drawRectangles(font, LETTERS), 'é').status,
    ]).toEqual(['empty', 'built']);
  });

  it("prefers the user's drawing to the parts", () => {
    const font = createRectangleFont({ ...LETTERS, é: [[0, 0, 10, 10]] });
    expect(resolveText(font, 'é')).toMatchObject({ status: 'drawn', bounds: { xMax: 10 } });
  });

  it('equals getGlyphStatus for every glyph', () => {
    const font = clearGlyph(getSampleFont(), getGlyphId(getSampleFont(), '\u0302'));
    const glyphIds = Object.keys(font.glyphs);
    expect(glyphIds.map((id) => getGlyphStatus(font, id))).toEqual(
      glyphIds.map((id) => resolveGlyph(font, id).status),
    );
  });

  it('lists the undrawn parts of a glyph with two marks', () => {
    const font = createRectangleFont({ '\u0301': LETTERS['\u0301'] }, ['vietnamese']);
    expect(listMissingParts(font, getGlyphId(font, 'ế'))).toEqual([0x65, 0x302]);
  });

  it('asks for i, not the dotless i, to build í', () => {
    const font = createRectangleFont(LETTERS);
    expect(listMissingParts(font, getGlyphId(font, 'í'))).toEqual([0x69]);
  });
});

it('keeps a plain accent in the text color on a colored letter', () => {
  const font = setColor(createRectangleFont(LETTERS), 'e', '#FF0000FF');
  expect(resolveText(font, 'é').colorLayers.map(({ color }) => color)).toEqual(['#FF0000FF', null]);
});

it.each([
  ['ế', 'e'],
  ['í', 'i'],
  ['—', null],
  ['e', null],
])('finds the base glyph of %s', (character, base) => {
  const font = getSampleFont();
  expect(findBaseGlyphId(font, getGlyphId(font, character))).toBe(base && getGlyphId(font, base));
});
