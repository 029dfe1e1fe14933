import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGuides } from '@/core/font/composition/guides';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { Outline } from '@/core/geometry/types';
import { getStrokeStyle } from '@/core/tools/stroke-input';
import { getTemplate } from '@/core/tools/template';
import { isStrokeTool } from '@/core/tools/tool-states';
import { getViewBounds } from '@/core/tools/view-bounds';
import type { Size } from '@/core/tools/viewport';
import { IconButton } from '@/ui/icon-button';
import { createThemedStyles } from '@/ui/theme';

import type { EditorMode } from '../glyph-editor';
import { useEditedGlyph, type EditorProps } from '../use-glyph-editor';
import { useTemplateVisibility } from '../use-template-visibility';
import { CanvasNotice } from './canvas-notice';
import { DrawingSurface } from './drawing-surface';
import { GuideLabels, type GuideLabelMap } from './guide-labels';
import { SideShades } from './side-shades';
import { SizePreview } from './size-preview';
import { TemplateLetter } from './template-letter';
import { useAdvanceEdges } from './use-advance-edges';
import { useViewport } from './use-viewport';
import { WidthHandles } from './width-handles';

const HORIZONTAL_MARGIN = 16;
/** Leaves room for the rotation handle of a selection that reaches the ascender. */
const MAX_VERTICAL_MARGIN = 44;
/** The room below the guides for the width handles or the accessory. */
const CONTROLS_HEIGHT = 68;
/** Units per 1000 em. */
const WIDTH_STEP = 10;

interface GlyphCanvasProps extends EditorProps {
  readonly mode: EditorMode;
  /** Shows the edges of the advance width, and handles where it can be changed. */
  readonly showsAdvance?: boolean;
  /** Controls that float at the bottom in place of the width handles. */
  readonly accessory?: ReactNode;
  /** The height that a sheet covers; the glyph is fitted above it. */
  readonly coveredHeight?: number;
  /** Shown faintly behind the drawing. */
  readonly backdrop?: Outline;
  readonly guideLabels?: GuideLabelMap;
}

/** A glyph on its guides, with pan, zoom and the active tool. It fills its parent. */
export function GlyphCanvas(props: GlyphCanvasProps) {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="glyph-canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can be laid out with no size.
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MeasuredCanvas {...props} size={size} />}
    </View>
  );
}

function MeasuredCanvas({
  editor,
  mode,
  showsAdvance = false,
  accessory,
  coveredHeight = 0,
  backdrop,
  guideLabels,
  size,
}: GlyphCanvasProps & { readonly size: Size }) {
  const styles = useStyles();
  const { font, glyph, unitScale } = useEditedGlyph(editor);
  const isCovered = coveredHeight > 0;
  const verticalMargin = Math.min(MAX_VERTICAL_MARGIN, (size.height - coveredHeight) / 10);
  const bottomInset =
    showsAdvance && !isCovered ? CONTROLS_HEIGHT : coveredHeight + verticalMargin / 2;
  const { viewport, settledZoom, isFitted, settleZoom, refitView } = useViewport({
    glyphId: glyph.id,
    advanceWidth: glyph.advanceWidth,
    bounds: getViewBounds(font, glyph),
    size,
    insets: { top: verticalMargin, bottom: bottomInset, horizontal: HORIZONTAL_MARGIN },
  });
  const { edges, previewMove, commitMove } = useAdvanceEdges(editor, viewport);

  const [isTemplateVisible] = useTemplateVisibility(editor);

  const guides = getGuides(font, glyph);
  const isBuilt = resolveGlyph(font, glyph.id).status === 'built';
  const isDrawing = (isStrokeTool(mode) || mode === 'pen') && !isCovered;
  const showsTemplate = isTemplateVisible && isDrawing && !isBuilt && !backdrop;
  const showsEdges = showsAdvance && !glyph.isMark;
  const showsWidthHandles = showsEdges && !guides.frame && !isBuilt;
  const strokeSize = isStrokeTool(mode) ? getStrokeStyle(mode, font.settings).size : 0;
  return (
    <>
      <View style={styles.inertLayer}>
        {showsEdges && <SideShades viewport={viewport} edges={edges} canvasWidth={size.width} />}
        <TemplateLetter
          viewport={viewport}
          template={showsTemplate ? getTemplate(font, glyph) : null}
          unitsPerEm={font.metrics.unitsPerEm}
        />
        <GuideLabels viewport={viewport} lines={guides.lines} labels={guideLabels} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <DrawingSurface
          editor={editor}
          viewport={viewport}
          mode={mode}
          size={size}
          settledZoom={settledZoom}
          edges={showsEdges ? edges : null}
          backdrop={backdrop}
          onPinchEnd={settleZoom}
        />
      </View>
      <View style={styles.inertLayer}>
        <SizePreview key={mode} size={strokeSize} diameter={strokeSize * unitScale * settledZoom} />
      </View>
      {!isCovered && <CanvasNotice editor={editor} mode={mode} />}
      {!isFitted && (
        <IconButton
          icon={Scan}
          ground="fill"
          accessibilityLabel="Fit to screen"
          onPress={refitView}
          style={styles.fitButton}
        />
      )}
      <View style={styles.controls}>
        {accessory}
        {!accessory && showsWidthHandles && (
          <WidthHandles
            viewport={viewport}
            edges={edges}
            step={Math.ceil(WIDTH_STEP * unitScale)}
            canvasWidth={size.width}
            onPreview={previewMove}
            onCommit={commitMove}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  inertLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  fitButton: { position: 'absolute', top: 8, right: 8 },
  controls: { position: 'absolute', left: 0, right: 0, bottom: 6, pointerEvents: 'box-none' },
}));
