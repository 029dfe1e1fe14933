import { useEffect } from 'react';

import { findMatchingGlyph } from '@/core/font/family';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { GlyphId } from '@/core/font/types';
import { transformOutline } from '@/core/geometry/transform';
import type { Outline } from '@/core/geometry/types';
import { useLibrary, useLibraryState, useOpenProject } from '@/store/library-context';
import { useFontSelector } from '@/store/session-context';
import type { ProjectSummary } from '@/store/types';
import { listFamilyStyles } from '@/workflows/families';

export function useFamilyStyles(familyId: string): ProjectSummary[] {
  return listFamilyStyles(useLibraryState().summaries, familyId);
}

/** Rebuilds outdated previews for as long as they are visible. */
export function useFreshPreviews(isVisible: boolean): void {
  const library = useLibrary();
  // A preview that fails to build changes no `updatedAt`, so it is not retried in a loop.
  const revisions = useLibraryState()
    .summaries.map(({ id, updatedAt }) => id + updatedAt)
    .join();
  useEffect(() => {
    if (isVisible) void library.refreshPreviews();
  }, [library, isVisible, revisions]);
}

/**
 * The outline of the matching glyph in the style that `settings.backgroundStyleId` names, in this
 * font's units. `null` without such a style or glyph.
 */
export function useBackgroundOutline(glyphId: GlyphId): Outline | null {
  const styleId = useFontSelector((font) => font.settings.backgroundStyleId);
  const name = useFontSelector((font) => font.glyphs[glyphId]?.name ?? '');
  const codePoint = useFontSelector((font) => font.glyphs[glyphId]?.codePoint ?? null);
  const unitsPerEm = useFontSelector((font) => font.metrics.unitsPerEm);
  const style = useOpenProject(styleId);
  if (style.status !== 'ready') return null;

  // The other style cannot be edited while this one is on screen, so it needs no subscription.
  const styleFont = style.session.getFont();
  const glyph = findMatchingGlyph(styleFont, { name, codePoint });
  if (!glyph) return null;
  const scale = unitsPerEm / styleFont.metrics.unitsPerEm;
  return transformOutline(resolveGlyph(styleFont, glyph.id).outline, [scale, 0, 0, scale, 0, 0]);
}
