import { randomBytes } from 'node:crypto';
import type { Profile, Session } from '../../domain/account';
import { queryOptionalRow, queryRow, type Queryable } from '../db';
import { hashToken } from './hashing';

const PROFILE_COLUMNS = 'user_id AS "userId", email, role, profiles.created_at AS "createdAt"';

/** Creates the profile on the first sign-in. */
export async function createSession(db: Queryable, email: string): Promise<Session> {
  const profile = await queryRow<Profile>(
    db,
    `INSERT INTO profiles (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${PROFILE_COLUMNS}`,
    [email],
  );
  const token = randomBytes(32).toString('base64url');
  await db.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    hashToken(token),
    profile.userId,
  ]);
  return { token, profile };
}

export function findProfileByToken(db: Queryable, token: string) {
  return queryOptionalRow<Profile>(
    db,
    `SELECT ${PROFILE_COLUMNS} FROM sessions JOIN profiles USING (user_id) WHERE token_hash = $1`,
    [hashToken(token)],
  );
}

export async function deleteSession(db: Queryable, token: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}
