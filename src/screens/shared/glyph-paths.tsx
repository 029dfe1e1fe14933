import { G, Path } from 'react-native-svg';

import type { ResolvedGlyph } from '@/core/font/resolved-types';
import { formatSvgPath } from '@/core/geometry/svg-path';
import type { Outline } from '@/core/geometry/types';
import { memoizeByIdentity } from '@/core/runtime/memoize';

/** SVG path data in font units with y up, cached per outline. */
export const getPathData = memoizeByIdentity((outline: Outline) => formatSvgPath(outline));

interface GlyphPathsProps {
  readonly glyph: ResolvedGlyph;
  /** The text color. */
  readonly color: string;
  /** False draws the flattened outline of a color glyph. */
  readonly showsColor?: boolean;
  /** The glyph origin in font units, with y up. */
  readonly x?: number;
  readonly y?: number;
}

/** Draws a glyph inside an `Svg` whose units are font units and whose y = 0 is the baseline. */
export function GlyphPaths({ glyph, color, showsColor = true, x = 0, y = 0 }: GlyphPathsProps) {
  const layers =
    showsColor && glyph.colorLayers.length > 0
      ? glyph.colorLayers
      : [{ color: null, outline: glyph.outline }];
  return (
    <G transform={`matrix(1 0 0 -1 ${x} ${-y})`}>
      {layers.map((layer, index) => (
        <Path key={index} d={getPathData(layer.outline)} fill={layer.color ?? color} />
      ))}
    </G>
  );
}
