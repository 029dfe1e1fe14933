import type { GlyphId } from '@/core/font/types';

import { GlyphCanvas } from './canvas/glyph-canvas';
import type { GuideLabelMap } from './canvas/guide-labels';
import { useGlyphEditor } from './use-glyph-editor';

interface BrushCanvasProps {
  readonly glyphId: GlyphId;
  readonly guideLabels?: GuideLabelMap;
}

/** The editor's canvas with only the Brush. Strokes go to the undo scope `glyph:<glyphId>`. */
export function BrushCanvas({ glyphId, guideLabels }: BrushCanvasProps) {
  return <GlyphCanvas editor={useGlyphEditor(glyphId)} mode="brush" guideLabels={guideLabels} />;
}
