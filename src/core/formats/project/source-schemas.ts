import * as v from 'valibot';

import { SOURCE_POINT_TYPES, type FontSource, type GlyphSource } from '../../font/source-types';
import { codePointSchema, createIntegerSchema, pointSchema } from './value-schemas';

const sourcePointSchema = v.object({
  ...pointSchema.entries,
  type: v.picklist(SOURCE_POINT_TYPES),
  smooth: v.optional(v.boolean()),
});

export const glyphSourceSchema: v.GenericSchema<unknown, GlyphSource> = v.object({
  name: v.string(),
  contours: v.optional(v.array(v.union([createIntegerSchema(0, 2), v.array(sourcePointSchema)]))),
  extraCodePoints: v.optional(v.array(codePointSchema)),
  addedAnchorNames: v.optional(v.array(v.string())),
  skippedExport: v.optional(v.object({ codePoints: v.array(codePointSchema) })),
});

const axisValueSchema = v.pipe(v.number(), v.finite());
const locationSchema = v.record(v.string(), axisValueSchema);

const axisSchema = v.object({
  name: v.string(),
  tag: v.string(),
  minimum: axisValueSchema,
  default: axisValueSchema,
  maximum: axisValueSchema,
  values: v.optional(v.array(axisValueSchema)),
  map: v.array(v.tuple([axisValueSchema, axisValueSchema])),
});

const conditionSchema = v.object({
  axisName: v.string(),
  minimum: v.nullable(axisValueSchema),
  maximum: v.nullable(axisValueSchema),
});

const ruleSchema = v.object({
  name: v.string(),
  conditionSets: v.array(v.array(conditionSchema)),
  substitutions: v.array(v.tuple([v.string(), v.string()])),
});

export const fontSourceSchema: v.GenericSchema<unknown, FontSource> = v.object({
  designspace: v.object({
    name: v.string(),
    axes: v.array(axisSchema),
    instances: v.array(v.object({ styleName: v.string(), location: locationSchema })),
    rules: v.array(ruleSchema),
  }),
  location: locationSchema,
});
