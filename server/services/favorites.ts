import { groupHearts, type Favorite, type Heart } from '../../domain/favorites';
import type { Database, Queryable } from '../db';
import { runWithProfileLock } from './profiles';

export async function listFavorites(db: Queryable, userId: string): Promise<Favorite[]> {
  const hearts = await db.query<Heart>(
    `SELECT heart_id AS id, place_id AS "placeId", created_at AS "createdAt"
     FROM favorites WHERE user_id = $1 AND NOT removed ORDER BY heart_id`,
    [userId],
  );
  return groupHearts(hearts);
}

/**
 * Ignores known heart ids, including removed ones. Unknown places are skipped without an error,
 * so that one id cannot block a device's sync.
 */
export async function addHearts(db: Database, userId: string, hearts: Heart[]): Promise<void> {
  await runWithProfileLock(db, userId, (transaction) =>
    transaction.query(
      `INSERT INTO favorites (user_id, heart_id, place_id, created_at)
       SELECT $1, heart.id, heart.place_id, coalesce(
                (SELECT min(created_at) FROM favorites
                 WHERE user_id = $1 AND place_id = heart.place_id AND NOT removed),
                heart.created_at)
       FROM unnest($2::uuid[], $3::uuid[], $4::timestamptz[]) AS heart (id, place_id, created_at)
       WHERE EXISTS (SELECT FROM places
                     WHERE id = heart.place_id AND status <> 'draft' FOR KEY SHARE)
       ON CONFLICT DO NOTHING`,
      [
        userId,
        hearts.map((heart) => heart.id),
        hearts.map((heart) => heart.placeId),
        hearts.map((heart) => heart.createdAt),
      ],
    ),
  );
}

/** Writes a tombstone even for an id whose PUT has not arrived yet. */
export async function removeHearts(
  db: Database,
  userId: string,
  placeId: string,
  heartIds: string[],
): Promise<void> {
  await runWithProfileLock(db, userId, (transaction) =>
    transaction.query(
      `INSERT INTO favorites (user_id, heart_id, place_id, removed)
       SELECT $1, heart_id, $2, true FROM unnest($3::uuid[]) AS heart_id
       WHERE EXISTS (SELECT FROM places WHERE id = $2 FOR KEY SHARE)
       ON CONFLICT (user_id, heart_id) DO UPDATE SET removed = true WHERE favorites.place_id = $2`,
      [userId, placeId, [...new Set(heartIds)]],
    ),
  );
}

export async function removeAllHearts(db: Database, userId: string, placeId: string) {
  await runWithProfileLock(db, userId, (transaction) =>
    transaction.query('UPDATE favorites SET removed = true WHERE user_id = $1 AND place_id = $2', [
      userId,
      placeId,
    ]),
  );
}
