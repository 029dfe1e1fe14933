import { scaleProgress, type Task } from '../../runtime/task';
import type { LayoutRules } from '../../shaping/types';
import { writeGdefTable } from '../tables/gdef';
import { writeGposTable } from '../tables/gpos';
import { writeGsubTable } from '../tables/gsub';
import { writeKernTable } from '../tables/kern';
import type { FontTables } from '../types';
import type { GlyphIndices } from './glyph-indices';
import { indexKerning } from './indexed-kerning';

/**
 * GDEF and GPOS are written even when they hold no rule. Without them a shaper classifies and
 * places marks by guesses of its own, which the preview does not show.
 */
export function* writeLayoutTables(
  rules: LayoutRules,
  glyphIndices: GlyphIndices,
  includesLegacyKerning: boolean,
): Task<FontTables> {
  const kernedIndices = new Map(glyphIndices);
  for (const { id, isMark } of rules.glyphs) if (isMark) kernedIndices.delete(id);
  const kerning = yield* scaleProgress(indexKerning(rules.kerning, kernedIndices), 0, 0.2);
  const tables: Record<string, Uint8Array> = {
    GDEF: writeGdefTable(rules, glyphIndices),
    GPOS: yield* scaleProgress(writeGposTable(rules, kerning, glyphIndices), 0.2, 0.6),
  };
  if (rules.substitutionLookups.length > 0) {
    tables.GSUB = yield* scaleProgress(writeGsubTable(rules, glyphIndices), 0.6, 0.8);
  }
  if (includesLegacyKerning) {
    const kern = yield* scaleProgress(writeKernTable(kerning, rules.glyphs), 0.8, 1);
    if (kern) tables.kern = kern;
  }
  return tables;
}
