import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { GlyphId } from '@/core/font/types';
import { useFontSelector } from '@/store/session-context';

import { getProjectPath } from './navigation';

/** Returns a function that opens a glyph of the open project in the editor. */
export function useOpenGlyph(): (glyphId: GlyphId) => void {
  const projectId = useFontSelector((font) => font.id);
  return (glyphId) => {
    // A field that keeps its focus, such as the grid's search, would cover the tools.
    Keyboard.dismiss();
    router.navigate(getProjectPath(projectId, `glyph/${glyphId}`));
  };
}
