/** Maps a layer name to the glyph that receives its drawing. */
import { listCodePoints } from '../../characters/code-points';
import { getProductionName, parseProductionName } from '../../characters/production-names';
import { defineCharacterGlyph, type GlyphDefinition } from '../../font/create-glyph';
import { MAX_LIGATURE_COMPONENT_COUNT } from '../../font/feature-edits';
import { findGlyphByCodePoint, findGlyphByName } from '../../font/glyph-lookup';
import { sanitizeGlyphName } from '../../font/glyph-names';
import type { Font, Glyph } from '../../font/types';
import { validateCharacter } from '../../font/validation';

function parseCodePoint(name: string): number | null {
  const codePoints = listCodePoints(name);
  if (codePoints.length === 1) return codePoints[0]!;
  const hex = /^(?:uni|u\+)([0-9a-f]{4,6})$/i.exec(name)?.[1];
  return hex ? parseInt(hex, 16) : parseProductionName(name);
}

function defineGlyph({ name, codePoint, kind }: Glyph): GlyphDefinition {
  return { name, codePoint, kind };
}

/** The font's glyph for `codePoint`, or a new one. Returns `null` for a control code. */
export function findCharacterTarget(font: Font, codePoint: number): GlyphDefinition | null {
  if (validateCharacter(codePoint) !== null) return null;
  const glyph = findGlyphByCodePoint(font, codePoint);
  return glyph ? defineGlyph(glyph) : defineCharacterGlyph(codePoint);
}

function findByNameOrUnicode(font: Font, name: string): GlyphDefinition | null {
  const glyph = findGlyphByName(font, name);
  if (glyph) return defineGlyph(glyph);
  const codePoint = parseCodePoint(name);
  return codePoint === null ? null : findCharacterTarget(font, codePoint);
}

function defineNamedGlyph(font: Font, text: string, kind: Glyph['kind']): GlyphDefinition {
  const asciiText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[^\0-\x7F]/gu, (character) => getProductionName(character.codePointAt(0)!));
  const name = sanitizeGlyphName(asciiText);
  const glyph = findGlyphByName(font, name);
  return glyph ? defineGlyph(glyph) : { name, codePoint: null, kind };
}

/** An alternate such as `a.alt`, or a ligature such as `f_i`. */
function findVariantTarget(font: Font, name: string): GlyphDefinition | null {
  const periodIndex = name.indexOf('.', 1);
  if (periodIndex > 0) {
    const base = findTarget(font, name.slice(0, periodIndex));
    return base && defineNamedGlyph(font, base.name + name.slice(periodIndex), 'alternate');
  }
  const parts = name.split('_');
  const isLigature =
    parts.length > 1 &&
    parts.length <= MAX_LIGATURE_COMPONENT_COUNT &&
    parts.every((part) => findGlyphByName(font, part));
  return isLigature ? defineNamedGlyph(font, name, 'ligature') : null;
}

/** Matches by glyph name, then by Unicode, then as a variant. Returns `null` for any other name. */
export function findTarget(font: Font, name: string | null): GlyphDefinition | null {
  return name === null ? null : (findByNameOrUnicode(font, name) ?? findVariantTarget(font, name));
}

/** The target for a name that `findTarget` does not match. */
export function defineUnmatchedTarget(font: Font, name: string): GlyphDefinition {
  return defineNamedGlyph(font, name, 'base');
}

/** The glyph that `target` names, or `undefined` if the paste creates it. */
export function findTargetGlyph(font: Font, target: GlyphDefinition): Glyph | undefined {
  return target.codePoint === null
    ? findGlyphByName(font, target.name)
    : findGlyphByCodePoint(font, target.codePoint);
}
