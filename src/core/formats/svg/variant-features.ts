import { listAlternateIds, setAlternateIds, updateFeatures } from '../../font/feature-edits';
import { findGlyphByName } from '../../font/glyph-lookup';
import type { Font, Glyph } from '../../font/types';

function registerAlternate(font: Font, glyph: Glyph): Font {
  const base = findGlyphByName(font, glyph.name.slice(0, glyph.name.indexOf('.')));
  if (!base) return font;
  return setAlternateIds(font, base.id, [...listAlternateIds(font, base.id), glyph.id]);
}

function registerLigature(font: Font, glyph: Glyph): Font {
  const names = glyph.name.split('_');
  const componentIds = names.flatMap((name) => findGlyphByName(font, name)?.id ?? []);
  const { ligatures } = font.features;
  const isDefined = ligatures.some((other) => other.componentIds.join() === componentIds.join());
  if (isDefined || componentIds.length < names.length) return font;
  return updateFeatures(font, { ligatures: [...ligatures, { componentIds, glyphId: glyph.id }] });
}

/** Adds the rule by which text reaches a new glyph named like `a.alt` or `f_i`. */
export function registerVariant(font: Font, glyph: Glyph): Font {
  if (glyph.kind === 'alternate') return registerAlternate(font, glyph);
  return glyph.kind === 'ligature' ? registerLigature(font, glyph) : font;
}
