import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GlyphId } from '@/core/font/types';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { CELL_GAP, GlyphCell } from './glyph-cell';

const MIN_COLUMN_WIDTH = 70;
const LIST_PADDING = SCREEN_MARGIN - CELL_GAP / 2;
/** Lets the last row scroll clear of the Quick draw offer, also with large text. */
const BOTTOM_PADDING = 152;

interface GlyphListProps {
  readonly glyphIds: readonly GlyphId[];
  /** The list scrolls to this glyph and highlights it. */
  readonly highlightedId: GlyphId | null;
  readonly emptyState: ReactElement;
  readonly onOpen: (glyphId: GlyphId) => void;
  readonly onShowActions: (glyphId: GlyphId) => void;
}

export function GlyphList({
  glyphIds,
  highlightedId,
  emptyState,
  onOpen,
  onShowActions,
}: GlyphListProps) {
  const listRef = useRef<FlashListRef<GlyphId>>(null);
  const { width } = useWindowDimensions();
  const highlightedIndex = highlightedId === null ? -1 : glyphIds.indexOf(highlightedId);
  useEffect(() => {
    if (highlightedIndex >= 0)
      void listRef.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.4 });
  }, [highlightedIndex]);

  return (
    <FlashList
      ref={listRef}
      data={glyphIds}
      keyExtractor={(glyphId) => glyphId}
      numColumns={Math.floor((width - 2 * LIST_PADDING) / MIN_COLUMN_WIDTH)}
      renderItem={({ item }) => (
        <GlyphCell
          glyphId={item}
          isHighlighted={item === highlightedId}
          onOpen={onOpen}
          onShowActions={onShowActions}
        />
      )}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: 48 },
  content: { paddingHorizontal: LIST_PADDING, paddingBottom: BOTTOM_PADDING },
});
