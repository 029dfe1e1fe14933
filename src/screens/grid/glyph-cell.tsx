import Link2 from 'lucide-react-native/icons/link-2';
import { View } from 'react-native';

import { getDisplayCharacter } from '@/core/characters/properties';
import { listMissingParts } from '@/core/font/composition/missing-parts';
import { getGlyphLabel, isSpaceGlyph } from '@/core/font/glyph-lookup';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { Font, GlyphId } from '@/core/font/types';
import { GlyphThumbnail } from '@/screens/shared/glyph-thumbnail';
import { getTemplateText } from '@/screens/shared/template-text';
import { useFontSelector } from '@/store/session-context';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const CELL_GAP = 6;
const THUMBNAIL_SIZE = 46;
const SMALL_THUMBNAIL_SIZE = 32;

interface GlyphCellProps {
  readonly glyphId: GlyphId;
  /** Marks the cell that the grid has just scrolled to. */
  readonly isHighlighted: boolean;
  readonly onOpen: (glyphId: GlyphId) => void;
  readonly onShowActions: (glyphId: GlyphId) => void;
}

/** The next part to draw for a glyph that the app builds, or an empty string. */
function getMissingPartLabel(font: Font, glyphId: GlyphId): string {
  const codePoint = listMissingParts(font, glyphId)[0];
  return codePoint === undefined ? '' : getDisplayCharacter(codePoint);
}

/** Subscribes to its own glyph only, so that an edit re-renders no other cell. */
export function GlyphCell({ glyphId, isHighlighted, onOpen, onShowActions }: GlyphCellProps) {
  const colors = useColors();
  const styles = useStyles();
  // The glyph is gone for one render after its deletion, until the list drops this cell.
  const glyph = useFontSelector((font) => font.glyphs[glyphId] && resolveGlyph(font, glyphId));
  const templateText = useFontSelector(
    (font) => font.glyphs[glyphId] && getTemplateText(font, glyphId),
  );
  const missingPart = useFontSelector(
    (font) => font.glyphs[glyphId] && getMissingPartLabel(font, glyphId),
  );
  const metrics = useFontSelector((font) => font.metrics);
  if (!glyph) return null;

  const label = getGlyphLabel(glyph);
  const isEmpty = glyph.status === 'empty' && !isSpaceGlyph(glyph);
  return (
    <Touchable
      accessibilityLabel={isSpaceGlyph(glyph) ? label : `${label}, ${glyph.status}`}
      accessibilityHint={missingPart ? `Draw ${missingPart} to build it` : undefined}
      accessibilityActions={[{ name: 'longpress', label: 'Clear or delete' }]}
      onAccessibilityAction={() => onShowActions(glyphId)}
      onPress={() => onOpen(glyphId)}
      onLongPress={() => onShowActions(glyphId)}
      style={[styles.cell, isEmpty && styles.emptyCell, isHighlighted && styles.highlightedCell]}
    >
      {missingPart ? (
        <Text
          variant="tiny"
          color="textSecondary"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.missingPart}
        >
          Needs {missingPart}
        </Text>
      ) : null}
      <GlyphThumbnail
        glyph={glyph}
        metrics={metrics}
        size={missingPart ? SMALL_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
        templateText={templateText}
      />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {glyph.status === 'built' && (
        <View style={styles.builtBadge}>
          <Link2 size={12} color={colors.accent} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    height: 80,
    margin: CELL_GAP / 2,
    paddingTop: 7,
    alignItems: 'center',
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  emptyCell: { borderColor: colors.fill, backgroundColor: colors.background },
  highlightedCell: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  label: { fontSize: 12, lineHeight: 20, paddingHorizontal: 4, minWidth: 32, textAlign: 'center' },
  missingPart: { marginTop: -4, lineHeight: 18, paddingHorizontal: 2 },
  builtBadge: { position: 'absolute', right: 5, bottom: 9 },
}));
