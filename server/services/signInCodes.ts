import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_ATTEMPTS_PER_CODE,
  RESEND_COOLDOWN_SECONDS,
  type Credentials,
} from '../../domain/account';
import type { ServerContext } from '../context';
import { queryOptionalRow, type Queryable } from '../db';
import { HttpError } from '../errors';
import type { Mail } from '../mailer';
import { areHashesEqual, computeHmac } from './hashing';

const MAX_FAILURES_PER_WINDOW = 15;
const FAILURE_WINDOW_MINUTES = 60;

function hashCode({ config }: ServerContext, { email, code }: Credentials): Buffer {
  return computeHmac(config.AUTH_SECRET, 'sign-in-code', email, code);
}

function assertWithinFailureBudget(failureCount: number): void {
  if (failureCount >= MAX_FAILURES_PER_WINDOW) {
    throw new HttpError('rate_limited', 'Too many incorrect codes for this email');
  }
}

async function startCooldown({ db, clock }: ServerContext, email: string): Promise<void> {
  const now = clock.now();
  const row = await queryOptionalRow<{ failureCount: number }>(
    db,
    `INSERT INTO sign_in_codes AS codes (email, requested_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET requested_at = $2
       WHERE codes.requested_at IS NULL OR codes.requested_at <= $3
     RETURNING CASE WHEN failure_reset_at > $2 THEN failure_count ELSE 0 END AS "failureCount"`,
    [email, now, subSeconds(now, RESEND_COOLDOWN_SECONDS)],
  );
  if (!row) {
    throw new HttpError('resend_too_soon', `Wait ${RESEND_COOLDOWN_SECONDS} seconds between codes`);
  }
  assertWithinFailureBudget(row.failureCount);
}

/** The previous code stays valid until the mail server accepts the new one. */
export async function sendCode(
  context: ServerContext,
  email: string,
  renderMail: (code: string) => Omit<Mail, 'to'>,
): Promise<void> {
  const { db, clock, mailer } = context;
  await startCooldown(context, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await mailer.sendMail({ to: email, ...renderMail(code) });
  } catch (cause) {
    await db.query('UPDATE sign_in_codes SET requested_at = NULL WHERE email = $1', [email]);
    throw new HttpError('mail_unavailable', 'The mail server did not accept the code', { cause });
  }
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, hashCode(context, { email, code }), addMinutes(clock.now(), CODE_LIFETIME_MINUTES)],
  );
}

/** Deletes a matching code, or records the failure. */
async function consumeCode(
  context: ServerContext,
  transaction: Queryable,
  credentials: Credentials,
): Promise<boolean> {
  const now = context.clock.now();
  const row = await queryOptionalRow<{ validHash: Buffer | null; failureCount: number }>(
    transaction,
    `SELECT CASE WHEN expires_at > $2 AND attempt_count < $3 THEN code_hash END AS "validHash",
            CASE WHEN failure_reset_at > $2 THEN failure_count ELSE 0 END AS "failureCount"
     FROM sign_in_codes WHERE email = $1 FOR UPDATE`,
    [credentials.email, now, MAX_ATTEMPTS_PER_CODE],
  );
  assertWithinFailureBudget(row?.failureCount ?? 0);
  if (!row?.validHash) return false;

  if (areHashesEqual(row.validHash, hashCode(context, credentials))) {
    await transaction.query('DELETE FROM sign_in_codes WHERE email = $1', [credentials.email]);
    return true;
  }
  await transaction.query(
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1, failure_count = $2, failure_reset_at = $3
     WHERE email = $1`,
    [credentials.email, row.failureCount + 1, addMinutes(now, FAILURE_WINDOW_MINUTES)],
  );
  return false;
}

/** Runs `action` in the transaction that consumes the code, so a failed action keeps it valid. */
export async function redeemCode<Result>(
  context: ServerContext,
  credentials: Credentials,
  action: (transaction: Queryable, email: string) => Promise<Result>,
): Promise<Result> {
  const outcome = await context.db.runTransaction(async (transaction) => {
    const isValid = await consumeCode(context, transaction, credentials);
    return isValid ? { result: await action(transaction, credentials.email) } : null;
  });
  // Thrown after the commit, because a rollback would erase the recorded failure.
  if (!outcome) throw new HttpError('invalid_code', 'The code is incorrect or expired');
  return outcome.result;
}
