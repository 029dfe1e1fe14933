import { findSourceGlyph, importSource } from '../../../../test/support/desktop-sources';

/** Imports `layer` as the glyph `glyphName`, beside a base and a mark that it can refer to. */
function importAnchors(glyphName, layer) {
  const source = `{
    .formatVersion = 3;
    familyName = Quay;
    fontMaster = ({ id = m1; });
    glyphs = (
      { glyphname = A; layers = ({ layerId = m1; width = 500; anchors = (
        { name = top; pos = (250,700); }, { name = topleft; pos = (0,700); }
      ); }); },
      { glyphname = acutecomb; layers = ({ layerId = m1; anchors = (
        { name = _top; pos = (0,500); }, { name = top; pos = (0,700); }
      ); }); },
      { glyphname = ${glyphName}; layers = ({ layerId = m1; ${layer} }); }
    );
  }`;
  return findSourceGlyph(importSource(source, 'Quay.glyphs').font, glyphName).anchors;
}

it('moves the ligature anchor that a mark is attached to', () => {
  const layer = `shapes = (
    { ref = A; }, { ref = A; pos = (500,0); }, { ref = acutecomb; anchor = top_2; pos = (750,200); }
  );`;
  expect(importAnchors('A_Aacute', layer)).toMatchObject({
    top_1: { x: 250, y: 700 },
    top_2: { x: 750, y: 900 },
  });
});

it('keeps `top` on the base when the mark is attached to another anchor', () => {
  const layer = 'shapes = ({ ref = A; }, { ref = acutecomb; anchor = topleft; pos = (0,200); });';
  expect(importAnchors('Alphatonos', layer).top).toEqual({ x: 250, y: 700 });
});

it('gives a mark without anchors those of its component', () => {
  expect(
    importAnchors('acutecomb.case', 'shapes = ({ ref = acutecomb; pos = (0,200); });'),
  ).toEqual({
    _top: { x: 0, y: 700 },
    top: { x: 0, y: 900 },
  });
});

it('does not give a mark below the `_top` anchor of its component', () => {
  const layer = 'anchors = ({ name = _bottom; }); shapes = ({ ref = acutecomb; pos = (0,-800); });';
  expect(importAnchors('acutebelowcomb', layer)).toEqual({ _bottom: { x: 0, y: 0 } });
});

it('gives a ligature of marks with its own `_top` the `top` of its last component', () => {
  const layer = `anchors = ({ name = _top; pos = (0,500); });
    shapes = ({ ref = acutecomb; }, { ref = acutecomb; pos = (0,200); });`;
  expect(importAnchors('acutecomb_acutecomb', layer).top).toEqual({ x: 0, y: 900 });
});
