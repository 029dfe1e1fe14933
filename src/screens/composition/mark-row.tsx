import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeCharacter } from '@/core/characters/character-names';
import { createMarkPreview, listMarkBases } from '@/core/font/composition/mark-previews';
import { getGlyphStatus } from '@/core/font/composition/missing-parts';
import type { GlyphId } from '@/core/font/types';
import { FontText } from '@/screens/shared/font-text';
import { useFont } from '@/store/session-context';

import { AnchorSheet } from './anchor-sheet';
import { PanelAction, PanelMessage, PanelRow } from './panel-row';

const PREVIEW_FONT_SIZE = 32;

/** The mark on several letters, updated with each stroke. */
export function MarkRow({ glyphId }: { readonly glyphId: GlyphId }) {
  const font = useFont();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (getGlyphStatus(font, glyphId) === 'empty') {
    const letter = describeCharacter(listMarkBases(font, glyphId)[0]!);
    return (
      <PanelRow>
        <PanelMessage>{`Draw only the mark, where it sits on ${letter}. It is then added to your other letters too.`}</PanelMessage>
      </PanelRow>
    );
  }
  const preview = createMarkPreview(font, glyphId);
  return (
    <PanelRow>
      {preview ? (
        <View style={styles.preview}>
          <FontText {...preview} fontSize={PREVIEW_FONT_SIZE} overflow="shrink" />
        </View>
      ) : (
        <PanelMessage>This mark is pinned to letters by its anchor.</PanelMessage>
      )}
      <PanelAction
        label="Adjust"
        accessibilityLabel="Adjust anchors"
        onPress={() => setSheetOpen(true)}
      />
      <AnchorSheet glyphId={glyphId} isOpen={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </PanelRow>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, paddingTop: 6 } });
