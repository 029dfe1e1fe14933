import {
  addAlternate,
  addLigature,
  addStylisticAlternate,
  putStylisticSet,
} from '@/core/font/feature-edits';
import { startFromReplacedGlyphs } from '@/core/font/start-from-replaced';
import { completeTask } from '@/core/runtime/task';
import { createSampleFont } from '@/core/sample/create-sample-font';

import { getGlyphId, TEST_TIMESTAMP } from './fonts';

let sampleFont;

/** The app's sample font, built once per process. */
export function getSampleFont() {
  sampleFont ??= completeTask(createSampleFont({ id: 'sample', timestamp: TEST_TIMESTAMP }));
  return sampleFont;
}

/** The sample font with the ligatures fi and ffi, two alternates of a, and g in set 1. */
export function getSampleFontWithFeatures() {
  const baseFont = putStylisticSet(getSampleFont(), {
    number: 1,
    label: 'Swash g',
    substitutions: {},
  });
  const [a, f, g, i] = [...'afgi'].map((character) => getGlyphId(baseFont, character));
  const ruleAdders = [
    (font) => addLigature(font, [f, i]),
    (font) => addLigature(font, [f, f, i]),
    (font) => addAlternate(font, a),
    (font) => addAlternate(font, a),
    (font) => addStylisticAlternate(font, 1, g),
  ];
  return ruleAdders.reduce((font, addRule) => {
    const addition = addRule(font);
    return startFromReplacedGlyphs(addition.font, addition.glyphId);
  }, baseFont);
}
