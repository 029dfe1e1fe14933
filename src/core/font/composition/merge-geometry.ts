import { uniteOutlines } from '../../geometry/booleans';
import { doBoundsOverlap, uniteBounds } from '../../geometry/bounds';
import type { Bounds, Outline } from '../../geometry/types';
import type { ColorLayer } from '../resolved-types';
import type { GlyphGeometry } from './glyph-geometry';

/** Parts with disjoint bounds, such as most accents and their bases, skip the boolean. */
function mergeOutlines(parts: readonly GlyphGeometry[], unitScale: number): Outline {
  const hasOverlap = parts.some(({ bounds }, index) =>
    parts
      .slice(0, index)
      .some((other) => bounds && other.bounds && doBoundsOverlap(bounds, other.bounds)),
  );
  const outlines = parts.map((part) => part.getOutline());
  return hasOverlap ? uniteOutlines(outlines, unitScale) : outlines.flat();
}

/** Beside a colored part, a plain part becomes a layer in the text color. */
function mergeColorLayers(parts: readonly GlyphGeometry[]): ColorLayer[] {
  const layersByPart = parts.map((part) => part.getColorLayers());
  if (layersByPart.every((layers) => layers.length === 0)) return [];
  return parts.flatMap((part, index) => {
    const layers = layersByPart[index]!;
    return layers.length > 0 || !part.bounds
      ? layers
      : [{ color: null, outline: part.getOutline() }];
  });
}

/** The union of already positioned `parts`, bottom to top. */
export function mergeGeometry(
  parts: readonly GlyphGeometry[],
  advanceWidth: number,
  unitScale: number,
): GlyphGeometry {
  return {
    advanceWidth,
    bounds: parts.reduce<Bounds | null>((bounds, part) => uniteBounds(bounds, part.bounds), null),
    getOutline: () => mergeOutlines(parts, unitScale),
    getColorLayers: () => mergeColorLayers(parts),
  };
}
