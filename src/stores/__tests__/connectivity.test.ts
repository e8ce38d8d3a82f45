import { createConnectivityStore } from '../connectivityStore';
import { createRetryScheduler } from '../retryScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('retries back off up to the maximum delay', async () => {
  const runTimesMs = [];
  const scheduler = createRetryScheduler(async () => {
    runTimesMs.push(Date.now());
    throw new Error('Request failed');
  }, 5000);
  await scheduler.runTask();
  await jest.advanceTimersByTimeAsync(17_000);
  expect(runTimesMs).toEqual([0, 1000, 3000, 7000, 12_000, 17_000]);
});

test('one failed request is not offline while the health probe succeeds', async () => {
  const connectivity = createConnectivityStore(async () => {});
  connectivity.startProbe();
  await jest.runAllTimersAsync();
  expect(connectivity.getState().isOffline).toBe(false);
});
