import { ScrollView, View } from 'react-native';

import { getCharacterName } from '@/core/characters/character-names';
import { getGlyph } from '@/core/font/glyph-lookup';
import type { Font, Glyph, GlyphId } from '@/core/font/types';
import { GlyphTile } from '@/screens/shared/glyph-tile';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function getPartName({ codePoint, name }: Pick<Glyph, 'codePoint' | 'name'>): string {
  return codePoint === null ? name : getCharacterName(codePoint);
}

interface PartTilesProps {
  readonly font: Font;
  readonly glyphIds: readonly GlyphId[];
  /** Starts each tile's label: "Open" gives "Open acute accent". */
  readonly verb: string;
  readonly onPress: (glyphId: GlyphId) => void;
}

/** The parts of a glyph, each of which opens in the editor. */
export function PartTiles({ font, glyphIds, verb, onPress }: PartTilesProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.tiles}
    >
      {glyphIds.map((glyphId) => (
        <Touchable
          key={glyphId}
          accessibilityLabel={`${verb} ${getPartName(getGlyph(font, glyphId))}`}
          onPress={() => onPress(glyphId)}
        >
          <GlyphTile font={font} glyphId={glyphId} />
          <View style={styles.outline} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0, maxWidth: '52%' },
  tiles: { gap: 4, alignItems: 'center' },
  // An empty part shows only a faint template, so the outline is what makes it look tappable.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
