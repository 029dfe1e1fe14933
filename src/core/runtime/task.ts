/**
 * Long work as a generator that yields its progress in 0..1 after each short step. The app runs it
 * between frames with `runTask`; scripts and tests use `completeTask`.
 */
export type Task<Result> = Generator<number, Result, void>;

export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as part of a larger one, mapping its progress onto `start`..`end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
