import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clamp } from '@/core/runtime/clamp';
import { createThemedStyles } from '@/ui/theme';

import type { ViewportProps } from './use-viewport';
import type { Edge } from './width-handles';

interface SideShadesProps extends ViewportProps {
  readonly edges: Readonly<Record<Edge, number>>;
  readonly canvasWidth: number;
}

function Shade({ viewport, edges, canvasWidth, edge }: SideShadesProps & { readonly edge: Edge }) {
  const styles = useStyles();
  const x = edges[edge];
  const position = useAnimatedStyle(() => {
    const { zoom, originX } = viewport.get();
    const boundary = clamp(originX + x * zoom, 0, canvasWidth);
    return { transform: [{ translateX: edge === 'left' ? boundary - canvasWidth : boundary }] };
  });
  return <Animated.View style={[styles.shade, position]} />;
}

/** Shades what lies outside the advance width. */
export function SideShades(props: SideShadesProps) {
  return (
    <>
      <Shade {...props} edge="left" />
      <Shade {...props} edge="right" />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shade: { position: 'absolute', inset: 0, backgroundColor: colors.background, opacity: 0.6 },
}));
