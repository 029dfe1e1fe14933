import {
  compileAndDecode,
  compileBytes,
  createDrawnFont,
  readSfntTables,
} from '../../../../test/support/compiled-fonts';
import { createRectangle, drawCharacter } from '../../../../test/support/fonts';
import { DEFAULT_METRICS } from '../../font/create-font';

function listSetBits(fields) {
  return fields.flatMap((field, index) =>
    Array.from({ length: 32 }, (_, bit) => bit).flatMap((bit) =>
      (field >>> bit) & 1 ? 32 * index + bit : [],
    ),
  );
}

describe('OS/2', () => {
  it('allows installable embedding', () => {
    const fsTypeOffset = 8;
    expect(
      readSfntTables(compileBytes(createDrawnFont()))['OS/2'].data.readUInt16BE(fsTypeOffset),
    ).toBe(0);
  });

  it.each([
    ['A', [0]],
    ['ư', [0, 8]],
    ['ก', [0, 16]],
    ['あ', [0, 17]],
  ])('sets the code page bits for %s', (character, expectedBits) => {
    const font = createDrawnFont(character, { characterSets: [] });
    expect(listSetBits(compileAndDecode(font)['OS/2'].codePageRange)).toEqual(expectedBits);
  });

  it('sets the Unicode range bits of the mapped characters', () => {
    const font = createDrawnFont('Aกあ😀', { characterSets: [] });
    expect(listSetBits(compileAndDecode(font)['OS/2'].ulCharRange)).toEqual([0, 1, 24, 49, 57]);
  });

  it.each([
    ['Regular', 400, 400, { bold: false, italic: false }],
    ['Regular', 700, 400, { bold: false, italic: false }],
    ['Bold', 400, 700, { bold: true, italic: false }],
    ['Bold Italic', 700, 700, { bold: true, italic: true }],
    ['Light Italic', 300, 300, { bold: false, italic: true }],
  ])(
    'agrees with head on the style %s of weight %d',
    (styleName, weightClass, expectedWeight, flags) => {
      const decoded = compileAndDecode({ ...createDrawnFont('A', { styleName }), weightClass });
      const regular = !flags.bold && !flags.italic;
      expect(decoded['OS/2']).toMatchObject({
        usWeightClass: expectedWeight,
        fsSelection: { ...flags, regular },
      });
      expect(decoded.head.macStyle).toMatchObject(flags);
    },
  );

  it('covers an outline that leaves the line with the Windows metrics', () => {
    const font = drawCharacter(createDrawnFont(), 'j', [createRectangle(0, -450, 90, 1300)]);
    expect(compileAndDecode(font)['OS/2']).toMatchObject({ winAscent: 1300, winDescent: 450 });
  });

  it('covers a mark that is stacked on a capital with the Windows metrics', () => {
    const font = drawCharacter(createDrawnFont('X'), '\u0301', [createRectangle(0, 550, 90, 790)]);
    const decoded = compileAndDecode(font);
    const { glyphs, positions } = decoded.layout('X\u0301');
    const markTop = glyphs[1].bbox.maxY + positions[1].yOffset;
    expect(markTop).toBeGreaterThan(900);
    expect(decoded['OS/2'].winAscent).toBeGreaterThanOrEqual(markTop);
  });

  it('has the line metrics of hhea, and asks apps to use them', () => {
    const decoded = compileAndDecode(
      createDrawnFont('A', { metrics: { ...DEFAULT_METRICS, lineGap: 90 } }),
    );
    expect(decoded.hhea).toMatchObject({ ascent: 800, descent: -200, lineGap: 90 });
    expect(decoded['OS/2']).toMatchObject({
      typoAscender: 800,
      typoDescender: -200,
      typoLineGap: 90,
      fsSelection: { useTypoMetrics: true },
    });
  });
});

describe.each(['otf', 'ttf'])('hmtx in %s', (format) => {
  it('has xMin as the left side bearing', () => {
    const font = drawCharacter(createDrawnFont(), 'j', [createRectangle(-35, 0, 90, 500)], {
      advanceWidth: 240,
    });
    const decoded = compileAndDecode(font, format);
    expect(decoded.hmtx.metrics.get(decoded.glyphForCodePoint(0x6a).id)).toEqual({
      advance: 240,
      bearing: -35,
    });
  });

  it('keeps the advance of an empty glyph', () => {
    const font = drawCharacter(createDrawnFont('A', { characterSets: [] }), 'B', [], {
      advanceWidth: 777,
    });
    expect(compileAndDecode(font, format).getGlyph(3)).toMatchObject({
      name: 'B',
      advanceWidth: 777,
    });
  });
});

it('writes the slant to post and to the caret', () => {
  const decoded = compileAndDecode({ ...createDrawnFont(), italicAngle: -12.5 });
  expect(decoded.italicAngle).toBe(-12.5);
  expect(decoded.hhea).toMatchObject({ caretSlopeRise: 1000, caretSlopeRun: 222 });
});
