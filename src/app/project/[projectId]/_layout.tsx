export { ProjectLayout as default } from '@/screens/shell/project-layout';
export { RecoveryScreen as ErrorBoundary } from '@/screens/shell/recovery-screen';

/** A link to a glyph still has the grid beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
