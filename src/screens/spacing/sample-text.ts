import { listProofTexts } from '@/core/characters/proof-texts';
import { findGlyphByCharacter } from '@/core/font/glyph-lookup';
import type { Font } from '@/core/font/types';

const DEFAULT_LATIN_TEXT = 'AVATAR Type Today.\nWavy fjords, minimum fuss.';

/** The saved sample text, or a default for the project's script while it is blank. */
export function getSampleText(font: Font): string {
  if (font.sampleText.trim() !== '') return font.sampleText;
  const scriptText = listProofTexts(font.characterSets)[0]?.text;
  return findGlyphByCharacter(font, 'A') || !scriptText ? DEFAULT_LATIN_TEXT : scriptText;
}
