import { router } from 'expo-router';

import type { GlyphId, ProjectId } from '@/core/font/types';

/** The routes below a project. The empty string is the glyph grid. */
export type ProjectPage =
  | ''
  | 'spacing'
  | 'features'
  | 'info'
  | 'export'
  | 'quick-draw'
  | 'install'
  | 'share-image'
  | 'weight'
  | `glyph/${GlyphId}`;

export function getProjectPath(projectId: ProjectId, page: ProjectPage = ''): string {
  return page === '' ? `/project/${projectId}` : `/project/${projectId}/${page}`;
}

export function returnToProjects(): void {
  router.dismissTo('/');
}

/** Goes to the previous screen, or to the glyph grid when a link opened the current one. */
export function goBackInProject(projectId: ProjectId): void {
  if (router.canGoBack()) router.back();
  else router.replace(getProjectPath(projectId));
}
