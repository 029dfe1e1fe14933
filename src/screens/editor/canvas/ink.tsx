import type { ReactNode } from 'react';
import { Group, Paint, Path } from 'react-native-skia';

import type { BooleanMode, Shape } from '@/core/font/types';
import { memoizeByIdentity } from '@/core/runtime/memoize';
import type { InkLayer } from '@/core/tools/ink-layers';

import { formatOutlinePath } from './drawing-primitives';

const BLEND_MODES = {
  none: 'srcOver',
  unite: 'srcOver',
  subtract: 'dstOut',
  intersect: 'dstIn',
  exclude: 'xor',
} as const satisfies Record<BooleanMode, string>;

const formatFillPath = memoizeByIdentity(({ contours }: Shape) =>
  formatOutlinePath(contours.filter(({ closed }) => closed)),
);

interface InkProps {
  readonly layers: readonly InkLayer[];
  /** The color of a layer that has none, as `#RRGGBB`. */
  readonly textColor: string;
  /** The strokes in progress, drawn into the active layer. */
  readonly liveInk?: ReactNode;
  readonly isErasing?: boolean;
}

function LayerFill({
  layer,
  textColor,
  liveInk,
  isErasing,
}: Omit<InkProps, 'layers'> & { readonly layer: InkLayer }) {
  const blendMode = BLEND_MODES[layer.booleanMode];
  const color = blendMode === 'dstOut' || blendMode === 'dstIn' ? null : layer.color;
  const opacity = color ? parseInt(color.slice(7), 16) / 255 : 1;
  // An offscreen surface is costly, and opaque shapes that only add need none.
  const isIsolated = blendMode !== 'srcOver' || opacity < 1 || (isErasing && layer.isActive);
  return (
    <Group layer={isIsolated ? <Paint blendMode={blendMode} opacity={opacity} /> : undefined}>
      <Group color={color?.slice(0, 7) ?? textColor}>
        {layer.shapes.map((shape, index) => (
          <Path key={index} path={formatFillPath(shape)} />
        ))}
        {layer.isActive && liveInk}
      </Group>
    </Group>
  );
}

/** Blend modes stand in for booleans, so that erasing and dragging show their result each frame. */
export function Ink({ layers, ...props }: InkProps) {
  const cutsLayersBelow = layers.some(({ booleanMode }) => BLEND_MODES[booleanMode] !== 'srcOver');
  return (
    <Group layer={cutsLayersBelow ? <Paint /> : undefined}>
      {layers.map((layer, index) => (
        <LayerFill key={index} layer={layer} {...props} />
      ))}
    </Group>
  );
}
