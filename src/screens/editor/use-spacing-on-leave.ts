import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import type { GlyphId } from '@/core/font/types';
import { spaceNewGlyph } from '@/core/spacing/auto-space';
import { useProjectSession } from '@/store/session-context';

/**
 * Spaces the glyph when the user leaves it with a changed drawing. Sending the app to the background
 * counts as leaving, because the system may end it there.
 */
export function useSpacingOnLeave(glyphId: GlyphId): void {
  const session = useProjectSession();
  useFocusEffect(
    useCallback(() => {
      const getLayers = () => session.getFont().glyphs[glyphId]?.layers;
      let spacedLayers = getLayers();

      function spaceChangedGlyph() {
        if (!getLayers() || getLayers() === spacedLayers) return;
        session.applyEdit((font) => spaceNewGlyph(font, glyphId));
        spacedLayers = getLayers();
      }

      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'background') spaceChangedGlyph();
      });
      return () => {
        subscription.remove();
        spaceChangedGlyph();
      };
    }, [session, glyphId]),
  );
}
