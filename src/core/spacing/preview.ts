/**
 * Previews a drag or a slider step on text that is already shaped. Spacing changes no glyph and,
 * during a preview, no line break, so only the positions are recomputed.
 */
import { setKerningValue } from '../font/kerning-edits';
import { getKerningValue } from '../font/kerning-lookup';
import { findBaseGlyph } from '../font/resolve-glyph';
import type { ResolvedGlyph } from '../font/resolved-types';
import {
  getInheritedChange,
  NO_SIDE_BEARING_CHANGE,
  type SideBearings,
} from '../font/side-bearings';
import type { AutoSpacingSettings, Font, GlyphId, KerningKey } from '../font/types';
import { memoizeByIdentity } from '../runtime/memoize';
import { buildLayoutRules } from '../shaping/layout-rules';
import type { ShapedGlyph } from '../shaping/types';
import { computeAutoKerningValue } from './auto-kern';
import { computeAutoSpaceChange } from './auto-space';
import { isUnderLock } from './kept-kerning';

export interface SpacingPreview {
  readonly getSideBearingChange?: (glyph: ResolvedGlyph) => SideBearings;
  readonly getKerning?: (left: ResolvedGlyph, right: ResolvedGlyph) => number;
}

export interface PreviewedGlyph extends ShapedGlyph {
  /** Where the advance starts. `x` stays the origin of the unedited outline. */
  readonly startX: number;
}

/** The project's glyph under which the kerning of a shaped, possibly generated, glyph is stored. */
export function getKerningGlyphId(glyph: ResolvedGlyph): GlyphId {
  return glyph.generatedFromId ?? glyph.id;
}

/** The project's glyph that a shaped, possibly generated, glyph takes its side bearings from. */
export function getSpacingGlyphId(glyph: ResolvedGlyph): GlyphId {
  return findBaseGlyph(glyph).id;
}

export function previewKerningValue(
  font: Font,
  left: KerningKey,
  right: KerningKey,
  value: number,
): SpacingPreview {
  const { kerning } = buildLayoutRules(setKerningValue(font, left, right, value));
  return { getKerning: (first, second) => getKerningValue(kerning, first.id, second.id) };
}

function previewSideBearings(compute: (glyphId: GlyphId) => SideBearings): SpacingPreview {
  return {
    getSideBearingChange: memoizeByIdentity((glyph: ResolvedGlyph) =>
      compute(getSpacingGlyphId(glyph)),
    ),
  };
}

export function previewSideBearingChange(
  font: Font,
  ownerId: GlyphId,
  change: SideBearings,
): SpacingPreview {
  const changes = new Map([[ownerId, change]]);
  return previewSideBearings((glyphId) => getInheritedChange(font, glyphId, changes));
}

export function previewAutoSpace(font: Font, settings: AutoSpacingSettings): SpacingPreview {
  return previewSideBearings((glyphId) => computeAutoSpaceChange(font, glyphId, settings));
}

export function previewAutoKern(font: Font, settings: AutoSpacingSettings): SpacingPreview {
  const { kerning } = buildLayoutRules(font);
  return {
    getKerning(first, second) {
      const leftId = getKerningGlyphId(first);
      const rightId = getKerningGlyphId(second);
      // A variant of a letter has no lock of its own, but inherits the letter's locked pairs.
      const isLockInherited =
        isUnderLock(kerning, leftId, rightId) && !isUnderLock(font.kerning, leftId, rightId);
      return isLockInherited
        ? getKerningValue(kerning, leftId, rightId)
        : computeAutoKerningValue(font, leftId, rightId, settings);
    },
  };
}

export function isMarkGlyph({ glyph }: ShapedGlyph): boolean {
  return glyph?.isMark ?? false;
}

function getPreviewKerning(line: readonly ShapedGlyph[], index: number, preview: SpacingPreview) {
  const { glyph, kerning } = line[index]!;
  let nextIndex = index + 1;
  while (nextIndex < line.length && isMarkGlyph(line[nextIndex]!)) nextIndex++;
  const nextGlyph = line[nextIndex]?.glyph;
  return glyph && nextGlyph && preview.getKerning ? preview.getKerning(glyph, nextGlyph) : kerning;
}

/** Repositions one line. A mark moves with the glyph that it is attached to. */
export function applyPreview(
  line: readonly ShapedGlyph[],
  preview: SpacingPreview,
): PreviewedGlyph[] {
  let offset = 0;
  let outlineOffset = 0;
  return line.map((shaped, index) => {
    const startX = shaped.x + offset;
    if (isMarkGlyph(shaped)) return { ...shaped, x: shaped.x + outlineOffset, startX };
    const { left, right } =
      (shaped.glyph && preview.getSideBearingChange?.(shaped.glyph)) ?? NO_SIDE_BEARING_CHANGE;
    const kerning = getPreviewKerning(line, index, preview);
    const growth = left + right + kerning - shaped.kerning;
    outlineOffset = offset + left;
    offset += growth;
    return { ...shaped, x: startX + left, startX, advance: shaped.advance + growth, kerning };
  });
}
