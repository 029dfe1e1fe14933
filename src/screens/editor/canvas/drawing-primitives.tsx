/** Skia elements in font units whose line widths and marker sizes are screen points. */
import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { DashPathEffect, Group, Path, Points } from 'react-native-skia';

import type { Bounds, Outline, Point } from '@/core/geometry/types';
import type { Viewport } from '@/core/tools/viewport';
import { getPathData } from '@/screens/shared/glyph-paths';
import type { Colors } from '@/ui/tokens';

/** Skia has its own reconciler, which React contexts do not reach, so these come as props. */
export interface SceneProps {
  readonly viewport: DerivedValue<Viewport>;
  readonly colors: Colors;
}

type ViewportProp = Pick<SceneProps, 'viewport'>;

/** Path data that draws nothing. */
export const EMPTY_PATH = 'M0 0';

export function formatOutlinePath(outline: Outline): string {
  return getPathData(outline) || EMPTY_PATH;
}

export function formatBoundsPath({ xMin, yMin, xMax, yMax }: Bounds): string {
  return `M${xMin} ${yMin}H${xMax}V${yMax}H${xMin}Z`;
}

export function FontSpace({ viewport, children }: ViewportProp & { readonly children: ReactNode }) {
  const transform = useDerivedValue(() => {
    const { zoom, originX, originY } = viewport.get();
    return [{ translateX: originX }, { translateY: originY }, { scaleX: zoom }, { scaleY: -zoom }];
  });
  return <Group transform={transform}>{children}</Group>;
}

interface HairlineProps extends ViewportProp {
  readonly path: string;
  readonly color: string;
  readonly width?: number;
  readonly opacity?: number;
  readonly isDashed?: boolean;
}

function Dashes({ viewport }: ViewportProp) {
  const intervals = useDerivedValue(() => [4 / viewport.get().zoom, 4 / viewport.get().zoom]);
  return <DashPathEffect intervals={intervals} />;
}

export function Hairline({
  viewport,
  path,
  color,
  width = 1,
  opacity = 1,
  isDashed,
}: HairlineProps) {
  const strokeWidth = useDerivedValue(() => width / viewport.get().zoom);
  return (
    <Path
      path={path}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeJoin="round"
      color={color}
      opacity={opacity}
    >
      {isDashed && <Dashes viewport={viewport} />}
    </Path>
  );
}

interface MarkersProps extends ViewportProp {
  readonly points: readonly Point[];
  readonly shape: 'round' | 'square';
  readonly size: number;
  readonly fill: string;
  readonly border: string;
}

const MARKER_BORDER_WIDTH = 1.5;

/** Any number of markers in two draw calls: each point is the cap of a wide stroke. */
export function Markers({ viewport, points, shape, size, fill, border }: MarkersProps) {
  const outerSize = useDerivedValue(() => size / viewport.get().zoom);
  const innerSize = useDerivedValue(() => (size - 2 * MARKER_BORDER_WIDTH) / viewport.get().zoom);
  if (points.length === 0) return null;
  const positions = points.map(({ x, y }) => ({ x, y }));
  return (
    <Group style="stroke" strokeCap={shape}>
      <Points points={positions} mode="points" strokeWidth={outerSize} color={border} />
      <Points points={positions} mode="points" strokeWidth={innerSize} color={fill} />
    </Group>
  );
}
