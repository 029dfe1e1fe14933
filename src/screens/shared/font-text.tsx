import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Font } from '@/core/font/types';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import { layoutParagraph } from '@/core/shaping/layout-paragraph';
import type { FeatureSwitches, ShapedGlyph } from '@/core/shaping/types';
import { useColors } from '@/ui/theme';

import { ShapedGlyphs } from './shaped-glyphs';

const LINE_HEIGHT_EM = 1.3;
/** Room around the text for marks and swashes that leave their line. */
const OVERFLOW_EM = 0.5;

interface FontTextProps {
  readonly font: Font;
  readonly text: string;
  /** The em size in points. */
  readonly fontSize: number;
  /** The default is the primary text color. */
  readonly color?: string | ((glyph: ShapedGlyph) => string);
  /** The color of characters that the font does not have yet. */
  readonly placeholderColor?: string;
  readonly showsColor?: boolean;
  readonly switches?: FeatureSwitches;
  readonly isCentered?: boolean;
  /** `shrink` keeps one line and scales it down to fit. */
  readonly overflow?: 'wrap' | 'shrink';
  readonly maxLineCount?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** Text set in `font` exactly as the exported font sets it. It fills the width of its parent. */
export function FontText({
  font,
  text,
  fontSize,
  color,
  placeholderColor,
  showsColor,
  switches,
  isCentered = false,
  overflow = 'wrap',
  maxLineCount,
  style,
}: FontTextProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { unitsPerEm, capHeight } = font.metrics;

  const columnWidth = (width / fontSize) * unitsPerEm;
  const wrapWidth = overflow === 'wrap' && width > 0 ? columnWidth : Infinity;
  const lines = layoutParagraph(buildLayoutRules(font), text, wrapWidth, switches).slice(
    0,
    maxLineCount,
  );
  // From here on, lengths are font units at `scale` points each.
  const textWidth = Math.max(columnWidth, ...lines.map((line) => line.width));
  const scale = width / textWidth;
  const height = lines.length * LINE_HEIGHT_EM * fontSize;
  const lineHeight = height / scale / lines.length;
  const margin = OVERFLOW_EM * fontSize;

  return (
    <View
      accessible
      role="img"
      aria-label={text}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[{ alignSelf: 'stretch', height }, style]}
    >
      {width > 0 && (
        <View style={{ position: 'absolute', left: -margin, top: -margin, pointerEvents: 'none' }}>
          <Svg width={width + 2 * margin} height={height + 2 * margin}>
            {lines.map((line, index) => {
              const x = isCentered ? (textWidth - line.width) / 2 : 0;
              const baseline = (index + 0.5) * lineHeight + capHeight * 0.42;
              return (
                <G
                  key={index}
                  transform={`matrix(${scale} 0 0 ${scale} ${margin + x * scale} ${margin + baseline * scale})`}
                >
                  <ShapedGlyphs
                    glyphs={line.glyphs}
                    unitsPerEm={unitsPerEm}
                    color={color ?? colors.textPrimary}
                    placeholderColor={placeholderColor ?? colors.placeholder}
                    showsColor={showsColor}
                  />
                </G>
              );
            })}
          </Svg>
        </View>
      )}
    </View>
  );
}
