/** The app's edits with random arguments, each under the undo scope that its screen uses. */
import { deleteGlyph } from '@/core/font/delete-glyph';
import { addAlternate, addLigature } from '@/core/font/feature-edits';
import { addCharacters, clearGlyph, updateGlyph } from '@/core/font/glyph-edits';
import { renameGlyph, setGlyphCodePoint } from '@/core/font/glyph-identity';
import { deleteKerningClass, saveKerningClass } from '@/core/font/kerning-classes';
import { setKerningValue } from '@/core/font/kerning-edits';
import { updateLayer } from '@/core/font/layer-edits';
import { changeUnitsPerEm } from '@/core/font/scale-font';
import { adjustSideBearings } from '@/core/font/side-bearings';
import { getUnitScale } from '@/core/font/units';
import { validateCodePoint, validateGlyphName } from '@/core/font/validation';
import { listConflicts, pasteArtworks } from '@/core/formats/svg/paste-artworks';
import { estimatePlacement } from '@/core/formats/svg/placement';
import { readSvg } from '@/core/formats/svg/read-svg';
import { completeTask } from '@/core/runtime/task';
import { autoKernFont } from '@/core/spacing/auto-kern';
import { autoSpaceFont, spaceNewGlyph } from '@/core/spacing/auto-space';

import { pickInteger, pickItem } from './random';
import { createToolDriver } from './tools';

/** Few choices, so that edits often collide. */
const NAMES = ['A', 'V', 'o', 'n', 'star', 'o.alt1'];
const CODE_POINTS = [0x41, 0x56, 0x6f, 0x6e, 0xc1, 0x301];

const pickGlyphId = (random, font) => pickItem(random, Object.keys(font.glyphs));

function pickKerningKey(random, font, side) {
  const classes = font.kerning.classes.filter((kerningClass) => kerningClass.side === side);
  return classes.length > 0 && random() < 0.4
    ? pickItem(random, classes).id
    : pickGlyphId(random, font);
}

function applyTool(tool, random, font, glyphId) {
  const unitScale = getUnitScale(font.metrics);
  const pickPoint = () => [
    pickInteger(random, 50, 500) * unitScale,
    pickInteger(random, 0, 700) * unitScale,
  ];
  return updateGlyph(font, glyphId, (glyph) => {
    const layer = pickItem(random, glyph.layers);
    const { shapes } = createToolDriver(tool, layer.shapes, { unitScale }).drag(
      pickPoint(),
      pickPoint(),
    );
    return updateLayer(glyph, layer.id, { shapes });
  });
}

function pasteOutlines(random, font) {
  const paths = [...new Set([pickItem(random, NAMES), pickItem(random, NAMES)])].map(
    (name, index) =>
      `<path id="${name}" d="M${index * 100} 90h${pickInteger(random, 20, 80)}l-9-70z"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 100">${paths.join('')}</svg>`;
  const { artworks } = completeTask(readSvg(svg, font));
  const resolutions = Object.fromEntries(
    listConflicts(font, artworks).map(({ glyph }) => [
      glyph.id,
      pickItem(random, ['replace', 'addLayer']),
    ]),
  );
  return completeTask(
    pasteArtworks(font, artworks, estimatePlacement(artworks, font.metrics), resolutions),
  );
}

/** `[scope, edit]` by name. The scope `glyph` stands for that of the edited glyph. */
export const RANDOM_EDITS = {
  draw: ['glyph', (random, font, glyphId) => applyTool('brush', random, font, glyphId)],
  erase: ['glyph', (random, font, glyphId) => applyTool('eraser', random, font, glyphId)],
  rename: [
    'glyph',
    (random, font, glyphId) => {
      const name = pickItem(random, NAMES);
      return validateGlyphName(font, glyphId, name) ? font : renameGlyph(font, glyphId, name);
    },
  ],
  setCodePoint: [
    'glyph',
    (random, font, glyphId) => {
      const codePoint = pickItem(random, CODE_POINTS);
      return setGlyphCodePoint(
        font,
        glyphId,
        validateCodePoint(font, glyphId, codePoint) ? null : codePoint,
      );
    },
  ],
  delete: [
    'grid',
    (_, font, glyphId) => (Object.keys(font.glyphs).length > 3 ? deleteGlyph(font, glyphId) : font),
  ],
  clear: ['grid', (_, font, glyphId) => clearGlyph(font, glyphId)],
  paste: ['grid', pasteOutlines],
  addLigature: [
    'grid',
    (random, font, glyphId) => addLigature(font, [glyphId, pickGlyphId(random, font)]).font,
  ],
  addAlternate: [undefined, (_, font, glyphId) => addAlternate(font, glyphId).font],
  addCharacter: [undefined, (random, font) => addCharacters(font, [pickItem(random, CODE_POINTS)])],
  leaveEditor: [undefined, (_, font, glyphId) => spaceNewGlyph(font, glyphId)],
  changeUnitsPerEm: [
    undefined,
    (random, font) =>
      random() < 0.2
        ? completeTask(changeUnitsPerEm(font, pickItem(random, [16, 1000, 2048, 16384])))
        : font,
  ],
  space: [
    'spacing',
    (random, font, glyphId) =>
      adjustSideBearings(font, glyphId, { left: pickInteger(random, -40, 40) }),
  ],
  kern: [
    'spacing',
    (random, font) =>
      setKerningValue(
        font,
        pickKerningKey(random, font, 'left'),
        pickKerningKey(random, font, 'right'),
        pickInteger(random, -99, 99),
      ),
  ],
  addClass: [
    'spacing',
    (random, font, glyphId) =>
      saveKerningClass(font, {
        id: null,
        name: `class ${random()}`,
        side: pickItem(random, ['left', 'right']),
        glyphIds: [glyphId, pickGlyphId(random, font)],
      }),
  ],
  deleteClass: [
    'spacing',
    (random, font) => deleteKerningClass(font, pickItem(random, font.kerning.classes)?.id),
  ],
  autoSpace: ['spacing', (_, font) => completeTask(autoSpaceFont(font))],
  autoKern: ['spacing', (_, font) => completeTask(autoKernFont(font))],
};
