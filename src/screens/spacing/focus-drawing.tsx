import Svg, { G, Line as SvgLine, Rect } from 'react-native-svg';

import type { FontMetrics } from '@/core/font/types';
import { isMarkGlyph, type PreviewedGlyph } from '@/core/spacing/preview';
import { ShapedGlyphs } from '@/screens/shared/shaped-glyphs';
import { useColors } from '@/ui/theme';
import { MIN_TOUCH_SIZE } from '@/ui/tokens';

import type { FocusGeometry } from './focus-geometry';

const UNSELECTED_OPACITY = 0.34;
const BAND_OPACITY = 0.2;
/** Points: the bands run from the middle of the top handles to the middle of the gap handles. */
const BAND_TOP = MIN_TOUCH_SIZE / 2;
/** Points: the band of a pair without kerning still marks the gap. */
const MIN_BAND_WIDTH = 2;

interface FocusDrawingProps {
  readonly glyphs: readonly PreviewedGlyph[];
  readonly first: PreviewedGlyph;
  /** The glyph after the selected gap; `null` when `first` itself is selected. */
  readonly second: PreviewedGlyph | null;
  readonly metrics: FontMetrics;
  readonly geometry: FocusGeometry;
  /** Points from the left edge to the start of the line. */
  readonly lineX: number;
}

/** The enlarged glyphs, with a band for the selected gap's kerning or glyph's side bearings. */
export function FocusDrawing({
  glyphs,
  first,
  second,
  metrics,
  geometry,
  lineX,
}: FocusDrawingProps) {
  const colors = useColors();
  const { width, height, scale, baselineY, gapRowY } = geometry;
  const advanceEnd = first.startX + first.advance - first.kerning;
  const bounds = first.glyph?.bounds;
  const paint = {
    unitsPerEm: metrics.unitsPerEm,
    color: colors.textPrimary,
    placeholderColor: colors.placeholder,
  };

  function renderBand(start: number, end: number, color: string) {
    const bandWidth = Math.max(Math.abs(end - start) * scale, MIN_BAND_WIDTH);
    return (
      <Rect
        x={lineX + ((start + end) / 2) * scale - bandWidth / 2}
        y={BAND_TOP}
        width={bandWidth}
        height={second ? gapRowY : gapRowY - BAND_TOP / 2}
        fill={color}
        opacity={BAND_OPACITY}
      />
    );
  }

  let endIndex = glyphs.indexOf(second ?? first) + 1;
  while (glyphs[endIndex] && isMarkGlyph(glyphs[endIndex]!)) endIndex++;
  const selectedGlyphs = glyphs.slice(glyphs.indexOf(first), endIndex);
  const margin = 2 * metrics.unitsPerEm * scale;
  const otherGlyphs = glyphs.filter((glyph) => {
    const x = lineX + glyph.x * scale;
    return x > -margin && x < width + margin && !selectedGlyphs.includes(glyph);
  });

  return (
    <Svg aria-hidden width={width} height={height}>
      <SvgLine x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.guide} />
      {second &&
        renderBand(advanceEnd, second.startX, colors[first.kerning < 0 ? 'negative' : 'accent'])}
      {!second && bounds && renderBand(first.startX, first.x + bounds.xMin, colors.accent)}
      {!second &&
        renderBand(bounds ? first.x + bounds.xMax : first.startX, advanceEnd, colors.accent)}
      <G transform={`translate(${lineX} ${baselineY}) scale(${scale})`}>
        <G opacity={UNSELECTED_OPACITY}>
          <ShapedGlyphs glyphs={otherGlyphs} {...paint} />
        </G>
        <ShapedGlyphs glyphs={selectedGlyphs} {...paint} />
      </G>
    </Svg>
  );
}
