import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, View } from 'react-native';

import { formatCodePoint } from '@/core/characters/production-names';
import { getGlyphLabel, listSortedGlyphs } from '@/core/font/glyph-lookup';
import type { GlyphId } from '@/core/font/types';
import { goBackInProject } from '@/screens/shared/navigation';
import { UndoButtons } from '@/screens/shared/undo-buttons';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';

import { useEditedGlyph, type EditorProps } from './use-glyph-editor';

const MAX_TITLE_SCALE = 1.15;

interface EditorHeaderProps extends EditorProps {
  readonly onOpenGlyph: (glyphId: GlyphId) => void;
  readonly onOpenMenu: () => void;
}

export function EditorHeader({ editor, onOpenGlyph, onOpenMenu }: EditorHeaderProps) {
  const { font, glyph } = useEditedGlyph(editor);
  const glyphs = listSortedGlyphs(font);
  const index = glyphs.indexOf(glyph);
  const previous = glyphs[index - 1];
  const next = glyphs[index + 1];
  const kindLabel = { base: 'No character', ligature: 'Ligature', alternate: 'Alternate' }[
    glyph.kind
  ];
  return (
    <View style={styles.header}>
      <IconButton
        icon={LayoutGrid}
        accessibilityLabel="Back"
        onPress={() => goBackInProject(font.id)}
      />
      <IconButton icon={Ellipsis} accessibilityLabel="More" onPress={onOpenMenu} />
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          color="accent"
          accessibilityLabel="Previous glyph"
          isDisabled={!previous}
          onPress={() => previous && onOpenGlyph(previous.id)}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="headline"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {getGlyphLabel(glyph)}
          </Text>
          <Text
            variant="tiny"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {glyph.codePoint === null ? kindLabel : formatCodePoint(glyph.codePoint)}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          color="accent"
          accessibilityLabel="Next glyph"
          isDisabled={!next}
          onPress={() => next && onOpenGlyph(next.id)}
        />
      </View>
      <UndoButtons scope={editor.undoScope} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: 56, paddingHorizontal: '1%' },
  pager: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // A fixed width keeps the arrows under the thumb from one glyph to the next.
  titles: { width: 76, flexShrink: 1 },
});
