import { listCodePoints } from './code-points';

/** Parses `U+00DF`, `0xDF`, `uni00DF` or `DF`. Returns `null` for any other text. */
export function parseHexCodePoint(text: string): number | null {
  const hex = /^(?:U\+|0x|uni)?([0-9a-f]{1,6})$/i.exec(text.trim())?.[1];
  return hex ? parseInt(hex, 16) : null;
}

/**
 * The distinct characters of typed text. White space separates them, and the variation selectors
 * and joiners that keyboards add to emoji are not characters to draw.
 */
export function parseTypedCharacters(text: string): number[] {
  const visibleText = text.normalize('NFC').replace(/\s|\u200D|[\uFE00-\uFE0F]/g, '');
  return [...new Set(listCodePoints(visibleText))];
}
