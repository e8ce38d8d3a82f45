import { format } from 'date-fns/format';
import { he } from 'date-fns/locale/he';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import type { Schedule } from '../domain/invitationLink';

const DAY_PATTERNS = {
  full: "EEEE, d 'ב'MMMM yyyy",
  withoutYear: "EEEE, d 'ב'MMMM",
  withoutWeekday: "d 'ב'MMMM yyyy",
  numeric: 'd.M',
};

/** parseISO and format both use the device's time zone, so `day` never shifts. */
export function formatDay(day: string, style: keyof typeof DAY_PATTERNS = 'full'): string {
  return format(parseISO(day), DAY_PATTERNS[style], { locale: he });
}

export function formatWeekday(weekday: number): string {
  return format(setDay(0, weekday), 'EEEE', { locale: he });
}

export function formatDayAndTime(
  day: string,
  time: string | null,
  style?: keyof typeof DAY_PATTERNS,
): string {
  return time ? `${formatDay(day, style)} בשעה ${time}` : formatDay(day, style);
}

export function formatInvitationSentence(placeName: string, { day, time }: Schedule): string {
  if (!day) return `מצאתי מקום שווה: ${placeName}`;
  return `בואו איתי אל ${placeName} ב${formatDayAndTime(day, time)}`;
}
