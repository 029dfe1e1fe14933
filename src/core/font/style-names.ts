export const REGULAR_WEIGHT_CLASS = 400;
export const BOLD_WEIGHT_CLASS = 700;

/** Compound names come first, so that "Semi Bold" does not match "bold". */
const WEIGHT_PATTERNS: readonly (readonly [RegExp, number])[] = [
  [/(extra|ultra)[ -]?light/i, 200],
  [/(semi|demi)[ -]?bold/i, 600],
  [/(extra|ultra)[ -]?bold/i, 800],
  [/thin|hairline/i, 100],
  [/light/i, 300],
  [/medium/i, 500],
  [/bold/i, BOLD_WEIGHT_CLASS],
  [/black|heavy/i, 900],
];

export function inferWeightClass(styleName: string): number {
  return WEIGHT_PATTERNS.find(([pattern]) => pattern.test(styleName))?.[1] ?? REGULAR_WEIGHT_CLASS;
}

export function isItalicStyleName(styleName: string): boolean {
  return /italic|oblique/i.test(styleName);
}
