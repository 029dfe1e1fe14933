/** Bounds on a desktop source, each far above real families. Beyond one, the import is refused. */

export const MAX_MASTER_COUNT = 256;
/** Coordinates are 16-bit integers in a font. */
export const MAX_COORDINATE = 32_767;
/** Per glyph, with its components expanded. */
export const MAX_GLYPH_POINT_COUNT = 50_000;
export const MAX_GLYPH_CONTOUR_COUNT = 2_000;
/** Per master, with components expanded. */
export const MAX_CONTOUR_COUNT = 1_000_000;
export const MAX_AXIS_COUNT = 64;
export const MAX_INSTANCE_COUNT = 5_000;
/** The glyph names in feature code, with its classes and lookups expanded. */
export const MAX_FEATURE_NAME_COUNT = 2_000_000;
export const MAX_NESTING_DEPTH = 100;
export const MAX_FEATURE_CODE_LENGTH = 20_000_000;
export const MAX_INCLUDE_COUNT = 500;
/** As keys of a record, these would change its prototype or be dropped by its schema. */
export const RESERVED_KEYS = ['__proto__', 'constructor', 'prototype'];
