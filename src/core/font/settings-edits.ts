import type { Font, ProjectSettings } from './types';

export function updateSettings(font: Font, changes: Partial<ProjectSettings>): Font {
  return { ...font, settings: { ...font.settings, ...changes } };
}
