import { listKeyGlyphIds } from '../font/kerning-target';
import { findSpacingSourceId } from '../font/side-bearings';
import type { Font, GlyphId, KerningKey, KerningPair, KerningRow } from '../font/types';
import { measureKerningValue } from './auto-kern';
import { isUnderLock } from './kept-kerning';

/**
 * Recomputes the automatic pairs of a redrawn glyph and of the glyphs built on it, whose values
 * were measured on its old outline. It adds no pair; that takes a full Auto kern.
 */
export function refreshAutomaticPairs(font: Font, glyphId: GlyphId): Font {
  const { kerning, settings } = font;
  const keyGlyphs = new Map<KerningKey, { id: GlyphId; isRedrawn: boolean }>();

  /** The first glyph of a class gives it its values. */
  function getKeyGlyph(key: KerningKey) {
    let keyGlyph = keyGlyphs.get(key);
    if (!keyGlyph) {
      const id = listKeyGlyphIds(kerning, key)[0] ?? key;
      keyGlyph = { id, isRedrawn: id === glyphId || findSpacingSourceId(font, id) === glyphId };
      keyGlyphs.set(key, keyGlyph);
    }
    return keyGlyph;
  }

  const changedRows: Record<KerningKey, KerningRow> = {};
  for (const [left, row] of Object.entries(kerning.pairs)) {
    const changedPairs: Record<KerningKey, KerningPair> = {};
    for (const right of Object.keys(row)) {
      const pair = row[right]!;
      if (pair.origin === 'manual') continue;
      const first = getKeyGlyph(left);
      const second = getKeyGlyph(right);
      if (!first.isRedrawn && !second.isRedrawn) continue;
      if (isUnderLock(kerning, left, right)) continue;
      const value = measureKerningValue(font, first.id, second.id, settings.autoSpacing) ?? 0;
      if (value !== pair.value) changedPairs[right] = { ...pair, value };
    }
    if (Object.keys(changedPairs).length > 0) changedRows[left] = { ...row, ...changedPairs };
  }
  if (Object.keys(changedRows).length === 0) return font;
  return { ...font, kerning: { ...kerning, pairs: { ...kerning.pairs, ...changedRows } } };
}
