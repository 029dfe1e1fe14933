import { isSurrogate, MAX_CODE_POINT } from '../../characters/code-points';
import { createLayer } from '../../font/create-glyph';
import type { GlyphSource } from '../../font/source-types';
import type { Glyph, GlyphId } from '../../font/types';
import type { Point } from '../../geometry/types';
import { clamp } from '../../runtime/clamp';
import type { Task } from '../../runtime/task';
import { addNote, type ImportNotes } from './import-notes';
import { MAX_COORDINATE, RESERVED_KEYS } from './limits';
import { createGlyphNamer, isCombiningGlyph } from './name-parts';
import { createOutlineImporter, type ImportedOutline } from './outlines';
import { groupIntoShapes } from './shapes';
import type { SourceGlyph } from './types';

function convertAnchors(glyph: SourceGlyph, notes: ImportNotes): Record<string, Point> {
  const anchors: Record<string, Point> = {};
  const usedNames = new Set(['', ...RESERVED_KEYS]);
  for (const { name, x, y } of glyph.anchors) {
    const isInRange = Math.max(Math.abs(x), Math.abs(y)) <= MAX_COORDINATE;
    if (isInRange && !usedNames.has(name)) anchors[name] = { x, y };
    else addNote(notes, 'duplicateAnchors', glyph.name);
    usedNames.add(name);
  }
  return anchors;
}

/** A glyph with an advance and nothing to attach it by stays a spacing glyph. */
function isMarkGlyph(glyph: SourceGlyph, glyphsByName: ReadonlyMap<string, SourceGlyph>): boolean {
  const hasAttachingAnchor = glyph.anchors.some(({ name }) => name.startsWith('_'));
  if (glyph.advanceWidth !== 0 && !hasAttachingAnchor) return false;
  if (glyph.isMark !== undefined) return glyph.isMark;
  return (hasAttachingAnchor && glyph.advanceWidth === 0) || isCombiningGlyph(glyph, glyphsByName);
}

/** Adds the glyph's valid code points that no earlier glyph has to `usedCodePoints`, and returns them. */
function claimCodePoints(glyph: SourceGlyph, usedCodePoints: Set<number>, notes: ImportNotes) {
  return [...new Set(glyph.codePoints)].filter((codePoint) => {
    const isValid = codePoint <= MAX_CODE_POINT && !isSurrogate(codePoint);
    const isAvailable = isValid && !usedCodePoints.has(codePoint);
    if (isAvailable) usedCodePoints.add(codePoint);
    else addNote(notes, 'duplicateCodePoints', glyph.name);
    return isAvailable;
  });
}

function createGlyphSource(
  glyph: SourceGlyph,
  outline: ImportedOutline,
  extraCodePoints: readonly number[],
): GlyphSource {
  const contours = outline.contours.map(({ source }) => source);
  const codePoints = glyph.codePoints.filter((codePoint) => codePoint <= MAX_CODE_POINT);
  return {
    name: glyph.name,
    ...(contours.some((source) => source !== 0) && { contours }),
    ...(extraCodePoints.length > 0 && { extraCodePoints }),
    ...(!glyph.isExported && { skippedExport: { codePoints } }),
  };
}

/** Returns the model's glyphs by source name. Glyph numbers follow the source's glyph order. */
export function* convertGlyphs(
  sourceGlyphs: readonly SourceGlyph[],
  notes: ImportNotes,
): Task<Map<string, Glyph>> {
  const glyphsByName = new Map(sourceGlyphs.map((glyph) => [glyph.name, glyph]));
  const names = [...glyphsByName.keys()];
  const idsByName = new Map(names.map((name, index): [string, GlyphId] => [name, `g${index + 1}`]));
  const importOutline = createOutlineImporter(glyphsByName, notes);
  const createName = createGlyphNamer(glyphsByName);
  const usedCodePoints = new Set<number>();
  const glyphs = new Map<string, Glyph>();

  for (const glyph of glyphsByName.values()) {
    const name = createName(glyph);
    if (name !== glyph.name) addNote(notes, 'renamedGlyphs', glyph.name);
    if (!glyph.isExported) addNote(notes, 'skippedGlyphs', glyph.name);
    const advanceWidth = clamp(glyph.advanceWidth, 0, MAX_COORDINATE);
    if (advanceWidth !== glyph.advanceWidth) {
      addNote(notes, 'adjustedValues', `width of ${glyph.name}`);
    }
    const codePoints = glyph.isExported ? claimCodePoints(glyph, usedCodePoints, notes) : [];
    const outline = importOutline(glyph.name);
    const shapes = groupIntoShapes(outline.contours.map(({ contour }) => contour));
    glyphs.set(glyph.name, {
      id: idsByName.get(glyph.name)!,
      name,
      codePoint: codePoints[0] ?? null,
      kind: 'base',
      isMark: isMarkGlyph(glyph, glyphsByName),
      advanceWidth,
      leftSideBearingMode: 'manual',
      rightSideBearingMode: 'manual',
      layers: [{ ...createLayer(1), shapes }],
      components: outline.components.map(({ baseName, transform }) => ({
        glyphId: idsByName.get(baseName)!,
        transform,
      })),
      anchors: convertAnchors(glyph, notes),
      markOffsets: {},
      source: createGlyphSource(glyph, outline, codePoints.slice(1)),
    });
    yield glyphs.size / names.length;
  }
  return glyphs;
}
