/** The project's own fonts, which between them use every table and lookup that the compiler has. */
import {
  addAlternate,
  addLigature,
  addStylisticAlternate,
  putStylisticSet,
  updateFeatures,
} from '@/core/font/feature-edits';
import { updateGlyph } from '@/core/font/glyph-edits';
import { findGlyphByCharacter } from '@/core/font/glyph-lookup';
import { changeUnitsPerEm } from '@/core/font/scale-font';
import { startFromReplacedGlyphs } from '@/core/font/start-from-replaced';
import type { Font } from '@/core/font/types';
import { replayRecording } from '@/core/formats/recording/replay-recording';
import { completeTask } from '@/core/runtime/task';
import { createSampleFont } from '@/core/sample/create-sample-font';

import { addDenseKerning } from '../bench/inputs/export-fonts';
import { BENCHMARK_TIMESTAMP, createHandwrittenFont } from '../bench/inputs/fonts';
import { createLetterStrokes } from '../bench/inputs/handwriting';

function getCharacterId(font: Font, character: string): string {
  return findGlyphByCharacter(font, character)!.id;
}

function addFeatures(sampleFont: Font): Font {
  const [a, f, i] = [...'afi'].map((character) => getCharacterId(sampleFont, character)) as [
    string,
    string,
    string,
  ];
  const additions = [
    (font: Font) => addLigature(font, [f, f, i]),
    (font: Font) => addAlternate(font, a),
    (font: Font) => addStylisticAlternate(font, 1, f),
  ];
  const fontWithSet = putStylisticSet(sampleFont, {
    number: 1,
    label: 'Swash f',
    substitutions: {},
  });
  const featuredFont = additions.reduce((font, addRule) => {
    const addition = addRule(font);
    return startFromReplacedGlyphs(addition.font, addition.glyphId);
  }, fontWithSet);
  return updateFeatures(featuredFont, { cyclesAlternates: true });
}

/** Puts each stroke of "H" on a layer of its own; the first keeps the text color. */
function addColor(font: Font): Font {
  return updateGlyph(font, getCharacterId(font, 'H'), (glyph) => ({
    ...glyph,
    layers: glyph.layers[0]!.shapes.map((shape, index) => ({
      ...glyph.layers[0]!,
      id: index + 1,
      color: index === 0 ? null : `#FF${index}000C0`,
      shapes: [shape],
    })),
  }));
}

function createScriptFont(): Font {
  const glyphs = [...'กปญาเ\u0E34\u0E38\u0E48\u0E4Dかはつ\u3099\u309A😀'].map(
    (character, seed) => ({
      character,
      strokes: createLetterStrokes(seed).map((stroke) =>
        stroke.map(({ x, y }): [number, number] => [x, y]),
      ),
    }),
  );
  const names = { familyName: 'ลายมือ てがき', styleName: 'Regular' };
  return replayRecording(
    { ...names, characterSets: ['thai', 'kana'], glyphs, kerning: [] },
    'scripts',
    BENCHMARK_TIMESTAMP,
  );
}

export function listValidationFonts(): Font[] {
  const sampleFont = completeTask(
    createSampleFont({ id: 'sample', timestamp: BENCHMARK_TIMESTAMP }),
  );
  const info = {
    ...sampleFont.info,
    version: '2.5',
    copyright: '© 2027',
    license: 'Licence\ntext',
  };
  const longName = 'A family name that is much longer than thirty-one characters';
  return [
    sampleFont,
    { ...addColor(addFeatures(sampleFont)), familyName: 'Featured Hand', info },
    {
      ...completeTask(changeUnitsPerEm(sampleFont, 2048)),
      familyName: longName,
      styleName: 'Bold Italic',
      italicAngle: -10,
    },
    createScriptFont(),
    addDenseKerning(createHandwrittenFont(200)),
  ];
}
