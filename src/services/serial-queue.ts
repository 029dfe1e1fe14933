export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each job after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  };
}
