import { useRef } from 'react';

const DOUBLE_TAP_MS = 600;

/** Ignores calls while `action` runs and for DOUBLE_TAP_MS after it starts. */
export function useThrottledAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): (...args: Arguments) => void {
  const isLocked = useRef(false);

  return (...args) => {
    if (isLocked.current) return;
    isLocked.current = true;
    const delay = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    void Promise.all([action(...args), delay]).finally(() => (isLocked.current = false));
  };
}
