/**
 * Serializes `task`. Calls made during a run share the next run, so every caller gets the result
 * of a run that started after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  return () => {
    if (!queuedRun) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      lastRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
