import { queryOptionalRow, type Database, type Queryable } from '../db';
import { HttpError } from '../errors';

/** Serializes the writes of one user, including account deletion. */
export function runWithProfileLock<Result>(
  db: Database,
  userId: string,
  task: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    const profile = await queryOptionalRow(
      transaction,
      'SELECT user_id FROM profiles WHERE user_id = $1 FOR UPDATE',
      [userId],
    );
    if (!profile) throw new HttpError('unauthorized', 'The account was deleted');
    return task(transaction);
  });
}

/** Foreign keys delete sessions, favorites and reports, and null created_by and checked_by. */
export async function deleteAccount(db: Queryable, email: string): Promise<void> {
  await db.query(
    `WITH deleted_profile AS (DELETE FROM profiles WHERE email = $1)
     DELETE FROM sign_in_codes WHERE email = $1`,
    [email],
  );
}

export async function grantEditorRole(db: Queryable, email: string): Promise<void> {
  await db.query(
    `INSERT INTO profiles (email, role) VALUES ($1, 'editor')
     ON CONFLICT (email) DO UPDATE SET role = 'editor'`,
    [email],
  );
}

/** Returns false when `email` was not an editor. */
export async function revokeEditorRole(db: Queryable, email: string): Promise<boolean> {
  const rows = await db.query(
    `UPDATE profiles SET role = 'member' WHERE email = $1 AND role = 'editor' RETURNING email`,
    [email],
  );
  return rows.length > 0;
}

export async function listEditorEmails(db: Queryable): Promise<string[]> {
  const rows = await db.query<{ email: string }>(
    `SELECT email FROM profiles WHERE role = 'editor' ORDER BY email`,
  );
  return rows.map((row) => row.email);
}
