import type { ReactNode } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';

import type { FontMetrics } from '@/core/font/types';
import { createArtworkLayers } from '@/core/formats/svg/artwork-layers';
import { getWidth } from '@/core/formats/svg/extents';
import { getArtworkTransform, type Placement } from '@/core/formats/svg/placement';
import type { Artwork } from '@/core/formats/svg/types';
import { formatSvgPath } from '@/core/geometry/svg-path';
import { useColors } from '@/ui/theme';

/** The room above the ascender and below the descender, as a fraction of their distance. */
const VERTICAL_MARGIN = 0.1;

interface GuideFrameProps {
  readonly metrics: FontMetrics;
  /** In points. */
  readonly width: number;
  readonly height: number;
  /** The font x coordinate at the middle of the frame. */
  readonly centerX: number;
  /** Drawn in font units, with y = 0 at the baseline and y down. */
  readonly children: ReactNode;
}

/** Points per font unit in a `GuideFrame` of `height`. */
export function getPreviewScale({ ascender, descender }: FontMetrics, height: number): number {
  return height / ((ascender - descender) * (1 + 2 * VERTICAL_MARGIN));
}

/** The cap height, x-height and baseline behind a drawing. */
export function GuideFrame({ metrics, width, height, centerX, children }: GuideFrameProps) {
  const colors = useColors();
  const scale = getPreviewScale(metrics, height);
  const baselineY = (height + (metrics.ascender + metrics.descender) * scale) / 2;
  return (
    <Svg aria-hidden width={width} height={height}>
      {[metrics.capHeight, metrics.xHeight, 0].map((guideY, index) => (
        <Line
          key={index}
          x2={width}
          y1={baselineY - guideY * scale}
          y2={baselineY - guideY * scale}
          stroke={colors.guide}
          strokeWidth={guideY === 0 ? 1.5 : 1}
          strokeDasharray={guideY === 0 ? undefined : [3, 3]}
        />
      ))}
      <G transform={`matrix(${scale} 0 0 ${scale} ${width / 2 - centerX * scale} ${baselineY})`}>
        {children}
      </G>
    </Svg>
  );
}

interface ArtworkPreviewProps extends Omit<GuideFrameProps, 'centerX' | 'children'> {
  readonly artwork: Artwork;
  readonly placement: Placement;
}

/** A drawing on the font's guides, at the size and height at which it would be pasted. */
export function ArtworkPreview({ artwork, placement, ...frame }: ArtworkPreviewProps) {
  const colors = useColors();
  const transform = getArtworkTransform(artwork, placement, frame.metrics);
  return (
    <GuideFrame {...frame} centerX={(getWidth(artwork.bounds) * transform[0]) / 2}>
      <G transform="scale(1 -1)">
        {createArtworkLayers(artwork, transform, 1).map(({ id, color, shapes }) => (
          <Path
            key={id}
            d={formatSvgPath(shapes.flatMap(({ contours }) => contours))}
            fill={color ?? colors.textPrimary}
          />
        ))}
      </G>
    </GuideFrame>
  );
}
