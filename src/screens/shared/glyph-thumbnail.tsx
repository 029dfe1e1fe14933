import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getDisplayCharacter } from '@/core/characters/properties';
import { isSpaceGlyph } from '@/core/font/glyph-lookup';
import type { ResolvedGlyph } from '@/core/font/resolved-types';
import type { FontMetrics } from '@/core/font/types';
import type { Bounds } from '@/core/geometry/types';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';

import { GlyphPaths } from './glyph-paths';

const OPEN_BOX = '\u2423';
/** The system font's size, as a share of the thumbnail, at which templates match drawn letters. */
const TEMPLATE_SCALE = 0.82;

interface GlyphThumbnailProps {
  readonly glyph: ResolvedGlyph;
  readonly metrics: FontMetrics;
  /** The side of the square, in points. */
  readonly size: number;
  readonly color?: ColorName;
  /** Shown faintly while the glyph is empty. The default is its character. */
  readonly templateText?: string;
}

/** A glyph in a square, on a baseline common to all thumbnails, or its faint template. */
export function GlyphThumbnail({
  glyph,
  metrics,
  size,
  color = 'textPrimary',
  templateText,
}: GlyphThumbnailProps) {
  const colors = useColors();
  if (!glyph.bounds) {
    const text = templateText ?? getTemplateText(glyph);
    const fontSize = (size * TEMPLATE_SCALE) / Math.max(1, templateText ? text.length / 2 : 1);
    return (
      <View aria-hidden style={[styles.template, { width: size, height: size }]}>
        <Text
          color="placeholder"
          isCentered
          allowFontScaling={false}
          style={{ fontSize, lineHeight: size * 1.4, width: size * 2 }}
        >
          {text}
        </Text>
      </View>
    );
  }

  const centerX = (glyph.bounds.xMin + glyph.bounds.xMax) / 2;
  const frame = getSquareFrame(glyph.bounds, metrics);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${centerX - frame.side / 2} ${-frame.top} ${frame.side} ${frame.side}`}
    >
      {glyph.isMark && (
        <Circle
          cx={centerX}
          cy={-metrics.xHeight / 2}
          r={metrics.xHeight * 0.42}
          fill="none"
          stroke={colors.placeholder}
          strokeWidth={metrics.xHeight / 12}
          strokeLinecap="round"
          strokeDasharray={[1, metrics.xHeight * 0.218]}
        />
      )}
      <GlyphPaths glyph={glyph} color={colors[color]} />
    </Svg>
  );
}

function getTemplateText(glyph: ResolvedGlyph): string {
  if (glyph.codePoint === null) return '';
  return isSpaceGlyph(glyph) ? OPEN_BOX : getDisplayCharacter(glyph.codePoint);
}

/** The square from descender to ascender, enlarged when the outline does not fit into it. */
function getSquareFrame(bounds: Bounds, metrics: FontMetrics): { side: number; top: number } {
  const margin = (metrics.ascender - metrics.descender) * 0.05;
  const yMin = Math.min(bounds.yMin, metrics.descender - margin);
  const yMax = Math.max(bounds.yMax, metrics.ascender + margin);
  const side = Math.max(bounds.xMax - bounds.xMin, yMax - yMin);
  return { side, top: (yMin + yMax + side) / 2 };
}

const styles = StyleSheet.create({ template: { alignItems: 'center', justifyContent: 'center' } });
