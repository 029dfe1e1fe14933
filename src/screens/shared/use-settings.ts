import { updateSettings } from '@/core/font/settings-edits';
import type { ProjectSettings } from '@/core/font/types';
import { useFontSelector, useProjectSession } from '@/store/session-context';

/** The project's settings, which are saved with it and are not undo steps. */
export function useSettings(): [ProjectSettings, (changes: Partial<ProjectSettings>) => void] {
  const session = useProjectSession();
  const settings = useFontSelector((font) => font.settings);
  return [settings, (changes) => session.applyEdit((font) => updateSettings(font, changes))];
}
