import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Circle, Group } from 'react-native-skia';

import type { Point } from '@/core/geometry/types';
import { convertToCanvas, placeLoupe, type Size } from '@/core/tools/viewport';

import { FontSpace, type SceneProps } from './drawing-primitives';

const RADIUS = 52;
const MAGNIFICATION = 2.5;
const CLIP = {
  rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
  rx: RADIUS,
  ry: RADIUS,
};

interface LoupeProps extends SceneProps {
  readonly target: Point;
  readonly canvasSize: Size;
  /** Draws the scene in font units, for the loupe's own viewport. */
  readonly renderScene: (viewport: SceneProps['viewport']) => ReactNode;
}

/** A magnified view of what the finger covers. */
export function Loupe({ viewport, colors, target, canvasSize, renderScene }: LoupeProps) {
  const { x, y } = target;
  const placement = useDerivedValue(() => {
    const center = placeLoupe(convertToCanvas(viewport.get(), { x, y }), RADIUS, canvasSize);
    return [{ translateX: center.x }, { translateY: center.y }];
  });
  const magnifiedViewport = useDerivedValue(() => {
    const zoom = viewport.get().zoom * MAGNIFICATION;
    return { zoom, originX: -x * zoom, originY: y * zoom };
  });
  return (
    <Group transform={placement}>
      <Circle cx={0} cy={0} r={RADIUS} color={colors.surface} />
      <Group clip={CLIP}>
        <FontSpace viewport={magnifiedViewport}>{renderScene(magnifiedViewport)}</FontSpace>
      </Group>
      <Circle
        cx={0}
        cy={0}
        r={RADIUS}
        style="stroke"
        strokeWidth={2}
        color={colors.textSecondary}
      />
    </Group>
  );
}
