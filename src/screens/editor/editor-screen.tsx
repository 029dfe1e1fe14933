import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphId } from '@/core/font/types';
import { CompositionPanel } from '@/screens/composition/composition-panel';
import { StyleSwitcherSheet } from '@/screens/family/style-switcher-sheet';
import { useBackgroundOutline } from '@/screens/family/use-family';
import { goBackInProject } from '@/screens/shared/navigation';
import { NotFoundScreen } from '@/screens/shared/not-found-screen';
import { useFontSelector } from '@/store/session-context';
import { Screen } from '@/ui/screen';

import { GlyphCanvas } from './canvas/glyph-canvas';
import { EditorHeader } from './editor-header';
import { EditorMenu } from './editor-menu';
import { GlyphIdentitySheet } from './glyph-identity-sheet';
import { LayersSheet, useLayersSheetHeight } from './layers/layers-sheet';
import { hasSelection, MODE_CONTROLS } from './options/mode-controls';
import { OPTION_BAR_HEIGHT } from './options/option-bar';
import { Toolbar, TOOLBAR_HEIGHT, ToolNameFlash } from './toolbar';
import { useEditorMode } from './use-editor-mode';
import { useEditedGlyph, useEditorState, useGlyphEditor } from './use-glyph-editor';
import { useSpacingOnLeave } from './use-spacing-on-leave';
import { WordStrip } from './word-strip';

type SheetName = 'menu' | 'layers' | 'identity' | 'styles';

function openGlyph(glyphId: GlyphId): void {
  router.setParams({ glyphId });
}

function Editor({ glyphId }: { readonly glyphId: GlyphId }) {
  const editor = useGlyphEditor(glyphId);
  const { glyph, layer } = useEditedGlyph(editor);
  const { mode, tool, setMode } = useEditorMode(editor);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const showsAccessory = useEditorState(editor, (state) => hasSelection(state, layer));
  const layersSheetHeight = useLayersSheetHeight();
  const backgroundOutline = useBackgroundOutline(glyphId);
  useSpacingOnLeave(glyphId);

  function openLayers() {
    editor.resetTools();
    setOpenSheet('layers');
  }

  const { Options, Accessory } = MODE_CONTROLS[mode];
  const areLayersOpen = openSheet === 'layers';
  return (
    <Screen ground="surface">
      <EditorHeader
        editor={editor}
        onOpenGlyph={openGlyph}
        onOpenMenu={() => setOpenSheet('menu')}
      />
      {/* The composition panel shows a mark on letters. */}
      {!areLayersOpen && !glyph.isMark && <WordStrip glyphId={glyphId} />}
      {!areLayersOpen && (
        <CompositionPanel
          key={glyphId}
          glyphId={glyphId}
          isDrawingOver={mode !== 'attachments'}
          onDrawingOverChange={(isDrawingOver) => setMode(isDrawingOver ? tool : 'attachments')}
          onOpenGlyph={openGlyph}
        />
      )}
      <View style={styles.canvas}>
        <GlyphCanvas
          editor={editor}
          // Nodes and selections would hide the effect of a layer's color and mode.
          mode={areLayersOpen && mode !== 'attachments' ? 'brush' : mode}
          backdrop={backgroundOutline?.length ? backgroundOutline : undefined}
          showsAdvance
          accessory={showsAccessory && Accessory && <Accessory editor={editor} />}
          coveredHeight={areLayersOpen ? layersSheetHeight - OPTION_BAR_HEIGHT - TOOLBAR_HEIGHT : 0}
        />
        <ToolNameFlash mode={mode} />
      </View>
      <Options editor={editor} />
      <Toolbar
        mode={mode}
        layerId={glyph.layers.length > 1 ? layer.id : null}
        onSelectTool={setMode}
        onOpenLayers={openLayers}
      />
      <EditorMenu
        editor={editor}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onOpenGlyph={openGlyph}
        onEditIdentity={() => setOpenSheet('identity')}
        onSwitchStyle={() => setOpenSheet('styles')}
        onEditAttachments={() => setMode('attachments')}
      />
      <LayersSheet editor={editor} isOpen={areLayersOpen} onClose={closeSheet} />
      <GlyphIdentitySheet editor={editor} isOpen={openSheet === 'identity'} onClose={closeSheet} />
      <StyleSwitcherSheet glyphId={glyphId} isOpen={openSheet === 'styles'} onClose={closeSheet} />
    </Screen>
  );
}

export function EditorScreen() {
  const { glyphId } = useLocalSearchParams<{ glyphId: string }>();
  const projectId = useFontSelector((font) => font.id);
  const hasGlyph = useFontSelector((font) => Object.hasOwn(font.glyphs, glyphId));
  return (
    <>
      {/* The back swipe would take strokes that start at the edge. */}
      <Stack.Screen options={{ gestureEnabled: !hasGlyph }} />
      {hasGlyph ? (
        <Editor glyphId={glyphId} />
      ) : (
        <NotFoundScreen
          title="This glyph isn’t here"
          message="It may have been deleted from the font."
          backLabel="Back to the glyphs"
          onBack={() => goBackInProject(projectId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
