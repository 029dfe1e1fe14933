import { useWindowDimensions, View } from 'react-native';

import { getCharacterName } from '@/core/characters/character-names';
import { hasDrawing } from '@/core/font/glyph-lookup';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { Font, Glyph } from '@/core/font/types';
import { GlyphThumbnail } from '@/screens/shared/glyph-thumbnail';
import { createThemedStyles } from '@/ui/theme';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const TILE_GAP = 6;
const THUMBNAIL_SIZE = 32;

interface LetterStripProps {
  readonly font: Font;
  readonly glyphs: readonly Glyph[];
  readonly currentIndex: number;
  readonly onSelect: (index: number) => void;
}

/** The current letter among its neighbors; as many as fit. */
export function LetterStrip({ font, glyphs, currentIndex, onSelect }: LetterStripProps) {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const tileCount = Math.floor((width + TILE_GAP) / (MIN_TOUCH_SIZE + TILE_GAP));
  const centeredStart = currentIndex - Math.floor(tileCount / 2);
  const start = Math.max(0, Math.min(centeredStart, glyphs.length - tileCount));
  return (
    <View style={styles.strip}>
      {glyphs.slice(start, start + tileCount).map((glyph, offset) => {
        const isCurrent = start + offset === currentIndex;
        const name = getCharacterName(glyph.codePoint ?? 0);
        return (
          <Touchable
            key={glyph.id}
            accessibilityLabel={`${name}, ${hasDrawing(glyph) ? 'drawn' : 'not drawn yet'}`}
            aria-selected={isCurrent}
            onPress={() => onSelect(start + offset)}
            style={[styles.tile, isCurrent && styles.currentTile]}
          >
            <GlyphThumbnail
              glyph={resolveGlyph(font, glyph.id)}
              metrics={font.metrics}
              size={THUMBNAIL_SIZE}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: TILE_GAP },
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.cell,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  currentTile: { borderColor: colors.accent },
}));
