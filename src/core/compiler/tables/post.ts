/** Slant, underline and glyph names. OpenType: "post — PostScript Table". */
import { listCodePointRange } from '../../characters/code-points';
import { getProductionName } from '../../characters/production-names';
import type { Font, FontMetrics } from '../../font/types';
import { getUnitScale } from '../../font/units';
import { concatenateBytes } from '../binary/bytes';
import { encodeWords, listCodeUnits, splitFixed } from '../binary/words';

/** Units per 1000 em. */
const UNDERLINE_POSITION = -100;
const UNDERLINE_THICKNESS = 50;

/** The standard Macintosh names, of which 3 to 97 name ASCII in order. */
const STANDARD_NAME_COUNT = 258;
const ASCII_NAME_INDEX_OFFSET = 3 - 0x20;

const ASCII_CODE_POINTS_BY_NAME = new Map(
  listCodePointRange(0x20, 0x7e).map((codePoint) => [getProductionName(codePoint), codePoint]),
);

/** The printable ASCII character whose production name is `glyphName`. */
export function findAsciiCodePoint(glyphName: string): number | null {
  return ASCII_CODE_POINTS_BY_NAME.get(glyphName) ?? null;
}

export function getUnderline(metrics: FontMetrics): { position: number; thickness: number } {
  const unitScale = getUnitScale(metrics);
  return {
    position: Math.round(UNDERLINE_POSITION * unitScale),
    thickness: Math.round(UNDERLINE_THICKNESS * unitScale),
  };
}

function encodeGlyphNames(glyphNames: readonly string[]): Uint8Array[] {
  const pascalStrings: string[] = [];
  const nameIndices = glyphNames.map((name, glyphIndex) => {
    if (glyphIndex === 0) return 0;
    const codePoint = findAsciiCodePoint(name);
    if (codePoint !== null) return codePoint + ASCII_NAME_INDEX_OFFSET;
    return STANDARD_NAME_COUNT + pascalStrings.push(String.fromCharCode(name.length) + name) - 1;
  });
  const stringData = new Uint8Array(listCodeUnits(pascalStrings.join('')));
  return [encodeWords([glyphNames.length, ...nameIndices]), stringData];
}

/** `glyphNames` is `null` for CFF outlines, which carry their own names. */
export function writePostTable(font: Font, glyphNames: readonly string[] | null): Uint8Array {
  const underline = getUnderline(font.metrics);
  const header = encodeWords([
    ...splitFixed(glyphNames ? 2 : 3),
    ...splitFixed(font.italicAngle),
    underline.position,
    underline.thickness,
    ...Array<number>(10).fill(0), // isFixedPitch and four memory hints
  ]);
  return concatenateBytes([header, ...(glyphNames ? encodeGlyphNames(glyphNames) : [])]);
}
