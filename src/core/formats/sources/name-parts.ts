/** Reads source glyph names by the convention `part_part-script.suffix`. */
import { getProductionName } from '../../characters/production-names';
import { getCategory } from '../../characters/properties';
import { isValidGlyphName, makeUniqueGlyphName, sanitizeGlyphName } from '../../font/glyph-names';
import type { SourceGlyph } from './types';

type GlyphsByName = ReadonlyMap<string, SourceGlyph>;

const MAX_NUMBERED_STEM_LENGTH = 50;

function getSuffix(name: string): string {
  const periodIndex = name.indexOf('.', 1);
  return periodIndex < 0 ? '' : name.slice(periodIndex);
}

/** The characters that the glyph stands for, or `null` when a part of its name is unknown. */
function findCodePoints(glyph: SourceGlyph, glyphsByName: GlyphsByName): number[] | null {
  if (glyph.codePoints.length > 0) return glyph.codePoints.slice(0, 1);
  const stem = glyph.name.slice(0, glyph.name.length - getSuffix(glyph.name).length);
  const script = /-[A-Za-z]+$/.exec(stem)?.[0] ?? '';
  const codePoints: number[] = [];
  for (const part of stem.split('_')) {
    const codePoint = (glyphsByName.get(part + script) ?? glyphsByName.get(part))?.codePoints[0];
    if (codePoint === undefined) return null;
    codePoints.push(codePoint);
  }
  return codePoints;
}

/** `ha-hira.alt` becomes `uni306F.alt`. */
function deriveProductionName(glyph: SourceGlyph, glyphsByName: GlyphsByName): string {
  const { name, productionName } = glyph;
  if (productionName && isValidGlyphName(productionName)) return productionName;
  const stem = findCodePoints(glyph, glyphsByName)?.map(getProductionName).join('_');
  if (!stem) return sanitizeGlyphName(name);
  return sanitizeGlyphName(glyph.codePoints.length > 0 ? stem : stem + getSuffix(name));
}

/** Returns a function that gives each glyph a unique production name. A valid source name stays. */
export function createGlyphNamer(glyphsByName: GlyphsByName): (glyph: SourceGlyph) => string {
  const usedNames = new Set([...glyphsByName.keys()].filter(isValidGlyphName));
  return (glyph) => {
    if (isValidGlyphName(glyph.name)) return glyph.name;
    const derivedName = deriveProductionName(glyph, glyphsByName);
    // Thousands of names in another script all derive to `_`, so counting up from 2 would be slow.
    const numberedName = `${derivedName.slice(0, MAX_NUMBERED_STEM_LENGTH)}.${usedNames.size}`;
    const name = usedNames.has(derivedName)
      ? makeUniqueGlyphName(numberedName, usedNames)
      : derivedName;
    usedNames.add(name);
    return name;
  };
}

/** Whether the glyph is a combining character, or a variant or a ligature of such characters. */
export function isCombiningGlyph(glyph: SourceGlyph, glyphsByName: GlyphsByName): boolean {
  const codePoints = findCodePoints(glyph, glyphsByName);
  return codePoints
    ? codePoints.every((codePoint) => getCategory(codePoint) === 'mark')
    : /^[A-Za-z]+comb(?![a-z])/.test(glyph.name);
}
