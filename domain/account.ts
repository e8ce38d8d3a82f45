import { z } from 'zod';
import { idSchema } from './primitives';
import { cleanLine, normalizeHebrew } from './text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const RESEND_COOLDOWN_SECONDS = 60;

export const emailSchema = z.string().overwrite(cleanLine).toLowerCase().max(254).pipe(z.email());

const codeSchema = z
  .string()
  .overwrite((text) => cleanLine(text).replace(/[ -]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Expected ${CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({ email: emailSchema });
export const credentialsSchema = z.object({ email: emailSchema, code: codeSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const profileSchema = z.object({
  userId: idSchema,
  email: z.string(),
  role: z.enum(['member', 'editor']),
  createdAt: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

export function isDeletionConfirmed(text: string): boolean {
  return ['delete', 'מחיקה'].includes(normalizeHebrew(text));
}
