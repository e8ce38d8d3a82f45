import { z } from 'zod';
import { getWeekday, MINUTES_PER_DAY, toMinutes, toTime, type LocalDateTime } from './calendar';
import { timeSchema } from './primitives';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const CLOSING_SOON_MINUTES = 60;

/** `open` is inclusive and `close` exclusive. A `close` at or before `open` is on the next day. */
export const openingSpanSchema = z.object({
  day: z.int().min(0).max(6),
  open: timeSchema,
  close: timeSchema,
});
export type OpeningSpan = z.infer<typeof openingSpanSchema>;

export type OpeningStatus =
  { state: 'unlisted' | 'closed' | 'open' } | { state: 'closing_soon'; closingTime: string };

/** Returns 0 when `minuteOfWeek` is outside `span`. */
function getRemainingMinutes(span: OpeningSpan, minuteOfWeek: number): number {
  const difference = toMinutes(span.close) - toMinutes(span.open);
  const duration = difference > 0 ? difference : difference + MINUTES_PER_DAY;
  const start = span.day * MINUTES_PER_DAY + toMinutes(span.open);
  const elapsed = (minuteOfWeek - start + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
  return Math.max(0, duration - elapsed);
}

export function getOpeningStatus(
  spans: OpeningSpan[],
  { day, time }: LocalDateTime,
): OpeningStatus {
  if (spans.length === 0) return { state: 'unlisted' };

  const currentMinute = getWeekday(day) * MINUTES_PER_DAY + toMinutes(time);
  // Adjacent spans are followed, so a venue that is open across midnight is not closing.
  let closingMinute = currentMinute;
  while (closingMinute - currentMinute <= CLOSING_SOON_MINUTES) {
    const remaining = Math.max(...spans.map((span) => getRemainingMinutes(span, closingMinute)));
    if (remaining === 0) {
      return closingMinute === currentMinute
        ? { state: 'closed' }
        : { state: 'closing_soon', closingTime: toTime(closingMinute) };
    }
    closingMinute += remaining;
  }
  return { state: 'open' };
}

export function listWeekdaySpans(spans: OpeningSpan[], weekday: number): OpeningSpan[] {
  return spans
    .filter((span) => span.day === weekday)
    .sort((first, second) => toMinutes(first.open) - toMinutes(second.open));
}

/** With a null `time`, checks the whole day. A venue without hours is never reported closed. */
export function isClosedAt(spans: OpeningSpan[], day: string, time: string | null): boolean {
  if (time) return getOpeningStatus(spans, { day, time }).state === 'closed';
  return spans.length > 0 && listWeekdaySpans(spans, getWeekday(day)).length === 0;
}
