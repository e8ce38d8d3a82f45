import { z } from 'zod';
import { ACCOUNT_ERRORS } from '../../brand/accountErrors';
import type { HttpError } from '../errors';
import { renderTemplate } from './renderTemplate';

const fieldSchema = z.string().catch('');
const formSchema = z.object({ email: fieldSchema, code: fieldSchema, confirmation: fieldSchema });

function formatError({ code, details }: HttpError): string {
  const [key = code] = Object.keys(details.fields ?? {});
  const messages: Record<string, string> = ACCOUNT_ERRORS;
  return messages[key] ?? ACCOUNT_ERRORS.unknown;
}

/** `submittedForm` refills the fields, so that an error loses nothing typed. */
export function renderDeletionPage(
  step: 'email' | 'code' | 'done',
  submittedForm?: unknown,
  error?: HttpError,
): string {
  const form = formSchema.safeParse(submittedForm).data ?? formSchema.parse({});
  return renderTemplate('deletion', { step, form, errorText: error && formatError(error) });
}
