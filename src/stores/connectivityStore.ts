import { createStore } from 'zustand/vanilla';
import { createRetryScheduler } from './retryScheduler';

const MAX_PROBE_DELAY_MS = 10_000;

/** A failed request only starts a health probe. The app is offline while that probe fails. */
export function createConnectivityStore(checkHealth: () => Promise<unknown>) {
  const store = createStore(() => ({ isOffline: false }));
  let isProbing = false;

  function setOffline(isOffline: boolean): void {
    if (isOffline !== store.getState().isOffline) store.setState({ isOffline });
  }

  const probe = createRetryScheduler(async () => {
    isProbing = true;
    try {
      await checkHealth();
    } catch (error) {
      setOffline(true);
      throw error;
    }
    isProbing = false;
    setOffline(false);
  }, MAX_PROBE_DELAY_MS);

  function startProbe(): void {
    if (!isProbing) void probe.runTask();
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (!isConnected) setOffline(true);
    if (store.getState().isOffline) void probe.runTask();
  }

  return {
    ...store,
    markReachable: () => setOffline(false),
    startProbe,
    cancelProbe: probe.cancelRetry,
    handleNetworkChange,
  };
}
