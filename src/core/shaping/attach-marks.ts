/** Interprets the `mark` and `mkmk` lookups. */
import type { ResolvedGlyph } from '../font/resolved-types';
import type { AttachmentLookup } from './types';

/** The glyphs of a run, with `null` for an unmapped character. */
export type GlyphRun = readonly (ResolvedGlyph | null)[];

export interface MarkPosition {
  /** The index in the run of the base or mark that the mark is attached to. */
  readonly targetIndex: number;
  /** Relative to the target's origin. */
  readonly deltaX: number;
  /** Relative to the baseline: HarfBuzz adds the target's height when the lookup applies. */
  readonly y: number;
}

function findTargetIndex(lookup: AttachmentLookup, run: GlyphRun, markIndex: number): number {
  const isSkipped = (glyph: ResolvedGlyph | null | undefined) =>
    glyph?.isMark && (lookup.feature === 'mark' || lookup.markFilter?.has(glyph.id) === false);
  let targetIndex = markIndex - 1;
  while (isSkipped(run[targetIndex])) targetIndex--;
  return targetIndex;
}

/** The position of each attached mark, by its index in the run. */
export function attachMarks(
  lookups: readonly AttachmentLookup[],
  run: GlyphRun,
): Map<number, MarkPosition> {
  const positions = new Map<number, MarkPosition>();
  const markIndices = run.flatMap((glyph, index) => (glyph?.isMark ? [index] : []));
  for (const lookup of lookups) {
    for (const markIndex of markIndices) {
      const markAnchor = lookup.markAnchors.get(run[markIndex]!.id);
      if (!markAnchor) continue;
      const targetIndex = findTargetIndex(lookup, run, markIndex);
      const target = run[targetIndex];
      const targetAnchor = target && lookup.targetAnchors.get(target.id);
      if (!targetAnchor) continue;
      const y = (positions.get(targetIndex)?.y ?? 0) + targetAnchor.y - markAnchor.y;
      positions.set(markIndex, { targetIndex, deltaX: targetAnchor.x - markAnchor.x, y });
    }
  }
  return positions;
}
