/** Sizes the system font's letter so that it sits on the font's guides. */
import { getCategory, getScript } from '../characters/properties';
import { listDepictedCodePoints } from '../font/composition/base-character';
import { getThaiConsonantHeight } from '../font/composition/guides';
import { getMarkBackdrop } from '../font/composition/mark-previews';
import type { Font, FontMetrics, Glyph } from '../font/types';

/** Fractions of the font size. The system fonts of iOS and Android agree on them within 2%. */
const SYSTEM_X_HEIGHT = 0.53;
const SYSTEM_CAP_HEIGHT = 0.71;
const SYSTEM_THAI_HEIGHT = 0.56;

/** Lengths are font units. The text stands on the baseline. */
export interface Template {
  readonly text: string;
  readonly fontSize: number;
  readonly centerX: number;
}

function getFontSize(codePoint: number, metrics: FontMetrics): number {
  const script = getScript(codePoint);
  if (script === 'kana') return metrics.unitsPerEm;
  if (script === 'thai') return getThaiConsonantHeight(metrics) / SYSTEM_THAI_HEIGHT;
  const category = getCategory(codePoint);
  return category === 'lowercase' || category === 'mark'
    ? metrics.xHeight / SYSTEM_X_HEIGHT
    : metrics.capHeight / SYSTEM_CAP_HEIGHT;
}

/**
 * A mark is shown on its base letter. Returns `null` for a glyph that depicts no visible character,
 * and for a mark whose base letter is drawn, because that drawing is shown instead.
 */
export function getTemplate(font: Font, glyph: Glyph): Template | null {
  const codePoints = listDepictedCodePoints(font, glyph);
  const [firstCodePoint] = codePoints;
  if (firstCodePoint === undefined || getCategory(firstCodePoint) === 'space') return null;
  const text = String.fromCodePoint(...codePoints);
  const fontSize = getFontSize(firstCodePoint, font.metrics);
  const base = getMarkBackdrop(font, glyph.id);
  if (!base) return { text, fontSize, centerX: glyph.advanceWidth / 2 };
  if (base.outline.length > 0) return null;
  const centerX = base.x + base.advanceWidth / 2;
  return { text: (base.character + text).normalize('NFC'), fontSize, centerX };
}
