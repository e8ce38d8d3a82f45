import { subHours } from 'date-fns/subHours';
import type { ServerContext } from '../context';
import { deleteStaleUploads } from './mediaStorage';

/** The privacy page states this period. */
export const REPORT_RETENTION_HOURS = 24;
const UPLOAD_RETENTION_HOURS = 1;

export async function purgeExpiredData({ db, clock, config }: ServerContext): Promise<void> {
  const now = clock.now();
  await db.query('DELETE FROM crowd_reports WHERE created_at < $1', [
    subHours(now, REPORT_RETENTION_HOURS),
  ]);
  await db.query('DELETE FROM rate_limits WHERE reset_at < $1', [now]);
  await db.query(
    `DELETE FROM sign_in_codes
     WHERE greatest(requested_at + interval '1 minute', expires_at, failure_reset_at, 'epoch') < $1`,
    [now],
  );
  await deleteStaleUploads(config.MEDIA_DIR, subHours(now, UPLOAD_RETENTION_HOURS));
}
