import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import type { Font, FontMetrics } from '@/core/font/types';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import { shapeText } from '@/core/shaping/shape-text';
import { ShapedGlyphs } from '@/screens/shared/shaped-glyphs';
import { formatNumber } from '@/ui/format';
import { useColors } from '@/ui/theme';

const HEIGHT = 156;
const PADDING = 16;
const LABEL_WIDTH = 44;
const LABEL_HEIGHT = 11;

function getSampleText({ characterSets }: Font): string {
  if (characterSets.some((id) => id !== 'kana' && id !== 'thai')) return 'Hxdg';
  return characterSets.includes('thai') ? 'กปีญ' : 'あア';
}

/** Moves labels, given from top to bottom, down until none overlaps the one above it. */
function separateLabels(positions: readonly number[]): number[] {
  let previous = -Infinity;
  return positions.map((position) => (previous = Math.max(position, previous + LABEL_HEIGHT)));
}

interface MetricsDiagramProps {
  readonly font: Font;
  /** The font's metrics with the values being typed. */
  readonly metrics: FontMetrics;
}

export function MetricsDiagram({ font, metrics }: MetricsDiagramProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { ascender, capHeight, xHeight, descender } = metrics;
  const heights = [...new Set([ascender, capHeight, xHeight, 0, descender])].sort(
    (first, second) => second - first,
  );
  const top = Math.max(ascender, capHeight);

  const glyphs = shapeText(buildLayoutRules(font), getSampleText(font));
  const textWidth = glyphs.reduce((sum, glyph) => sum + glyph.advance, 1);
  const lineWidth = width - LABEL_WIDTH;
  const scale = Math.min((HEIGHT - 2 * PADDING) / (top - descender), lineWidth / textWidth);
  const baseline = HEIGHT / 2 + ((top + descender) / 2) * scale;
  const linePositions = heights.map((height) => baseline - height * scale);

  return (
    <View
      accessible
      role="img"
      aria-label={`Guides at ${heights.join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {lineWidth > 0 && (
        <Svg width={width} height={HEIGHT}>
          {linePositions.map((y, index) => (
            <Line
              key={index}
              x1={0}
              x2={lineWidth}
              y1={y}
              y2={y}
              stroke={colors.guide}
              strokeWidth={heights[index] === 0 ? 1.5 : 1}
            />
          ))}
          {separateLabels(linePositions).map((y, index) => (
            <SvgText
              key={index}
              x={width}
              y={y + 4}
              textAnchor="end"
              fontFamily="sans-serif"
              fontSize={11}
              fill={colors.textSecondary}
            >
              {formatNumber(heights[index] ?? 0)}
            </SvgText>
          ))}
          <G
            transform={`matrix(${scale} 0 0 ${scale} ${(lineWidth - textWidth * scale) / 2} ${baseline})`}
          >
            <ShapedGlyphs
              glyphs={glyphs}
              unitsPerEm={metrics.unitsPerEm}
              color={colors.textPrimary}
              placeholderColor={colors.placeholder}
            />
          </G>
        </Svg>
      )}
    </View>
  );
}
