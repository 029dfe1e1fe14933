/** Bounds on the work that one SVG document can cause. docs/svg-import.md lists them. */
import { UserError } from '../../runtime/user-error';

/** Rendered elements; each instance of a `use` element counts again. */
export const MAX_ELEMENT_COUNT = 30_000;
export const MAX_POINT_COUNT = 500_000;
export const MAX_POINTS_PER_ELEMENT = 50_000;
export const MAX_PATH_DATA_LENGTH = 1_000_000;
/** Characters in the attributes of rendered elements, also counted for each instance. */
export const MAX_ATTRIBUTE_LENGTH = 10_000_000;
/** Levels of elements, following `use`, clip path and mask references. */
export const MAX_RENDER_DEPTH = 120;
export const MAX_STYLE_RULE_COUNT = 10_000;
export const MAX_RULES_PER_SELECTOR = 100;
export const MAX_ROW_COUNT = 300;
export const MAX_ARTWORK_COUNT = 3000;
export const MAX_SHAPE_COUNT = 10_000;
export const MAX_SHAPES_PER_GLYPH = 1000;
export const MAX_COORDINATE = 1e9;
/** Pairs of segments with overlapping bounds, in one named drawing or in all unnamed ones. */
export const MAX_CROSSINGS_PER_GROUP = 20_000;
export const MAX_CROSSINGS_PER_DOCUMENT = 200_000;

export function createComplexityError(): UserError {
  return new UserError('This SVG is too complex', 'Simplify it, or copy fewer letters at a time.');
}

export function createDamageError(cause: string): UserError {
  return new UserError(`This SVG has ${cause}`, 'Copy or export it again from your vector app.');
}
