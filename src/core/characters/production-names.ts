/** production-names.json is the Latin part of Adobe's Glyph List For New Fonts (BSD 3-Clause). */
import productionNames from './production-names.json';

const NAME_BY_HEX: Readonly<Record<string, string>> = productionNames;
const CODE_POINT_BY_NAME = new Map(
  Object.entries(NAME_BY_HEX).map(([hex, name]) => [name, parseInt(hex, 16)]),
);

function formatHex(codePoint: number): string {
  return codePoint.toString(16).toUpperCase().padStart(4, '0');
}

/** Formats 0x41 as `U+0041`. */
export function formatCodePoint(codePoint: number): string {
  return `U+${formatHex(codePoint)}`;
}

export function getProductionName(codePoint: number): string {
  const hex = formatHex(codePoint);
  return NAME_BY_HEX[hex] ?? (codePoint > 0xffff ? `u${hex}` : `uni${hex}`);
}

/** The inverse of `getProductionName`; also accepts `uni0041` for `A`. */
export function parseProductionName(name: string): number | null {
  const match = /^(?:uni([0-9A-F]{4})|u([0-9A-F]{4,6}))$/.exec(name);
  const hex = match?.[1] ?? match?.[2];
  return hex ? parseInt(hex, 16) : (CODE_POINT_BY_NAME.get(name) ?? null);
}
