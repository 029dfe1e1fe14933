import { useEffect } from 'react';

import { hasDrawing } from '@/core/font/glyph-lookup';
import type { GlyphId } from '@/core/font/types';
import { completeDrawing } from '@/core/quick-draw/edits';
import { evenOutGlyphSize } from '@/core/styling/even-out-size';
import { useProjectSession } from '@/store/session-context';

/** Completes a version of `baseId` when the user leaves it, unless they only looked at it. */
export function useDrawingCompletion(baseId: GlyphId, glyphId: GlyphId): void {
  const session = useProjectSession();
  useEffect(() => {
    const initialLayers = session.getFont().glyphs[glyphId]?.layers;
    return () => {
      const { glyphs, settings } = session.getFont();
      const glyph = glyphs[glyphId];
      if (!glyph || (hasDrawing(glyph) && glyph.layers === initialLayers)) return;
      if (settings.evensOutSizes && hasDrawing(glyph)) {
        session.applyEdit((font) => evenOutGlyphSize(font, glyphId), `glyph:${glyphId}`);
      }
      session.applyEdit((font) => completeDrawing(font, baseId, glyphId));
    };
  }, [session, baseId, glyphId]);
}
