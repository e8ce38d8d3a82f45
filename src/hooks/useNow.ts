import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, toIsraelDateTime, type LocalDateTime } from '../../domain/calendar';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

const getMinuteStartMs = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The device time, rounded down to the minute. Re-renders when it changes. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribeToClock, getMinuteStartMs);
}

export function useIsraelNow(): LocalDateTime {
  const nowMs = useNowMs();
  return useMemo(() => toIsraelDateTime(new Date(nowMs)), [nowMs]);
}
