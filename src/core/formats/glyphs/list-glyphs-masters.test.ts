import {
  findSourceGlyph,
  formatGlyphs3Source,
  getRefusalCause,
  GLYPHS_2_SOURCE,
  GLYPHS_3_GLYPHS,
  importSource,
} from '../../../../test/support/desktop-sources';
import { getKerningValue } from '../../font/kerning-lookup';

const CONTOUR_OF_A = {
  closed: true,
  points: [
    { x: 100, y: 0, type: 'on' },
    { x: 400, y: 0, type: 'on' },
    { x: 400, y: 300, type: 'offCubic' },
    { x: 300, y: 690, type: 'offCubic' },
    { x: 250, y: 690, type: 'on', smooth: true },
  ],
};

const listContours = (glyph) => glyph.layers[0].shapes.flatMap((shape) => shape.contours);

describe('format 2', () => {
  const { fonts, font, notes } = importSource(GLYPHS_2_SOURCE, 'Quay.glyphs');

  it('names each master by its width, weight and slant', () => {
    expect(fonts.map(({ styleName, italicAngle }) => [styleName, italicAngle])).toEqual([
      ['Regular', 0],
      ['Condensed Bold Italic', -10],
    ]);
  });

  it('starts a closed path at its last node', () => {
    expect(listContours(font.glyphs.g1)).toEqual([CONTOUR_OF_A]);
  });

  it('reads code points as hexadecimal', () => {
    const { g1, g3 } = font.glyphs;
    expect([g1.codePoint, g1.source.extraCodePoints, g3.codePoint]).toEqual([0x41, [0x61], 0x1e00]);
  });

  it('keeps metrics and credits', () => {
    expect(font).toMatchObject({
      metrics: { ascender: 760, descender: -240, xHeight: 505, capHeight: 690 },
      info: { version: '1.020', copyright: 'Line one\nLine "two" ©' },
    });
  });

  it('kerns the right group of a glyph on the left of a pair', () => {
    expect(font.kerning.classes.find(({ side }) => side === 'left').name).toBe('Aright');
    expect(getKerningValue(font.kerning, 'g1', 'g1')).toBe(15);
  });

  it('names a stylistic set from its notes', () => {
    expect(font.features.stylisticSets).toEqual([
      { number: 1, label: 'Round A', substitutions: { g1: 'g2' } },
    ]);
  });

  it('reports the glyphs that a master has no layer for', () => {
    expect(notes.missingLayers).toEqual(['A.ss01', 'Aringbelow']);
  });
});

describe('format 3', () => {
  const { fonts, notes } = importSource(formatGlyphs3Source(), 'Quay.glyphs');
  const [regular, bold] = fonts;

  it('reads a closed and an open path', () => {
    expect(listContours(regular.glyphs.g1)).toEqual([CONTOUR_OF_A]);
    expect(listContours(bold.glyphs.g1)).toMatchObject([
      { closed: false, points: [{ x: 0 }, { x: 9 }] },
    ]);
  });

  it('reads metrics by their type, and credits in the default language', () => {
    expect(bold).toMatchObject({
      metrics: { ascender: 770, descender: -230, xHeight: 515 },
      info: { designer: 'Designer', licenseUrl: 'https://example.com/licence' },
    });
  });

  it('scales a component before it rotates it', () => {
    expect(findSourceGlyph(bold, 'Aacute').components[0].transform).toEqual([0, 2, -1, 0, 0, 0]);
  });

  it('gives a mark an advance of 0', () => {
    expect(findSourceGlyph(regular, 'acutecomb')).toMatchObject({ isMark: true, advanceWidth: 0 });
  });

  it('gives a composite the anchor of its topmost mark', () => {
    expect(findSourceGlyph(regular, 'Aacute').anchors).toEqual({ top: { x: 250, y: 890 } });
  });

  it('keeps kerning per master', () => {
    expect(fonts.map(({ kerning }) => getKerningValue(kerning, 'g1', 'g3'))).toEqual([0, -25]);
  });

  it('reads classes and labels, and skips a disabled feature', () => {
    expect(regular.features).toMatchObject({
      ligatures: [],
      stylisticSets: [{ number: 2, label: 'With "acute"', substitutions: { g1: 'g3' } }],
    });
  });

  it('maps the weight axis through the weight classes of the instances', () => {
    expect([bold.source.location, bold.source.designspace.axes]).toEqual([
      { Weight: 160 },
      [
        {
          name: 'Weight',
          tag: 'wght',
          minimum: 400,
          default: 400,
          maximum: 700,
          map: [
            [400, 80],
            [700, 160],
          ],
        },
      ],
    ]);
  });

  it('reports background and intermediate layers', () => {
    expect(notes.layers).toEqual(['background', 'alternate and intermediate layers']);
  });

  it('reads the same from a zip', () => {
    expect(importSource({ 'src/Quay.glyphs': formatGlyphs3Source() }).fonts).toEqual(fonts);
  });

  it('reads the same from a zipped .glyphspackage', () => {
    const glyphFiles = Object.entries(GLYPHS_3_GLYPHS).map(([name, text]) => [
      `Quay.glyphspackage/glyphs/${name}.glyph`,
      text,
    ]);
    const files = {
      'Quay.glyphspackage/fontinfo.plist': formatGlyphs3Source([]),
      'Quay.glyphspackage/order.plist': '(\nA,\nacutecomb,\nAacute\n)',
      ...Object.fromEntries(glyphFiles),
    };
    expect(importSource(files).fonts).toEqual(fonts);
  });
});

it('takes advances from the master that metrics are linked to', () => {
  const { fonts } = importSource(
    `{
    familyName = Quay;
    fontMaster = (
      { id = m1; },
      { id = m2; weight = Bold; customParameters = ({ name = "Link Metrics With First Master"; value = 1; }); }
    );
    glyphs = ({ glyphname = A; layers = ({ layerId = m1; width = 500; }, { layerId = m2; width = 640; }); });
  }`,
    'Quay.glyphs',
  );
  expect(fonts.map(({ glyphs }) => glyphs.g1.advanceWidth)).toEqual([500, 500]);
});

it('reads a path without `closed` as open', () => {
  const { font } = importSource(GLYPHS_2_SOURCE.replace('closed = 1;', ''));
  expect(listContours(font.glyphs.g1)[0].closed).toBe(false);
});

it('refuses an axis name that a record cannot hold', () => {
  const source = formatGlyphs3Source().replace('name = Weight', 'name = __proto__');
  expect(getRefusalCause(source)).toMatch('An axis is named “__proto__”');
});

it('names an unsupported format version', () => {
  const source = formatGlyphs3Source().replace('.formatVersion = 3', '.formatVersion = 4');
  expect(getRefusalCause(source, 'Quay.glyphs')).toMatch(
    'Quay.glyphs uses Glyphs format version 4',
  );
});
