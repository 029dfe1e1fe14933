/** Random fonts and texts that exercise every kind of layout rule. */
import { isBuildable } from '@/core/font/composition/missing-parts';
import { moveAnchor } from '@/core/font/composition/edits';
import {
  addAlternate,
  addLigature,
  addStylisticAlternate,
  putStylisticSet,
  updateFeatures,
} from '@/core/font/feature-edits';
import { addCharacters, updateGlyph } from '@/core/font/glyph-edits';
import { getGlyph } from '@/core/font/glyph-lookup';

import { createRectangle, createTestFont, getGlyphId } from './fonts';
import { pickInteger, pickItem } from './random';

/** `bases` and `marks` make the texts; `composites` are further characters that may be in the font. */
export const ALPHABETS = {
  latin: {
    bases: [...'aefijlouAOV.- '],
    marks: [...'\u0300\u0301\u0302\u0304\u0308\u031B\u0323\u0327\u0328'],
    composites: [...'áâậấạéếệḝịíïḯơớợởưừÁỢ\u212B\u00A0'],
  },
  thai: {
    bases: [...'กนปฟญฐฎาำเ '],
    marks: [...'\u0E31\u0E34\u0E35\u0E38\u0E39\u0E3A\u0E47\u0E48\u0E49\u0E4C\u0E4D'],
    composites: [...'◌'],
  },
  kana: {
    bases: [...'かはつうカハー'],
    marks: [...'\u3099\u309A'],
    composites: [...'がばぱっづゔガ゛'],
  },
};

export function drawRandomly(random, font, glyphId) {
  const left = pickInteger(random, -20, 90);
  const right = left + pickInteger(random, 60, 500);
  const top = pickInteger(random, 300, 600);
  const contours = [createRectangle(left, pickInteger(random, -10, 20), right, top)];
  // A dot, a ring or a tail, for the forms that are derived without it.
  if (random() < 0.6) contours.push(createRectangle(left, top + 60, left + 50, top + 130));
  if (random() < 0.3) contours.push(createRectangle(left, -220, right, -90));
  return updateGlyph(font, glyphId, (glyph) => ({
    ...glyph,
    advanceWidth: right + pickInteger(random, 0, 90),
    layers: [{ ...glyph.layers[0], shapes: contours.map((contour) => ({ contours: [contour] })) }],
  }));
}

/** Draws most added glyphs, and leaves some empty so that their rules must be dropped. */
function applyAddition(random, { font, glyphId }) {
  return random() < 0.85 ? drawRandomly(random, font, glyphId) : font;
}

function addRandomFeatures(random, initialFont, glyphIds) {
  let font = initialFont;
  // Few components make ligatures overlap and share prefixes.
  const componentIds = glyphIds.slice(2, 6);
  for (let count = 0; count < 5; count++) {
    const length = pickInteger(random, 2, 3);
    font = applyAddition(
      random,
      addLigature(
        font,
        Array.from({ length }, () => pickItem(random, componentIds)),
      ),
    );
  }
  for (let count = pickInteger(random, 0, 12); count > 0; count--) {
    font = applyAddition(random, addAlternate(font, pickItem(random, glyphIds)));
  }
  for (const number of [1, 7, 20]) {
    font = putStylisticSet(font, { number, label: `Set ${number}`, substitutions: {} });
    for (let count = 0; count < 3; count++) {
      font = applyAddition(random, addStylisticAlternate(font, number, pickItem(random, glyphIds)));
    }
  }
  return updateFeatures(font, { cyclesAlternates: random() < 0.6 });
}

function createRandomKerning(random, glyphIds) {
  const pickOrigin = () => pickItem(random, ['manual', 'automatic']);
  const classes = ['left', 'left', 'left', 'right', 'right', 'right'].map((side, index) => ({
    id: `@${index + 1}`,
    name: `class${index + 1}`,
    side,
    glyphIds: [],
    origin: pickOrigin(),
  }));
  const pairs = {};
  const [leftKeys, rightKeys] = ['left', 'right'].map((side) => {
    const sideClasses = classes.filter((kerningClass) => kerningClass.side === side);
    for (const glyphId of glyphIds)
      if (random() < 0.6) pickItem(random, sideClasses).glyphIds.push(glyphId);
    return [...glyphIds, ...sideClasses.map(({ id }) => id)];
  });
  for (const left of leftKeys) {
    for (const right of rightKeys) {
      if (random() > (left.startsWith('@') && right.startsWith('@') ? 0.8 : 0.15)) continue;
      const value = random() < 0.25 ? 0 : pickInteger(random, -200, 100);
      pairs[left] = { ...pairs[left], [right]: { value, origin: pickOrigin(), isLocked: false } };
    }
  }
  return { classes, pairs };
}

export function createRandomLayoutFont(random, { bases, marks, composites }) {
  const characters = [...bases, ...marks, ...composites.filter(() => random() < 0.75)];
  let font = addCharacters(
    createTestFont({ characterSets: [] }),
    characters.map((character) => character.codePointAt(0)),
  );
  const glyphIds = characters.map((character) => getGlyphId(font, character));
  for (const glyphId of glyphIds) {
    const { codePoint, name } = getGlyph(font, glyphId);
    const drawingChance = isBuildable(codePoint) ? 0.25 : 0.92;
    if (name === 'space' || codePoint === 0xa0 || random() > drawingChance) continue;
    font = drawRandomly(random, font, glyphId);
    if (random() < 0.3)
      font = updateGlyph(font, glyphId, (glyph) => ({ ...glyph, source: { name } }));
    if (random() < 0.3) {
      const point = { x: pickInteger(random, 0, 400), y: pickInteger(random, 0, 800) };
      font = moveAnchor(
        font,
        glyphId,
        pickItem(random, ['top', 'bottom', '_top', 'high', '_high']),
        point,
      );
    }
  }
  font = addRandomFeatures(random, font, glyphIds);
  return { ...font, kerning: createRandomKerning(random, Object.keys(font.glyphs)) };
}

export function createRandomRun(random, { bases, marks, composites }) {
  const hasMarks = random() < 0.6;
  const pickCharacter = () => {
    const choice = random();
    if (hasMarks && choice < 0.45) return pickItem(random, marks);
    return pickItem(random, choice < 0.88 ? bases : composites);
  };
  // The first letter tells HarfBuzz the script.
  const text =
    pickItem(random, bases.slice(0, 6)) +
    Array.from({ length: pickInteger(random, 1, 14) }, pickCharacter).join('');
  const tags = ['liga', 'calt', 'kern', 'salt', 'ss01', 'ss07', 'ss20'].filter(
    () => random() < 0.25,
  );
  return { text, switches: Object.fromEntries(tags.map((tag) => [tag, random() < 0.5])) };
}
