/** Refusals of values that the fields of a font file cannot hold. */
import type { Bounds } from '../geometry/types';
import { UserError } from '../runtime/user-error';
import { MAX_INT16, MAX_UINT16 } from './binary/words';
import type { ExportGlyph, GlyphMetrics } from './types';

function getLargestMagnitude({ xMin, yMin, xMax, yMax }: Bounds, advanceWidth: number): number {
  return Math.max(-xMin, -yMin, xMax, yMax, xMax - xMin, yMax - yMin, advanceWidth - xMax);
}

/** Refuses a glyph whose coordinates, or the differences between them, exceed 16 bits. */
export function createGlyphMetrics(glyph: ExportGlyph, bounds: Bounds | null): GlyphMetrics {
  const { name, advanceWidth } = glyph;
  const magnitude = bounds ? getLargestMagnitude(bounds, advanceWidth) : 0;
  if (!(Math.max(magnitude, advanceWidth) <= MAX_INT16)) {
    throw new UserError(
      `The glyph “${name}” is too large for a font file`,
      'Make it smaller, remove the parts that lie far outside its guides, or choose fewer units per em.',
    );
  }
  return { advanceWidth, bounds };
}

/** `length` is the glyph's TrueType point count or charstring size; readers limit both. */
export function assertGlyphLength({ name }: ExportGlyph, length: number): void {
  if (length < MAX_UINT16) return;
  throw new UserError(
    `The glyph “${name}” has too many nodes for a font file`,
    'Open it and use Simplify in the Nodes tool.',
  );
}

const ADVICE_BY_SUBJECT = {
  'A metric': 'Choose smaller metrics, or fewer units per em, in Font info.',
  'A kerning value':
    'Remove the largest pairs in Spacing, or choose fewer units per em in Font info.',
  'An anchor position': 'Move the anchors that lie far outside their glyph back to it.',
};

/** Returns `value` when it fits a signed 16-bit field. */
export function requireInt16(value: number, subject: keyof typeof ADVICE_BY_SUBJECT): number {
  if (value >= -MAX_INT16 && value <= MAX_INT16) return value;
  throw new UserError(
    `${subject} of ${value} is too large for a font file`,
    ADVICE_BY_SUBJECT[subject],
  );
}
