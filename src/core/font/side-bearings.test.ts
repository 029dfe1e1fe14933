import { createRectangle, drawCharacter, getGlyphId } from '../../../test/support/fonts';
import {
  createLetterFont,
  getCharacterSideBearings,
  setSideBearing,
} from '../../../test/support/spacing-fonts';
import { updateGlyph } from './glyph-edits';
import { resolveGlyph } from './resolve-glyph';
import { adjustSideBearings } from './side-bearings';

const font = createLetterFont();
const A = getGlyphId(font, 'A');

function resolveCharacter(baseFont, character) {
  return resolveGlyph(baseFont, getGlyphId(baseFont, character));
}

it('measures side bearings from the outline', () => {
  expect(getCharacterSideBearings(font, 'A')).toEqual({ left: 100, right: 20 });
});

it('has no side bearings for an empty glyph', () => {
  expect(getCharacterSideBearings(font, 'B')).toBeNull();
});

it.each([
  ['left', { left: 35, right: 20 }],
  ['right', { left: 100, right: 35 }],
])('sets the %s side bearing and leaves the other', (side, expectedSideBearings) => {
  const editedFont = setSideBearing(font, A, side, 35);
  expect(getCharacterSideBearings(editedFont, 'A')).toEqual(expectedSideBearings);
});

it('marks only the edited side as manual', () => {
  expect(setSideBearing(font, A, 'right', 35).glyphs[A]).toMatchObject({
    leftSideBearingMode: 'automatic',
    rightSideBearingMode: 'manual',
  });
});

it.each(['left', 'right'])('stops the %s side bearing at an advance width of 0', (side) => {
  expect(setSideBearing(font, A, side, -5000).glyphs[A].advanceWidth).toBe(0);
});

it('moves stored anchors with the outline', () => {
  const anchors = { top: { x: 380, y: 700 } };
  const anchoredFont = updateGlyph(font, A, (glyph) => ({ ...glyph, anchors }));
  expect(adjustSideBearings(anchoredFont, A, { left: -30 }).glyphs[A].anchors).toEqual({
    top: { x: 350, y: 700 },
  });
});

it('applies the edit of a built glyph to its base', () => {
  const editedFont = setSideBearing(font, getGlyphId(font, 'Á'), 'left', 40);
  expect(getCharacterSideBearings(editedFont, 'A').left).toBe(40);
});

describe('a glyph with the edited glyph as a component', () => {
  const accent = createRectangle(300, 750, 800, 800);

  function addComposite(transform, advanceWidth) {
    const components = [{ glyphId: A, transform }];
    return drawCharacter(font, 'Ä', [accent], { components, advanceWidth });
  }

  it('follows when it shares the position and advance width', () => {
    const editedFont = adjustSideBearings(addComposite([1, 0, 0, 1, 0, 0], 680), A, {
      left: -30,
      right: 10,
    });
    expect(resolveCharacter(editedFont, 'Ä')).toMatchObject({
      advanceWidth: 660,
      bounds: { xMin: 70, xMax: 770 },
    });
  });

  it.each([
    ['translated', [1, 0, 0, 1, 50, 0]],
    ['rotated', [0, 1, -1, 0, 700, 0]],
    ['flipped', [-1, 0, 0, 1, 700, 0]],
  ])('keeps its appearance when the component is %s', (_, transform) => {
    const compositeFont = addComposite(transform, 900);
    const { bounds, advanceWidth } = resolveCharacter(compositeFont, 'Ä');
    const editedFont = adjustSideBearings(compositeFont, A, { left: -30 });
    expect(resolveCharacter(editedFont, 'Ä')).toMatchObject({ bounds, advanceWidth });
  });
});
