import { setTimeout as sleep } from 'node:timers/promises';

export async function waitUntil(condition: () => unknown, timeoutMs = 20_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${condition.toString()}`);
    }
    await sleep(20);
  }
}
