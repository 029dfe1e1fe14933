/**
 * Makes each task slow enough to capture its progress. Runs in the page: a clock that races ahead
 * ends each time slice after one step, and the timers between slices wait `stepMs`.
 */
export function slowDownTasks(stepMs: number): void {
  const [getTime, startTimer] = [Date.now, window.setTimeout];
  let callCount = 0;
  Date.now = () => getTime() + 4 * callCount++;
  window.setTimeout = (callback, delay, ...rest) =>
    startTimer(callback, delay === 0 ? stepMs : delay, ...rest);
}
