import { DEFAULT_STYLE_NAME } from '../font/create-font';
import type { StyleIdentity } from '../font/family';
import {
  BOLD_WEIGHT_CLASS,
  inferWeightClass,
  isItalicStyleName,
  REGULAR_WEIGHT_CLASS,
} from '../font/style-names';
import type { Font } from '../font/types';
import type { Task } from '../runtime/task';
import { UserError } from '../runtime/user-error';
import { assertDrawn, changeWeight, getWeightRatioForGrowth, restyleFont } from './restyle-font';
import { ITALIC_DEGREES, slantGlyph } from './slant';

export const DERIVED_STYLES = ['bold', 'italic'] as const;
export type DerivedStyle = (typeof DERIVED_STYLES)[number];

const BOLD_WEIGHT_RATIO = 1.6;
/** Units per 1000 em. A heavy font has little white left in e, a and s, so its stems gain less. */
const MAX_BOLD_GROWTH = 46;

function isItalic({ styleName, italicAngle }: StyleIdentity): boolean {
  return italicAngle !== 0 || isItalicStyleName(styleName);
}

/** False when `font` already is bold or italic. */
export function canDeriveStyle(font: StyleIdentity, style: DerivedStyle): boolean {
  return style === 'bold' ? font.weightClass < BOLD_WEIGHT_CLASS : !isItalic(font);
}

export function getBoldWeightRatio(font: Font): number {
  return Math.min(BOLD_WEIGHT_RATIO, getWeightRatioForGrowth(font, MAX_BOLD_GROWTH));
}

/** Such as "Bold Italic" for the bold of "Italic", or "Light Italic" for the italic of "Light". */
export function getDerivedStyleName(font: StyleIdentity, style: DerivedStyle): string {
  const words = font.styleName
    .split(/\s+/)
    .filter((word) => word.toLowerCase() !== DEFAULT_STYLE_NAME.toLowerCase());
  if (style === 'italic') return [...words, 'Italic'].join(' ').trim();
  // "Bold" replaces a name that states another weight.
  const statesWeight = inferWeightClass(font.styleName) !== REGULAR_WEIGHT_CLASS;
  const uprightWords = statesWeight ? [] : words.filter((word) => !isItalicStyleName(word));
  return [...uprightWords, 'Bold', ...words.filter(isItalicStyleName)].join(' ').trim();
}

/** The bold or the italic of `font`, respaced. It has the ID of `font`: give it a new one. */
export function* deriveStyle(font: Font, style: DerivedStyle): Task<Font> {
  assertDrawn(font);
  if (!canDeriveStyle(font, style)) {
    throw new UserError(`${font.styleName} is already ${style}`, 'Start from the Regular style.');
  }
  const styleName = getDerivedStyleName(font, style);
  if (style === 'bold') {
    const boldFont = yield* changeWeight(font, getBoldWeightRatio(font));
    return { ...boldFont, styleName, weightClass: BOLD_WEIGHT_CLASS };
  }
  const italicFont = { ...font, styleName, italicAngle: -ITALIC_DEGREES };
  return yield* restyleFont(italicFont, (glyph) => slantGlyph(font, glyph));
}
