import Svg, { G, Path } from 'react-native-svg';

import type { PreviewLine } from '@/store/project-preview';
import { useColors } from '@/ui/theme';

/** The vertical extent that is always shown, in units per 1000 em, so that cards share a size. */
const FRAME_TOP = 950;
const FRAME_BOTTOM = -300;

interface PreviewLineViewProps {
  readonly line: PreviewLine;
  readonly height: number;
}

/** Draws a stored preview line, shrunk if needed to fit the width of its parent. */
export function PreviewLineView({ line, height }: PreviewLineViewProps) {
  const colors = useColors();
  const { xMin, xMax, yMin, yMax } = line.bounds;
  const top = Math.max(FRAME_TOP, yMax);
  const bottom = Math.min(FRAME_BOTTOM, yMin);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`${xMin} ${-top} ${Math.max(1, xMax - xMin)} ${top - bottom}`}
      preserveAspectRatio="xMinYMid meet"
    >
      <G transform="scale(1 -1)">
        {line.paths.map(({ data, color }, index) => (
          <Path key={index} d={data} fill={color ?? colors.textPrimary} />
        ))}
      </G>
    </Svg>
  );
}
