import { findGlyphByCharacter } from '../../font/glyph-lookup';
import { getKerningValue } from '../../font/kerning-lookup';
import { resolveGlyph } from '../../font/resolve-glyph';
import { parseRecording } from './recording-schema';
import { replayRecording } from './replay-recording';

const STROKE_GLYPH = {
  character: 'l',
  strokes: [
    [
      [400, 700],
      [400, 0],
    ],
  ],
};
const PATH_GLYPH = { character: 'I', path: 'M80 0H180V700H80Z', advanceWidth: 260 };

function replayFields(fields) {
  const recording = { familyName: 'Recorded', characterSets: ['latin'], glyphs: [], ...fields };
  return replayRecording(parseRecording(JSON.stringify(recording)), 'recorded', 0);
}

function resolveCharacter(font, character) {
  return resolveGlyph(font, findGlyphByCharacter(font, character).id);
}

it('outlines a stroke with the recorded brush size', () => {
  const { bounds } = resolveCharacter(
    replayFields({ brush: { size: 40 }, glyphs: [STROKE_GLYPH] }),
    'l',
  );
  expect(bounds.xMax - bounds.xMin).toBeCloseTo(40, 0);
});

it('spaces a drawn glyph', () => {
  const { bounds } = resolveCharacter(replayFields({ glyphs: [STROKE_GLYPH] }), 'l');
  expect(bounds.xMin).toBeLessThan(100);
});

it('keeps the position and advance of a path', () => {
  expect(resolveCharacter(replayFields({ glyphs: [PATH_GLYPH] }), 'I')).toMatchObject({
    advanceWidth: 260,
    bounds: { xMin: 80, xMax: 180 },
  });
});

it('adds a character outside the sets', () => {
  expect(
    resolveCharacter(replayFields({ glyphs: [{ ...PATH_GLYPH, character: '😀' }] }), '😀').status,
  ).toBe('drawn');
});

it('cycles a repeated character as an alternate', () => {
  const { features, glyphs } = replayFields({ glyphs: [STROKE_GLYPH, STROKE_GLYPH] });
  expect(features.cyclesAlternates).toBe(true);
  expect(features.alternates[0].alternateIds.map((id) => glyphs[id].name)).toEqual(['l.alt1']);
});

it('keeps recorded kerning', () => {
  const font = replayFields({ glyphs: [PATH_GLYPH, STROKE_GLYPH], kerning: [['I', 'l', -20]] });
  expect(
    getKerningValue(font.kerning, resolveCharacter(font, 'I').id, resolveCharacter(font, 'l').id),
  ).toBe(-20);
});

it.each([
  [{ glyphs: [{ character: 'ab' }] }, 'glyphs.0.character'],
  [{ glyphs: [{ character: 'a', strokes: [[[1e9, 0]]] }] }, 'glyphs.0.strokes.0.0.0'],
  [{ glyphs: [{ character: 'a', path: 'M0 0 X' }] }, 'The path of “a”'],
  [{ characterSets: ['greek'] }, 'characterSets.0'],
  [{ metrics: { descender: 50 } }, 'Descender'],
])('refuses %j, naming the cause', (fields, cause) => {
  expect(() => replayFields(fields)).toThrow(
    expect.objectContaining({ name: 'UserError', advice: expect.stringContaining(cause) }),
  );
});

it('refuses truncated JSON', () => {
  expect(() => parseRecording('{"familyName": ')).toThrow("Can't read this recording");
});
