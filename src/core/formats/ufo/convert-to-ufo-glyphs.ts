/** Chooses the glyphs of a UFO export, with their names and outlines. */
import { listFeatureGlyphIds } from '../../font/feature-lookup';
import { hasDrawing, isSpaceGlyph } from '../../font/glyph-lookup';
import { makeUniqueGlyphName } from '../../font/glyph-names';
import { flattenLayers } from '../../font/layer-resolution';
import { resolveGlyph } from '../../font/resolve-glyph';
import type { Font, Glyph, GlyphId } from '../../font/types';
import { getUnitScale } from '../../font/units';
import type { Task } from '../../runtime/task';
import { exportContour } from '../sources/contours';
import { canCancel, getOuterExtent } from '../sources/shapes';
import type { SourceContour, SourceGlyph } from '../sources/types';

/** Names that the feature file syntax can refer to. */
const FEATURE_GLYPH_NAME = /^[A-Za-z_.][\w.+*:^~!/-]*$/;

function getGlyphNumber({ id }: Glyph): number {
  return Number(id.slice(1));
}

/** Clearing a glyph makes its side bearings automatic again, which tells it from an imported blank. */
function isStoredAsIs(glyph: Glyph): boolean {
  return (
    hasDrawing(glyph) || (glyph.source !== undefined && glyph.leftSideBearingMode === 'manual')
  );
}

/** Keeps every node and overlap, unless the layers need a boolean operation to look the same. */
function exportLayers(glyph: Glyph, unitScale: number): SourceContour[] {
  const layers = glyph.layers.filter((layer) => layer.isVisible);
  const shapes = layers.flatMap((layer) => layer.shapes);
  const extents = shapes.flatMap((shape) => getOuterExtent(shape.contours) ?? []);
  const needsBooleans =
    layers.some(({ booleanMode }) => booleanMode !== 'none' && booleanMode !== 'unite') ||
    extents.some((first) => extents.some((second) => canCancel(first, second)));
  if (needsBooleans) return flattenLayers(glyph.layers, unitScale).map((one) => exportContour(one));
  return shapes
    .flatMap((shape) => shape.contours)
    .map((contour, index) => exportContour(contour, glyph.source?.contours?.[index]))
    .filter((points) => glyph.source !== undefined || points[0]?.type !== 'move');
}

/** Imported glyphs choose first, so that they keep their source names. */
function assignNames(font: Font, glyphs: readonly Glyph[]): Map<GlyphId, string> {
  const featureGlyphIds = new Set(listFeatureGlyphIds(font.features));
  const names = new Map<GlyphId, string>();
  const usedNames = new Set<string>();
  const importedFirst = [
    ...glyphs.filter((one) => one.source),
    ...glyphs.filter((one) => !one.source),
  ];
  for (const { id, name: productionName, source } of importedFirst) {
    const isUsable = source && (!featureGlyphIds.has(id) || FEATURE_GLYPH_NAME.test(source.name));
    const name = makeUniqueGlyphName(isUsable ? source.name : productionName, usedNames);
    names.set(id, name);
    usedNames.add(name);
  }
  return names;
}

/** An undrawn slot is left out, because other compilers would map its character to a blank. */
function* selectGlyphs(font: Font): Task<Glyph[]> {
  const glyphs = Object.values(font.glyphs).sort(
    (first, second) => getGlyphNumber(first) - getGlyphNumber(second),
  );
  const componentIds = new Set(
    glyphs.flatMap((one) => one.components.map(({ glyphId }) => glyphId)),
  );
  const selected: Glyph[] = [];
  for (const glyph of glyphs) {
    const isNeeded = isStoredAsIs(glyph) || isSpaceGlyph(glyph) || componentIds.has(glyph.id);
    if (isNeeded || resolveGlyph(font, glyph.id).status !== 'empty') selected.push(glyph);
    yield 0;
  }
  return selected;
}

/** Returns the glyphs in their order, by ID. A built glyph is written as its outline. */
export function* convertToUfoGlyphs(font: Font): Task<Map<GlyphId, SourceGlyph>> {
  const glyphs = yield* selectGlyphs(font);
  const names = assignNames(font, glyphs);
  const mappedCodePoints = new Set(glyphs.map((glyph) => glyph.codePoint));
  const exported = new Map<GlyphId, SourceGlyph>();
  for (const glyph of glyphs) {
    const { id, codePoint, source } = glyph;
    const isStored = isStoredAsIs(glyph);
    // Only an imported glyph goes without the default anchors and the zero advance of a mark.
    const { advanceWidth, anchors } = isStored && source ? glyph : resolveGlyph(font, id);
    const skippedExport = codePoint === null ? source?.skippedExport : undefined;
    const extraCodePoints = source?.extraCodePoints?.filter((one) => !mappedCodePoints.has(one));
    exported.set(id, {
      name: names.get(id)!,
      // Compilers rename glyphs to their production names, and need `.notdef` to keep its name.
      productionName: source?.name === '.notdef' ? source.name : glyph.name,
      codePoints: skippedExport?.codePoints ?? [
        ...(codePoint === null ? [] : [codePoint]),
        ...(extraCodePoints ?? []),
      ],
      advanceWidth,
      isExported: !skippedExport,
      isMark: glyph.isMark,
      contours: isStored
        ? exportLayers(glyph, getUnitScale(font.metrics))
        : resolveGlyph(font, id).outline.map((contour) => exportContour(contour)),
      components: glyph.components.map(({ glyphId, transform }) => ({
        baseName: names.get(glyphId)!,
        transform,
      })),
      anchors: Object.entries(anchors).map(([name, { x, y }]) => ({ name, x, y })),
    });
    yield exported.size / glyphs.length;
  }
  return exported;
}
