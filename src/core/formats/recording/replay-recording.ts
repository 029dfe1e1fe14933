import { listCodePoints } from '../../characters/code-points';
import { createFont, DEFAULT_METRICS } from '../../font/create-font';
import { addAlternate, updateFeatures } from '../../font/feature-edits';
import { addCharacters, putGlyphs } from '../../font/glyph-edits';
import { findGlyphByCharacter, getGlyph } from '../../font/glyph-lookup';
import { setKerningValue } from '../../font/kerning-edits';
import { updateSettings } from '../../font/settings-edits';
import type { Font, FontMetrics, Glyph, GlyphId, ProjectId, Shape } from '../../font/types';
import { validateMetric } from '../../font/validation';
import { removeOverlaps, splitIntoShapes } from '../../geometry/booleans';
import { outlineStroke } from '../../geometry/stroke';
import { parseSvgPath } from '../../geometry/svg-path';
import type { StrokeStyle } from '../../geometry/types';
import { spaceNewGlyph } from '../../spacing/auto-space';
import { createRecordingError, type RecordedGlyph, type Recording } from './recording-schema';

/** A recording always has 1000 units per em. */
const UNIT_SCALE = 1;

function createEmptyFont(recording: Recording, id: ProjectId, timestamp: number): Font {
  const { familyName, styleName, characterSets, glyphs, kerning } = recording;
  const metrics = { ...DEFAULT_METRICS, ...recording.metrics };
  for (const key of Object.keys(metrics) as (keyof FontMetrics)[]) {
    const problem = validateMetric(metrics, key);
    if (problem) throw createRecordingError(problem);
  }
  const font = createFont({ id, familyName, styleName, characterSets, timestamp, metrics });
  const characters = [
    ...glyphs.map(({ character }) => character),
    ...kerning.flatMap(([left, right]) => [left, right]),
  ];
  return updateSettings(addCharacters(font, characters.flatMap(listCodePoints)), {
    brush: { ...font.settings.brush, ...recording.brush },
  });
}

/** Filling closes every subpath, as it does in SVG. */
function parsePathShapes({ character, path = '' }: RecordedGlyph): Shape[] {
  try {
    const outline = parseSvgPath(path).map((contour) => ({ ...contour, closed: true }));
    return splitIntoShapes(removeOverlaps(outline, UNIT_SCALE)).map((contours) => ({ contours }));
  } catch (error) {
    throw createRecordingError(`The path of “${character}”: ${(error as Error).message}`);
  }
}

function drawGlyph(glyph: Glyph, recorded: RecordedGlyph, brush: StrokeStyle): Glyph {
  const strokeShapes = recorded.strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => stroke.map(([x, y]) => ({ x, y })))
    .map((points) => ({ contours: outlineStroke(points, brush, UNIT_SCALE) }));
  const shapes = [...parsePathShapes(recorded), ...strokeShapes];
  const hasAdvance = recorded.advanceWidth !== undefined;
  return {
    ...glyph,
    layers: glyph.layers.map((layer) => ({ ...layer, shapes })),
    advanceWidth: Math.round(recorded.advanceWidth ?? glyph.advanceWidth),
    leftSideBearingMode: hasAdvance || recorded.path !== undefined ? 'manual' : 'automatic',
    rightSideBearingMode: hasAdvance ? 'manual' : 'automatic',
  };
}

/**
 * Builds the project that a user would get by drawing the recording: each glyph is spaced as it is
 * on leaving the editor, and a repeated character varies its first entry.
 */
export function replayRecording(recording: Recording, id: ProjectId, timestamp: number): Font {
  let font = createEmptyFont(recording, id, timestamp);
  const getCharacterId = (character: string) => findGlyphByCharacter(font, character)!.id;
  const drawnGlyphs = new Map<GlyphId, Glyph>();
  for (const recorded of recording.glyphs) {
    let glyphId = getCharacterId(recorded.character);
    if (drawnGlyphs.has(glyphId)) {
      const addition = addAlternate(font, glyphId);
      font = updateFeatures(addition.font, { cyclesAlternates: true });
      glyphId = addition.glyphId;
    }
    drawnGlyphs.set(glyphId, drawGlyph(getGlyph(font, glyphId), recorded, font.settings.brush));
  }
  font = putGlyphs(font, [...drawnGlyphs.values()]);
  for (const glyphId of drawnGlyphs.keys()) font = spaceNewGlyph(font, glyphId);
  for (const [left, right, value] of recording.kerning) {
    font = setKerningValue(font, getCharacterId(left), getCharacterId(right), value);
  }
  return font;
}
