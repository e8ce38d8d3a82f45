import { addMilliseconds } from 'date-fns/addMilliseconds';
import { rateLimit, type Store } from 'express-rate-limit';
import { MINUTE_MS } from '../../domain/calendar';
import type { ServerContext } from '../context';
import { queryRow } from '../db';
import { HttpError } from '../errors';
import { computeHmac } from '../services/hashing';

const WINDOW_MS = 15 * MINUTE_MS;

// High, because a mobile carrier puts many users behind one IP address.
export const REQUEST_LIMITS = { sendCode: 100, verifyCode: 300 };
type LimitName = keyof typeof REQUEST_LIMITS;

/** Counts in PostgreSQL, so that all instances share one limit. */
function createDatabaseStore({ db, clock, config }: ServerContext, limitName: LimitName): Store {
  const hashKey = (key: string) => computeHmac(config.AUTH_SECRET, 'rate-limit', limitName, key);
  return {
    prefix: limitName,
    async increment(key) {
      const now = clock.now();
      const { totalHits, resetAt } = await queryRow<{ totalHits: number; resetAt: string }>(
        db,
        `INSERT INTO rate_limits AS saved (key_hash, hit_count, reset_at) VALUES ($1, 1, $3)
         ON CONFLICT (key_hash) DO UPDATE
           SET hit_count = CASE WHEN saved.reset_at > $2 THEN saved.hit_count + 1 ELSE 1 END,
               reset_at = CASE WHEN saved.reset_at > $2 THEN saved.reset_at ELSE $3 END
         RETURNING hit_count AS "totalHits", reset_at AS "resetAt"`,
        [hashKey(key), now, addMilliseconds(now, WINDOW_MS)],
      );
      return { totalHits, resetTime: new Date(resetAt) };
    },
    async decrement(key) {
      await db.query('UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key_hash = $1', [
        hashKey(key),
      ]);
    },
    async resetKey(key) {
      await db.query('DELETE FROM rate_limits WHERE key_hash = $1', [hashKey(key)]);
    },
  };
}

export function createIpRateLimit(context: ServerContext, limitName: LimitName) {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: REQUEST_LIMITS[limitName],
    store: createDatabaseStore(context, limitName),
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new HttpError('rate_limited', 'Too many requests from this IP address')),
  });
}
