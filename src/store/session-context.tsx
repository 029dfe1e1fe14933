import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';

import type { Font } from '@/core/font/types';

import type { ProjectSession, UndoScope, UndoState } from './types';

const SessionContext = createContext<ProjectSession | null>(null);

interface ProjectSessionProviderProps {
  readonly session: ProjectSession;
  readonly children: ReactNode;
}

export function ProjectSessionProvider({ session, children }: ProjectSessionProviderProps) {
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useProjectSession(): ProjectSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useProjectSession must be called inside a ProjectSessionProvider');
  return session;
}

/** Re-renders after every edit. Prefer `useFontSelector` in list cells. */
export function useFont(): Font {
  const session = useProjectSession();
  return useSyncExternalStore(session.subscribe, session.getFont);
}

/**
 * Re-renders when the selected value changes by identity. For one font, `select` must return the
 * same value on each call: a primitive, a part of the font, or a memoized result.
 */
export function useFontSelector<Value>(select: (font: Font) => Value): Value {
  const session = useProjectSession();
  return useSyncExternalStore(session.subscribe, () => select(session.getFont()));
}

export function useUndoState(scope: UndoScope): UndoState {
  const session = useProjectSession();
  const canUndo = useSyncExternalStore(
    session.subscribe,
    () => session.getUndoState(scope).canUndo,
  );
  const canRedo = useSyncExternalStore(
    session.subscribe,
    () => session.getUndoState(scope).canRedo,
  );
  return { canUndo, canRedo };
}
