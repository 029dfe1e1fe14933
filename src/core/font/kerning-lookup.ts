import { memoizeByIdentity } from '../runtime/memoize';
import type {
  Font,
  GlyphId,
  Kerning,
  KerningClass,
  KerningKey,
  KerningPair,
  KerningSide,
} from './types';

export interface KerningMatch {
  readonly left: KerningKey;
  readonly right: KerningKey;
  readonly pair: KerningPair;
}

const indexClasses = memoizeByIdentity((classes: readonly KerningClass[]) => {
  const index = { left: new Map<GlyphId, KerningClass>(), right: new Map<GlyphId, KerningClass>() };
  for (const kerningClass of classes) {
    for (const glyphId of kerningClass.glyphIds)
      index[kerningClass.side].set(glyphId, kerningClass);
  }
  return index;
});

export function isClassKey(key: KerningKey): boolean {
  return key.startsWith('@');
}

export function findKerningClass(
  kerning: Kerning,
  glyphId: GlyphId,
  side: KerningSide,
): KerningClass | undefined {
  return indexClasses(kerning.classes)[side].get(glyphId);
}

/** The keys under which pairs of the glyph are stored: its own, then that of its class. */
export function listGlyphKeys(kerning: Kerning, glyphId: GlyphId, side: KerningSide): KerningKey[] {
  const kerningClass = findKerningClass(kerning, glyphId, side);
  return kerningClass ? [glyphId, kerningClass.id] : [glyphId];
}

/** Finds the pair that applies: glyph-glyph, glyph-class, class-glyph, then class-class. */
export function findKerningPair(
  kerning: Kerning,
  leftGlyphId: GlyphId,
  rightGlyphId: GlyphId,
): KerningMatch | undefined {
  const rightKeys = listGlyphKeys(kerning, rightGlyphId, 'right');
  for (const left of listGlyphKeys(kerning, leftGlyphId, 'left')) {
    for (const right of rightKeys) {
      const pair = kerning.pairs[left]?.[right];
      if (pair) return { left, right, pair };
    }
  }
  return undefined;
}

export function getKerningValue(
  kerning: Kerning,
  leftGlyphId: GlyphId,
  rightGlyphId: GlyphId,
): number {
  return findKerningPair(kerning, leftGlyphId, rightGlyphId)?.pair.value ?? 0;
}

export function countKerningPairs(font: Font): number {
  return Object.values(font.kerning.pairs).reduce((sum, row) => sum + Object.keys(row).length, 0);
}
