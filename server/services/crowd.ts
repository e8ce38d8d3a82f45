import { subMinutes } from 'date-fns/subMinutes';
import {
  CROWD_WINDOW_MINUTES,
  isWithinReportDistance,
  MAX_REPORT_DISTANCE_KM,
  MIN_REPORT_COUNT,
  REPORT_COOLDOWN_MINUTES,
  type CrowdReport,
  type CrowdSummary,
} from '../../domain/crowd';
import type { ServerContext } from '../context';
import { queryOptionalRow, queryRow } from '../db';
import { HttpError } from '../errors';
import { readPublishedPlace } from './catalog';
import { runWithProfileLock } from './profiles';

/** The coordinates in `report` are checked and never stored. */
export async function addCrowdReport(
  context: ServerContext,
  userId: string,
  placeId: string,
  report: CrowdReport,
): Promise<void> {
  const place = await readPublishedPlace(context, placeId);
  await runWithProfileLock(context.db, userId, async (transaction) => {
    const now = context.clock.now();
    const insertedRow = await queryOptionalRow(
      transaction,
      `INSERT INTO crowd_reports (place_id, user_id, level, created_at)
       SELECT $1, $2, $3, $4
       WHERE NOT EXISTS (SELECT FROM crowd_reports
                         WHERE place_id = $1 AND user_id = $2 AND created_at > $5)
       RETURNING id`,
      [placeId, userId, report.level, now, subMinutes(now, REPORT_COOLDOWN_MINUTES)],
    );
    if (!insertedRow) {
      const message = `One report per place is allowed every ${REPORT_COOLDOWN_MINUTES} minutes`;
      throw new HttpError('already_reported', message);
    }
    // Checked second because 409 takes precedence over 403. Throwing rolls the insert back.
    if (!isWithinReportDistance(report, place)) {
      throw new HttpError('too_far', `lat and lng are over ${MAX_REPORT_DISTANCE_KM} km away`);
    }
  });
}

export function readCrowdSummary({ db, clock }: ServerContext, placeId: string) {
  return queryRow<CrowdSummary>(
    db,
    'SELECT count(*), avg(level) AS mean FROM crowd_reports WHERE place_id = $1 AND created_at > $2',
    [placeId, subMinutes(clock.now(), CROWD_WINDOW_MINUTES)],
  );
}

export function listCrowdSummaries({ db, clock }: ServerContext) {
  return db.query<CrowdSummary & { placeId: string }>(
    `SELECT place_id AS "placeId", count(*), avg(level::float) AS mean
     FROM crowd_reports WHERE created_at > $1 GROUP BY place_id
     HAVING count(*) >= $2 AND (SELECT status = 'published' FROM places WHERE id = place_id)`,
    [subMinutes(clock.now(), CROWD_WINDOW_MINUTES), MIN_REPORT_COUNT],
  );
}
