const FIRST_DELAY_MS = 1000;

/** Runs `task` on request, and after each failure again with exponential backoff. */
export function createRetryScheduler(task: () => Promise<unknown>, maxDelayMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_DELAY_MS;

  function cancelRetry(): void {
    clearTimeout(timer);
  }

  /** Never rejects. */
  async function runTask(): Promise<void> {
    try {
      await task();
      cancelRetry();
      delayMs = FIRST_DELAY_MS;
    } catch {
      cancelRetry();
      timer = setTimeout(() => void runTask(), delayMs);
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    }
  }

  return { runTask, cancelRetry };
}
