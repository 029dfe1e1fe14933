/** An input recording: touch points or outlines per character, at 1000 units per em with y up. */
import * as v from 'valibot';

import { listCodePoints } from '../../characters/code-points';
import { CHARACTER_SET_IDS } from '../../characters/types';
import { validateCharacter } from '../../font/validation';
import { UserError } from '../../runtime/user-error';

/** Far outside any glyph; it bounds the work of resampling a stroke. */
const MAX_COORDINATE = 10_000;

function createRangeSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function isOneCharacter(text: string): boolean {
  const codePoints = listCodePoints(text);
  return codePoints.length === 1 && validateCharacter(codePoints[0]!) === null;
}

const characterSchema = v.pipe(v.string(), v.check(isOneCharacter, 'Expected one character'));
const coordinateSchema = createRangeSchema(-MAX_COORDINATE, MAX_COORDINATE);
const metricSchema = v.optional(v.pipe(coordinateSchema, v.integer()));

const recordingSchema = v.object({
  familyName: v.string(),
  styleName: v.optional(v.string(), 'Regular'),
  characterSets: v.optional(v.array(v.picklist(CHARACTER_SET_IDS)), []),
  metrics: v.optional(
    v.object({
      ascender: metricSchema,
      descender: metricSchema,
      xHeight: metricSchema,
      capHeight: metricSchema,
      lineGap: metricSchema,
    }),
  ),
  brush: v.optional(
    v.object({
      size: v.optional(createRangeSchema(1, 200)),
      taper: v.optional(createRangeSchema(0, 1)),
      smoothing: v.optional(createRangeSchema(0, 1)),
    }),
  ),
  glyphs: v.array(
    v.object({
      character: characterSchema,
      strokes: v.optional(v.array(v.array(v.tuple([coordinateSchema, coordinateSchema]))), []),
      path: v.optional(v.string()),
      advanceWidth: v.optional(createRangeSchema(0, MAX_COORDINATE)),
    }),
  ),
  kerning: v.optional(v.array(v.tuple([characterSchema, characterSchema, v.number()])), []),
});

export type Recording = v.InferOutput<typeof recordingSchema>;
export type RecordedGlyph = Recording['glyphs'][number];

export function createRecordingError(cause: string): UserError {
  return new UserError("Can't read this recording", cause);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createRecordingError((error as Error).message);
  }
}

export function parseRecording(text: string): Recording {
  const result = v.safeParse(recordingSchema, parseJson(text), { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw createRecordingError(`${v.getDotPath(issue) ?? 'The top level'}: ${issue.message}`);
}
