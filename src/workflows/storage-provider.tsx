import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services-context';
import { LibraryProvider } from '@/store/library-context';
import { createProjectLibrary } from '@/store/project-library';

import { runTask } from './run-task';

/** Loads the project library, and saves pending edits whenever the app leaves the foreground. */
export function StorageProvider({ children }: { readonly children: ReactNode }) {
  const { database, clock } = useServices();
  const [library] = useState(() => createProjectLibrary({ database, clock, runTask }));

  useEffect(() => {
    void library.load();
    // Returning to the foreground also flushes, because the user may have freed disk space.
    const subscription = AppState.addEventListener('change', () => void library.flush());
    return () => subscription.remove();
  }, [library]);

  return <LibraryProvider library={library}>{children}</LibraryProvider>;
}
