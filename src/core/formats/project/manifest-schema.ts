/** The schemas of project.json and of the kerning entries. */
import * as v from 'valibot';

import { CHARACTER_SET_IDS } from '../../characters/types';
import {
  MAX_LIGATURE_COMPONENT_COUNT,
  MAX_STYLISTIC_SET_NUMBER,
  MIN_LIGATURE_COMPONENT_COUNT,
} from '../../font/feature-edits';
import { MAX_UNITS_PER_EM, MIN_UNITS_PER_EM } from '../../font/validation';
import { MAX_STYLE_COUNT, PROJECT_ZIP_LIMITS } from './limits';
import { fontSourceSchema } from './source-schemas';
import {
  codePointSchema,
  coordinateSchema,
  createIntegerSchema,
  createNumberSchema,
  glyphIdSchema,
  originSchema,
} from './value-schemas';

/** The largest timestamp that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

const fractionSchema = createNumberSchema(0, 1);
const timestampSchema = createNumberSchema(0, MAX_TIMESTAMP);
const partCountSchema = createIntegerSchema(0, PROJECT_ZIP_LIMITS.maxEntryCount);
const classIdSchema = v.pipe(v.string(), v.regex(/^@\d{1,9}$/));
const kerningKeySchema = v.pipe(v.string(), v.regex(/^[g@]\d{1,9}$/));
const glyphIdsSchema = v.array(glyphIdSchema);

const infoSchema = v.object({
  version: v.string(),
  designer: v.string(),
  copyright: v.string(),
  license: v.string(),
  licenseUrl: v.string(),
});

const metricsSchema = v.object({
  unitsPerEm: createIntegerSchema(MIN_UNITS_PER_EM, MAX_UNITS_PER_EM),
  ascender: coordinateSchema,
  descender: coordinateSchema,
  xHeight: coordinateSchema,
  capHeight: coordinateSchema,
  lineGap: coordinateSchema,
});

const kerningClassSchema = v.object({
  id: classIdSchema,
  name: v.string(),
  side: v.picklist(['left', 'right']),
  glyphIds: glyphIdsSchema,
  origin: originSchema,
});

const ligatureSchema = v.object({
  componentIds: v.pipe(
    glyphIdsSchema,
    v.minLength(MIN_LIGATURE_COMPONENT_COUNT),
    v.maxLength(MAX_LIGATURE_COMPONENT_COUNT),
  ),
  glyphId: glyphIdSchema,
});

const stylisticSetSchema = v.object({
  number: createIntegerSchema(1, MAX_STYLISTIC_SET_NUMBER),
  label: v.string(),
  substitutions: v.record(glyphIdSchema, glyphIdSchema),
});

const featuresSchema = v.object({
  ligatures: v.array(ligatureSchema),
  alternates: v.array(v.object({ baseId: glyphIdSchema, alternateIds: glyphIdsSchema })),
  stylisticSets: v.array(stylisticSetSchema),
  cyclesAlternates: v.boolean(),
});

const settingsSchema = v.object({
  brush: v.object({
    size: createNumberSchema(1, 200),
    taper: fractionSchema,
    smoothing: fractionSchema,
  }),
  isPencilSmoothed: v.boolean(),
  eraserSize: createNumberSchema(1, 1000),
  isSnappingEnabled: v.boolean(),
  isTemplateVisible: v.boolean(),
  backgroundStyleId: v.nullable(v.string()),
  isPairOnlyLocked: v.boolean(),
  autoSpacing: v.object({
    method: v.picklist(['optical', 'classic']),
    targetGap: createNumberSchema(-1000, 1000),
    kerningStrength: fractionSchema,
  }),
  quickDrawCodePoint: v.nullable(codePointSchema),
  evensOutSizes: v.boolean(),
});

const styleSchema = v.object({
  id: v.string(),
  styleName: v.string(),
  weightClass: createIntegerSchema(1, 1000),
  italicAngle: createNumberSchema(-90, 90),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  characterSets: v.array(v.picklist(CHARACTER_SET_IDS)),
  sampleText: v.string(),
  info: infoSchema,
  metrics: metricsSchema,
  kerningClasses: v.array(kerningClassSchema),
  features: featuresSchema,
  settings: settingsSchema,
  nextGlyphNumber: createIntegerSchema(1, 10 ** 8),
  source: v.optional(fontSourceSchema),
  partCounts: v.object({ glyphs: partCountSchema, kerning: partCountSchema }),
});

export const versionSchema = v.object({ formatVersion: v.number() });

export const manifestSchema = v.object({
  family: v.object({ id: v.string(), name: v.string() }),
  styles: v.pipe(v.array(styleSchema), v.nonEmpty(), v.maxLength(MAX_STYLE_COUNT)),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

/** A left key, a right key, and the pair's value, origin and lock. */
export const kerningPairSchema = v.strictTuple([
  kerningKeySchema,
  kerningKeySchema,
  coordinateSchema,
  originSchema,
  v.boolean(),
]);
