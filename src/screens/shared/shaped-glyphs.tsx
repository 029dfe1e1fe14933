import { Text as SvgText } from 'react-native-svg';

import type { ShapedGlyph } from '@/core/shaping/types';

import { GlyphPaths } from './glyph-paths';

/** Slightly below the em size, so that a wide system letter stays within its advance. */
const PLACEHOLDER_SIZE_EM = 0.95;

interface ShapedGlyphsProps {
  readonly glyphs: readonly ShapedGlyph[];
  readonly unitsPerEm: number;
  readonly color: string | ((glyph: ShapedGlyph) => string);
  readonly placeholderColor: string;
  readonly showsColor?: boolean;
}

function isPlaceholderMark(shaped: ShapedGlyph | undefined): boolean {
  return shaped?.glyph === null && shaped.advance === 0;
}

/**
 * Draws one shaped line inside an `Svg` whose units are font units and whose y = 0 is the baseline.
 * A character that the font lacks is drawn in the system font.
 */
export function ShapedGlyphs({
  glyphs,
  unitsPerEm,
  color,
  placeholderColor,
  showsColor,
}: ShapedGlyphsProps) {
  return glyphs.map((shaped, index) => {
    if (shaped.glyph) {
      return (
        <GlyphPaths
          key={index}
          glyph={shaped.glyph}
          x={shaped.x}
          y={shaped.y}
          color={typeof color === 'string' ? color : color(shaped)}
          showsColor={showsColor}
        />
      );
    }
    // The system font positions a mark only when it is in the same text as its letter.
    if (isPlaceholderMark(shaped) && glyphs[index - 1]?.glyph === null) return null;
    let text = shaped.text;
    for (let markIndex = index + 1; isPlaceholderMark(glyphs[markIndex]); markIndex++)
      text += glyphs[markIndex]!.text;
    return (
      <SvgText
        key={index}
        x={shaped.x + shaped.advance / 2}
        textAnchor="middle"
        fontFamily="sans-serif"
        fontSize={unitsPerEm * PLACEHOLDER_SIZE_EM}
        fill={placeholderColor}
      >
        {text}
      </SvgText>
    );
  });
}
