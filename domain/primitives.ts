import { z } from 'zod';
import { cleanLine } from './text';

export const idSchema = z.guid().toLowerCase();

export const MIN_DAY = '2000-01-01';
export const MAX_DAY = '2099-12-31';

/** Calendar day, YYYY-MM-DD. */
export const daySchema = z.iso
  .date()
  .refine((day) => day >= MIN_DAY && day <= MAX_DAY, `Expected ${MIN_DAY} to ${MAX_DAY}`);

/** Time of day, HH:mm. */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

/** ISO 8601 instant, normalized to UTC with milliseconds so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => text >= '1900' && text < '9000', 'Expected a year from 1900 to 8999')
  .transform((text) => new Date(text).toISOString());

/** Cleans the text, then checks its length in code points, as PostgreSQL counts it. */
export function createTextSchema(minLength: number, maxLength: number, cleanText = cleanLine) {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => {
      const { length } = [...text];
      return length >= minLength && length <= maxLength;
    }, `Expected ${minLength} to ${maxLength} characters`);
}
