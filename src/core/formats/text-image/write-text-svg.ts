import type { ColorLayer } from '../../font/resolved-types';
import type { Color } from '../../font/types';
import { uniteOutlines } from '../../geometry/booleans';
import { doBoundsOverlap } from '../../geometry/bounds';
import { formatSvgPath } from '../../geometry/svg-path';
import { transformOutline } from '../../geometry/transform';
import type { Bounds, Outline } from '../../geometry/types';
import type { Task } from '../../runtime/task';
import type { PlacedGlyph } from './layout-text-image';

/** The nominal size of an em, in pixels. */
const EM_PIXEL_SIZE = 100;
/** Bounds the time of one step; a longer run of touching letters is united in parts. */
const MAX_GROUP_GLYPH_COUNT = 12;

export interface TextImageColors {
  readonly textColor: Color;
  /** `null` is transparent. */
  readonly backgroundColor: Color | null;
}

function hasColor({ glyph }: PlacedGlyph): boolean {
  return glyph.colorLayers.length > 0;
}

/** Groups consecutive glyphs that may touch. A color glyph is a group of its own. */
function groupTouchingGlyphs(glyphs: readonly PlacedGlyph[]): PlacedGlyph[][] {
  const groups: PlacedGlyph[][] = [];
  for (const placed of glyphs) {
    const group = groups[groups.length - 1] ?? [];
    const joinsGroup =
      !hasColor(placed) &&
      group.length < MAX_GROUP_GLYPH_COUNT &&
      group.some((member) => !hasColor(member) && doBoundsOverlap(member.bounds, placed.bounds));
    if (joinsGroup) group.push(placed);
    else groups.push([placed]);
  }
  return groups;
}

/** Older SVG readers ignore a color that has an alpha component. */
function formatFill(color: Color): string {
  const alpha = parseInt(color.slice(7), 16) / 255;
  return `fill="${color.slice(0, 7)}"${alpha < 1 ? ` fill-opacity="${alpha.toFixed(3)}"` : ''}`;
}

/** In the image's coordinates, which start at the frame's top left corner with y down. */
function listGroupLayers(
  group: readonly PlacedGlyph[],
  frame: Bounds,
  unitScale: number,
): ColorLayer[] {
  const positionOutline = (outline: Outline, { x, y }: PlacedGlyph) =>
    transformOutline(outline, [1, 0, 0, -1, x - frame.xMin, frame.yMax - y]);
  const first = group[0]!;
  if (hasColor(first)) {
    return first.glyph.colorLayers.map(({ color, outline }) => ({
      color,
      outline: positionOutline(outline, first),
    }));
  }
  const outlines = group.map((placed) => positionOutline(placed.glyph.outline, placed));
  return [
    { color: null, outline: group.length > 1 ? uniteOutlines(outlines, unitScale) : outlines[0]! },
  ];
}

/** Plain paths without transforms. Touching letters are united, so a plotter does not cut them apart. */
export function* writeTextSvg(
  glyphs: readonly PlacedGlyph[],
  frame: Bounds,
  { textColor, backgroundColor }: TextImageColors,
  unitScale: number,
): Task<string> {
  const width = frame.xMax - frame.xMin;
  const height = frame.yMax - frame.yMin;
  const toPixels = (length: number) => Math.round((length * EM_PIXEL_SIZE) / (1000 * unitScale));
  const lines = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${toPixels(width)}" height="${toPixels(height)}" viewBox="0 0 ${width} ${height}">`,
  ];
  if (backgroundColor) {
    lines.push(`  <rect width="${width}" height="${height}" ${formatFill(backgroundColor)}/>`);
  }
  const groups = groupTouchingGlyphs(glyphs);
  for (const [index, group] of groups.entries()) {
    for (const { color, outline } of listGroupLayers(group, frame, unitScale)) {
      lines.push(`  <path ${formatFill(color ?? textColor)} d="${formatSvgPath(outline)}"/>`);
    }
    yield (index + 1) / groups.length;
  }
  return [...lines, '</svg>', ''].join('\n');
}
