import { MINUTE_MS } from '../../domain/calendar';

export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceMinutes(minutes) {
      offsetMs += minutes * MINUTE_MS;
    },
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}
