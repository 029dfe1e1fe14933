import type { Task } from '@/core/runtime/task';

/** Half a frame at 60 Hz, so that rendering and touches are handled between time slices. */
const TIME_SLICE_MS = 8;

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
    this.name = 'TaskCancelledError';
  }
}

export interface RunTaskOptions {
  readonly onProgress?: (progress: number) => void;
  readonly signal?: AbortSignal;
}

/** Runs `task` in time slices. Rejects with `TaskCancelledError` once `signal` is aborted. */
export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: RunTaskOptions = {},
): Promise<Result> {
  for (;;) {
    if (signal?.aborted) throw new TaskCancelledError();
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}
