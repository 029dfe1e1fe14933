import { useEffect, useRef, useState } from 'react';

import { showError } from '@/ui/message-bar';
import { TaskCancelledError, type RunTaskOptions } from '@/workflows/run-task';

/** Progress re-renders the screen, so smaller steps are not worth a render. */
const PROGRESS_STEP_COUNT = 25;

export interface TaskRunner {
  /** In 0..1 while work runs, otherwise `null`. */
  readonly progress: number | null;
  /**
   * Runs `work`, which passes its options on to `runTask`, and cancels earlier work. Resolves to
   * `undefined` after a cancellation, or after a failure, which it shows in the message bar.
   */
  run<Result>(
    work: (options: RunTaskOptions) => Promise<Result>,
    failureTitle: string,
  ): Promise<Result | undefined>;
  cancel(): void;
}

/** Long work with progress and cancellation. Unmounting cancels it. */
export function useTaskRunner(): TaskRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const run: TaskRunner['run'] = (work, failureTitle) => {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    return work({
      signal: controller.signal,
      onProgress: (value) =>
        setProgress(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
    })
      .catch((error: unknown) => {
        if (!(error instanceof TaskCancelledError)) showError(error, failureTitle);
        return undefined;
      })
      .finally(() => {
        if (controllerRef.current === controller) setProgress(null);
      });
  };

  return { progress, run, cancel: () => controllerRef.current?.abort() };
}
