import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

let lastTouch = { controlId: '', timeMs: 0, x: 0, y: 0 };

/**
 * Detects the second tap of a double tap when it lands on another control: the row that moved up,
 * the sheet that opened, or the button under the sheet that closed.
 */
export function useStrayTapGuard() {
  const controlId = useId();
  const isStray = useRef(false);

  function recordTouch({ nativeEvent }: GestureResponderEvent) {
    const { pageX: x, pageY: y } = nativeEvent.touches[0] ?? nativeEvent;
    const timeMs = Date.now();
    isStray.current =
      lastTouch.controlId !== controlId &&
      Math.abs(timeMs - lastTouch.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(x - lastTouch.x, y - lastTouch.y) < DOUBLE_TAP_RADIUS;
    lastTouch = { controlId, timeMs, x, y };
  }

  /** Resets the flag, because a screen reader presses without a touch. */
  function consumeStrayTap(): boolean {
    const wasStray = isStray.current;
    isStray.current = false;
    return wasStray;
  }

  return { recordTouch, consumeStrayTap };
}
