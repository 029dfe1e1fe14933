/** Bounds on the work that one SVG document can cause. docs/svg-import.md lists them. */
import { UserError } from '../../runtime/user-error';

/** Rendered elements; each instance of a `use` element counts again. */
export const MAX_ELEMENT_COUNT = 30_000;
export const MAX_POINT_COUNT = 500_000;
/** Levels of elements, following `use`, clip path and mask references. */
export const MAX_RENDER_DEPTH = 120;
export const MAX_STYLE_RULE_COUNT = 10_000;
export const MAX_ARTWORK_COUNT = 3000;
export const MAX_SHAPE_COUNT = 10_000;
export const MAX_SHAPES_PER_GLYPH = 1000;
export const MAX_COORDINATE = 1e9;
/**
 * A path's length divided by the diagonal of its bounds. The number of self-intersections, and so
 * the time of overlap removal, grows with the square of this ratio.
 */
export const MAX_PATH_DENSITY = 300;

export function createComplexityError(): UserError {
  return new UserError('This SVG is too complex', 'Simplify it, or copy fewer letters at a time.');
}

export function createDamageError(cause: string): UserError {
  return new UserError(`This SVG has ${cause}`, 'Copy or export it again from your vector app.');
}
