import {
  addAlternate,
  addLigature,
  addStylisticAlternate,
  putStylisticSet,
  updateFeatures,
} from '@/core/font/feature-edits';
import { addCharacters, updateGlyph } from '@/core/font/glyph-edits';

import { createRectangle, createTestFont, drawCharacter, getGlyphId } from './fonts';

const CURVED_CONTOUR = {
  closed: true,
  points: [
    { x: 100, y: 0, type: 'on' },
    { x: 400.25, y: 0, type: 'on', smooth: true },
    { x: 500, y: 0, type: 'offCubic' },
    { x: 500, y: 1 / 3, type: 'offCubic' },
    { x: 300, y: 500, type: 'on' },
    { x: 200, y: 500, type: 'offCubic' },
    { x: 100, y: 200, type: 'offCubic' },
  ],
};

const FONT_SOURCE = {
  designspace: {
    name: 'Featured',
    axes: [
      {
        name: 'Weight',
        tag: 'wght',
        minimum: 400,
        default: 400,
        maximum: 700,
        values: [400, 700],
        map: [
          [400, 60],
          [700, 120],
        ],
      },
    ],
    instances: [{ styleName: 'Medium', location: { Weight: 90 } }],
    rules: [
      {
        name: 'heavy',
        conditionSets: [[{ axisName: 'Weight', minimum: 100, maximum: null }]],
        substitutions: [['A', 'V']],
      },
    ],
  },
  location: { Weight: 60 },
};

function drawGlyphs(emptyFont) {
  let font = addCharacters(emptyFont, [0x20, 0xc1]);
  font = drawCharacter(font, 'A', [CURVED_CONTOUR], {
    leftSideBearingMode: 'manual',
    anchors: { top: { x: 300, y: 700 } },
    source: {
      name: 'A-latin',
      contours: [2, [{ x: 0, y: 0, type: 'qcurve', smooth: true }]],
      extraCodePoints: [0x391],
      skippedExport: { codePoints: [0x410] },
    },
  });
  font = drawCharacter(font, '\u0301', [createRectangle(200, 600, 300, 700)]);
  font = drawCharacter(font, 'V', [], {
    components: [{ glyphId: getGlyphId(font, 'A'), transform: [1, 0, 0, -1, 0, 500] }],
  });
  font = drawCharacter(font, 'o', [], {
    layers: [
      {
        id: 1,
        isVisible: true,
        color: '#FF000080',
        booleanMode: 'none',
        shapes: [{ contours: [createRectangle(50, 0, 450, 500)] }],
      },
      {
        id: 3,
        isVisible: true,
        color: null,
        booleanMode: 'subtract',
        shapes: [{ contours: [createRectangle(150, 100, 350, 400)] }],
      },
      {
        id: 2,
        isVisible: false,
        color: null,
        booleanMode: 'exclude',
        shapes: [{ contours: [{ ...createRectangle(0, 0, 9, 9), closed: false }] }],
      },
    ],
  });
  const markOffsets = { [getGlyphId(font, '\u0301')]: { x: 12, y: -8 } };
  return updateGlyph(font, getGlyphId(font, 'Á'), (glyph) => ({ ...glyph, markOffsets }));
}

/** A small font that uses every field of the model. */
export function createFeaturedFont(options = {}) {
  let font = drawGlyphs(
    createTestFont({ characterSets: [], familyName: 'ลายมือ <&> "1"', ...options }),
  );
  const [a, v, o] = ['A', 'V', 'o'].map((character) => getGlyphId(font, character));
  font = addLigature(font, [a, v]).font;
  font = addAlternate(font, o).font;
  font = putStylisticSet(font, { number: 3, label: 'Round 😀', substitutions: {} });
  font = addStylisticAlternate(font, 3, o).font;
  return {
    ...updateFeatures(font, { cyclesAlternates: true }),
    characterSets: ['latin'],
    sampleText: 'AVo [{"\\\n',
    info: {
      version: '2.500',
      designer: "O'Hand",
      copyright: '© 2027',
      license: 'Line 1\nLine 2',
      licenseUrl: 'https://example.com/licence',
    },
    kerning: {
      classes: [
        { id: '@1', name: 'A', side: 'left', glyphIds: [a], origin: 'manual' },
        { id: '@2', name: 'V', side: 'right', glyphIds: [v, o], origin: 'automatic' },
      ],
      pairs: {
        '@1': { '@2': { value: -40, origin: 'automatic', isLocked: false } },
        [a]: { [v]: { value: -80, origin: 'manual', isLocked: true } },
      },
    },
    source: FONT_SOURCE,
  };
}

/** Two linked styles; the bold one shows the regular one behind its drawings. */
export function createFeaturedFamily() {
  const regular = createFeaturedFont({ id: 'regular' });
  const bold = createFeaturedFont({ id: 'bold', styleName: 'Bold' });
  const settings = { ...bold.settings, backgroundStyleId: 'regular', quickDrawCodePoint: 0x41 };
  return [regular, { ...bold, familyId: regular.familyId, italicAngle: -9.5, settings }];
}
