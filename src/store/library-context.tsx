import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';

import type { ProjectId } from '@/core/font/types';

import { ProjectNotFoundError } from './project-library';
import type { LibraryState, ProjectLibrary, ProjectSession, SaveStatus } from './types';

const LibraryContext = createContext<ProjectLibrary | null>(null);

interface LibraryProviderProps {
  readonly library: ProjectLibrary;
  readonly children: ReactNode;
}

export function LibraryProvider({ library, children }: LibraryProviderProps) {
  return <LibraryContext value={library}>{children}</LibraryContext>;
}

export function useLibrary(): ProjectLibrary {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary must be called inside a LibraryProvider');
  return library;
}

export function useLibraryState(): LibraryState {
  const library = useLibrary();
  return useSyncExternalStore(library.subscribe, library.getState);
}

export function useSaveStatus(): SaveStatus {
  const library = useLibrary();
  return useSyncExternalStore(library.subscribe, library.getSaveStatus);
}

export type OpenProjectState =
  | { readonly status: 'loading' | 'missing' }
  | { readonly status: 'failed'; readonly retry: () => void }
  | { readonly status: 'ready'; readonly session: ProjectSession };

/** Keeps the project open while the component is mounted. A `null` ID is `missing`. */
export function useOpenProject(projectId: ProjectId | null): OpenProjectState {
  const library = useLibrary();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ projectId: ProjectId; state: OpenProjectState }>();

  useEffect(() => {
    if (projectId === null) return;
    let isMounted = true;
    const retry = () => {
      setResult(undefined);
      setAttemptCount(attemptCount + 1);
    };
    const opening = library.openProject(projectId).then(
      (session): OpenProjectState => ({ status: 'ready', session }),
      (error): OpenProjectState =>
        error instanceof ProjectNotFoundError ? { status: 'missing' } : { status: 'failed', retry },
    );
    void opening.then((state) => isMounted && setResult({ projectId, state }));
    return () => {
      isMounted = false;
      setResult(undefined);
      void opening.then((state) => state.status === 'ready' && library.closeProject(projectId));
    };
  }, [library, projectId, attemptCount]);

  if (projectId === null) return { status: 'missing' };
  return result?.projectId === projectId ? result.state : { status: 'loading' };
}
