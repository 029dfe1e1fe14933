import { View } from 'react-native';

import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { Font, GlyphId } from '@/core/font/types';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { GlyphThumbnail } from './glyph-thumbnail';
import { getTemplateText } from './template-text';

const TILE_SIZE = 44;
const THUMBNAIL_SIZE = 34;

/** A small glyph on a square of its own, for rows and sheets. */
export function GlyphTile({ font, glyphId }: { readonly font: Font; readonly glyphId: GlyphId }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <GlyphThumbnail
        glyph={resolveGlyph(font, glyphId)}
        metrics={font.metrics}
        size={THUMBNAIL_SIZE}
        templateText={getTemplateText(font, glyphId)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.cell,
    backgroundColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
