export const TIME_ZONE = 'Asia/Jerusalem';
export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const SATURDAY = 6;

/** Wall-clock day (YYYY-MM-DD) and time (HH:mm) in Israel. */
export interface LocalDateTime {
  day: string;
  time: string;
}

const israelFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
});

export function toIsraelDateTime(instant: Date): LocalDateTime {
  // Only the digits are read: Hermes's separators vary by OS, and midnight may be hour 24.
  const [month, date, year, hour, minute] = israelFormat.format(instant).match(/\d+/g) ?? [];
  return {
    day: `${year}-${month}-${date}`,
    time: toTime(Number(hour) * 60 + Number(minute)),
  };
}

export function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Wraps past midnight. */
export function toTime(minutes: number): string {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}

// Day arithmetic runs in UTC, which has no daylight-saving changes.

export function getWeekday(day: string): number {
  return new Date(day).getUTCDay();
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Returns the first day after `day` that falls on `weekday`. */
export function findNextWeekday(day: string, weekday: number): string {
  const nextDay = addDays(day, 1);
  return addDays(nextDay, (weekday - getWeekday(nextDay) + 7) % 7);
}
