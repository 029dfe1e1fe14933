export { RecoveryScreen as ErrorBoundary } from '@/screens/shell/recovery-screen';
export { RootLayout as default } from '@/screens/shell/root-layout';

/** A link into a project still has the Projects list beneath it. */
export const unstable_settings = { anchor: 'index' };
