import * as v from 'valibot';

import { isSurrogate } from '../../characters/code-points';
import { isValidGlyphName } from '../../font/glyph-names';
import type { Glyph } from '../../font/types';
import { MAX_COORDINATE } from './limits';
import { isWellFormed, unpackContour, type PackedContour } from './packed-contour';
import { glyphSourceSchema } from './source-schemas';
import {
  codePointSchema,
  coordinateSchema,
  createIntegerSchema,
  glyphIdSchema,
  originSchema,
  pointSchema,
} from './value-schemas';

/** Coordinates are most of a file, and a schema per number costs more than the rest of the import. */
function isCoordinateArray(input: unknown): boolean {
  return (
    Array.isArray(input) &&
    input.every((value) => typeof value === 'number' && Math.abs(value) <= MAX_COORDINATE)
  );
}

const contourSchema = v.pipe(
  v.object({
    closed: v.boolean(),
    types: v.string(),
    coordinates: v.custom<readonly number[]>(isCoordinateArray),
  }),
  v.check((contour: PackedContour) => isWellFormed(contour)),
  v.transform(unpackContour),
);

const layerSchema = v.object({
  id: createIntegerSchema(0, 2 ** 31),
  isVisible: v.boolean(),
  color: v.nullable(v.pipe(v.string(), v.regex(/^#[0-9A-F]{8}$/))),
  booleanMode: v.picklist(['none', 'unite', 'subtract', 'intersect', 'exclude']),
  shapes: v.array(v.object({ contours: v.array(contourSchema) })),
});

const transformSchema = v.strictTuple([
  coordinateSchema,
  coordinateSchema,
  coordinateSchema,
  coordinateSchema,
  coordinateSchema,
  coordinateSchema,
]);

export const glyphSchema: v.GenericSchema<unknown, Glyph> = v.object({
  id: glyphIdSchema,
  name: v.pipe(v.string(), v.check(isValidGlyphName)),
  codePoint: v.nullable(
    v.pipe(
      codePointSchema,
      v.check((codePoint) => !isSurrogate(codePoint)),
    ),
  ),
  kind: v.picklist(['base', 'ligature', 'alternate']),
  isMark: v.boolean(),
  advanceWidth: coordinateSchema,
  leftSideBearingMode: originSchema,
  rightSideBearingMode: originSchema,
  layers: v.pipe(v.array(layerSchema), v.nonEmpty()),
  components: v.array(v.object({ glyphId: glyphIdSchema, transform: transformSchema })),
  anchors: v.record(v.string(), pointSchema),
  markOffsets: v.record(glyphIdSchema, pointSchema),
  source: v.optional(glyphSourceSchema),
});
