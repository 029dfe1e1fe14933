import { router } from 'expo-router';

import type { GlyphId } from '@/core/font/types';
import { useFontSelector } from '@/store/session-context';

import { getProjectPath } from './navigation';

/** Returns a function that opens a glyph of the open project in the editor. */
export function useOpenGlyph(): (glyphId: GlyphId) => void {
  const projectId = useFontSelector((font) => font.id);
  return (glyphId) => router.navigate(getProjectPath(projectId, `glyph/${glyphId}`));
}
