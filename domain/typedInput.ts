import { toTime } from './calendar';
import { cleanLine } from './text';

export type ParseResult<Value, ErrorCode> =
  { value: Value; error?: undefined } | { value?: undefined; error: ErrorCode };

const UNIT_PATTERNS = {
  kilometers: /ק["״”']{0,2}מ|קילומטר(ים)?|km/i,
  minutes: /דקות|דק['׳’]?|min/i,
  shekels: /₪|ש["״”']{0,2}ח|שקל(ים)?|nis|ils/i,
};
export type Unit = keyof typeof UNIT_PATTERNS;

/** Parses a non-negative number with a decimal point or comma and an optional `unit`. */
export function parseQuantity(
  text: string,
  unit: Unit,
): ParseResult<number, 'not_a_number' | 'ambiguous_comma'> {
  const digits = cleanLine(text).replace(UNIT_PATTERNS[unit], '').trim();
  // "1,200" is either 1.2 or 1200.
  if (/^[1-9]\d{0,2},\d{3}$/.test(digits)) return { error: 'ambiguous_comma' };
  if (!/^(\d*[.,])?\d+$/.test(digits)) return { error: 'not_a_number' };
  return { value: Number(digits.replace(',', '.')) };
}

/** Parses "8", "8:00", "8.00", "800" or "0800" to HH:mm. "24:00" becomes "00:00". */
export function parseTime(text: string): string | null {
  const match = /^(\d{1,2})(?: ?[:.]? ?([0-5]\d))?$/.exec(cleanLine(text));
  if (!match) return null;
  const minutes = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return minutes <= 24 * 60 ? toTime(minutes) : null;
}
