import { DiskFullError } from '@/services/disk-full-error';

import type { SaveStatus } from './types';

/** Measured from the first unsaved edit, so that continuous editing cannot postpone the save. */
const AUTOSAVE_DELAY_MS = 250;
export const RETRY_DELAY_MS = 2000;

export interface AutosaveOptions {
  /** Does the slow part of `save` in time slices. `save` is complete without it. */
  readonly prepare: () => Promise<void>;
  /** Writes every pending edit, using no timer: Android pauses timers in the background. */
  readonly save: () => Promise<void>;
  readonly onStatusChange: () => void;
}

export interface Autosave {
  getStatus(): SaveStatus;
  scheduleSave(): void;
  /** Never rejects: a failure sets the status and schedules a retry. */
  flush(): Promise<void>;
}

export function createAutosave({ prepare, save, onStatusChange }: AutosaveOptions): Autosave {
  let status: SaveStatus = 'saved';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let requestCount = 0;

  function setStatus(nextStatus: SaveStatus): void {
    if (status === nextStatus) return;
    status = nextStatus;
    onStatusChange();
  }

  function startTimer(delayMs: number): void {
    timer ??= setTimeout(() => void prepare().then(flush, flush), delayMs);
  }

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const savedRequestCount = requestCount;
    try {
      await save();
      setStatus(requestCount === savedRequestCount ? 'saved' : 'pending');
    } catch (error) {
      setStatus(error instanceof DiskFullError ? 'diskFull' : 'failed');
      startTimer(RETRY_DELAY_MS);
    }
  }

  return {
    getStatus: () => status,
    scheduleSave() {
      requestCount += 1;
      if (status === 'saved') setStatus('pending');
      startTimer(AUTOSAVE_DELAY_MS);
    },
    flush,
  };
}
