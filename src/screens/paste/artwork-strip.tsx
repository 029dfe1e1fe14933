import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { getGlyphLabel } from '@/core/font/glyph-lookup';
import type { FontMetrics } from '@/core/font/types';
import { getWidth } from '@/core/formats/svg/extents';
import type { Placement } from '@/core/formats/svg/placement';
import type { Artwork } from '@/core/formats/svg/types';
import { clamp } from '@/core/runtime/clamp';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { ArtworkPreview, getPreviewScale } from './artwork-preview';

const PREVIEW_HEIGHT = 88;
const MIN_CELL_WIDTH = 64;
const MAX_CELL_WIDTH = 240;
const CELL_PADDING = 10;

export interface StripItem {
  readonly artwork: Artwork;
  /** The position in the list of all drawings. */
  readonly index: number;
  /** The position among the unnamed drawings, from 1. */
  readonly number: number;
}

interface ArtworkStripProps {
  readonly items: readonly StripItem[];
  readonly placement: Placement;
  readonly metrics: FontMetrics;
  /** The `index` of the item to keep in view. */
  readonly visibleIndex: number | undefined;
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number) => void;
}

function getCaption({ target, isDuplicate }: Artwork): string {
  if (!target) return '?';
  return isDuplicate ? `${getGlyphLabel(target)} again` : getGlyphLabel(target);
}

/** One row of drawings on continuous guides, each above the character that it receives. */
export function ArtworkStrip({
  items,
  placement,
  metrics,
  visibleIndex,
  selectedIndex,
  onSelect,
}: ArtworkStripProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<StripItem>>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const scale = placement.scale * getPreviewScale(metrics, PREVIEW_HEIGHT);
  const widths = items.map(({ artwork }) => {
    const width = Math.round(getWidth(artwork.bounds) * scale) + 2 * CELL_PADDING;
    return clamp(width, MIN_CELL_WIDTH, MAX_CELL_WIDTH);
  });
  const getOffset = (position: number) =>
    widths.slice(0, position).reduce((sum, width) => sum + width, 0);

  const visiblePosition = items.findIndex(({ index }) => index === visibleIndex);
  useEffect(() => {
    if (!hasLayout || visiblePosition < 0) return;
    listRef.current?.scrollToIndex({ index: visiblePosition, viewPosition: 0.5 });
  }, [hasLayout, visiblePosition]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={items}
      keyExtractor={({ index }) => String(index)}
      keyboardShouldPersistTaps="handled"
      getItemLayout={(_, index) => ({ index, length: widths[index]!, offset: getOffset(index) })}
      onLayout={() => setHasLayout(true)}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: { artwork, index, number }, index: position }) => {
        const isPasted = artwork.target !== null && !artwork.isDuplicate;
        return (
          <Touchable
            accessibilityLabel={`Outline ${number}: ${artwork.target ? getCaption(artwork) : 'no character'}`}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.cell, index === selectedIndex && styles.selectedCell]}
          >
            <ArtworkPreview
              artwork={artwork}
              placement={placement}
              metrics={metrics}
              width={widths[position]!}
              height={PREVIEW_HEIGHT}
            />
            <View style={[styles.badge, isPasted && styles.assignedBadge]}>
              <Text
                variant={artwork.isDuplicate ? 'tiny' : 'label'}
                color={isPasted ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {getCaption(artwork)}
              </Text>
            </View>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { borderRadius: RADII.card, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
  cell: { alignItems: 'center', paddingBottom: 10, borderRadius: RADII.cell },
  selectedCell: { backgroundColor: colors.accentSubtle },
  badge: {
    minWidth: 32,
    minHeight: 28,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  assignedBadge: { backgroundColor: colors.accent },
}));
