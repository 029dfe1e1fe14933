import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { DEFAULT_METRICS } from '@/core/font/create-font';
import { uniteShapes } from '@/core/font/layer-resolution';
import { formatSvgPath } from '@/core/geometry/svg-path';
import { computeOnce } from '@/core/runtime/compute-once';
import { drawCenterLines } from '@/core/sample/draw-center-lines';
import { LOWERCASE } from '@/core/sample/lowercase';
import { UPPERCASE } from '@/core/sample/uppercase';
import { useColors } from '@/ui/theme';

const { capHeight, xHeight, descender } = DEFAULT_METRICS;
const GUIDE_HEIGHTS = [capHeight, xHeight, 0, descender];
/** Far beyond the view box, so that the guides reach the edges of any screen. */
const GUIDE_EXTENT = 20_000;
const SECOND_LETTER_X = 620;
const VIEW_BOX = '-70 -740 1300 1000';

/** "A" and "g" of the sample font, drawn by the Brush. */
const getLetters = computeOnce(() => {
  const [first = [], second = []] = [UPPERCASE.A, LOWERCASE.g].map((pathData = '') =>
    uniteShapes(drawCenterLines(pathData, false), 1),
  );
  const nodes = second.flatMap(({ points }) => points.filter(({ type }) => type === 'on'));
  return { filledPath: formatSvgPath(first), outlinedPath: formatSvgPath(second), nodes };
});

/** A finished letter beside one that is being edited, on the editor's guides. */
export function WelcomeIllustration() {
  const colors = useColors();
  const { filledPath, outlinedPath, nodes } = getLetters();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <G transform="scale(1 -1)">
          {GUIDE_HEIGHTS.map((y) => (
            <Line
              key={y}
              x1={-GUIDE_EXTENT}
              x2={GUIDE_EXTENT}
              y1={y}
              y2={y}
              stroke={colors.guide}
              strokeWidth={y === 0 ? 5 : 2.5}
            />
          ))}
          <Path d={filledPath} fill={colors.textPrimary} />
          <G transform={`translate(${SECOND_LETTER_X} 0)`} stroke={colors.accent} strokeWidth={5}>
            <Path d={outlinedPath} fill={colors.accentSubtle} />
            {nodes.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={11} fill={colors.surface} />
            ))}
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 120, maxHeight: 320 } });
