import type { EditorPlace } from '../../domain/place';
import { listMissingRequirements } from '../../domain/publishing';
import type { ServerContext } from '../context';
import { queryOptionalRow, queryRow, type Queryable } from '../db';
import { HttpError, requireFound } from '../errors';
import { readEditorPlace } from './placeReads';

/**
 * Advances catalog_clock, whose row lock serializes catalog writes until commit. With now() as
 * `updatedAt`, a write that commits late could fall behind a cursor that a client already holds.
 */
export function runCatalogWrite<Result>(
  { db, clock }: ServerContext,
  write: (transaction: Queryable, updatedAt: string) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    const { updatedAt } = await queryRow<{ updatedAt: string }>(
      transaction,
      `UPDATE catalog_clock SET updated_at = greatest(updated_at + interval '1 millisecond', $1)
       RETURNING updated_at AS "updatedAt"`,
      [clock.now()],
    );
    return write(transaction, updatedAt);
  });
}

/** Runs `write` on an existing place. Rolls back if it leaves a published place unpublishable. */
export function modifyPlace(
  context: ServerContext,
  placeId: string,
  write: (transaction: Queryable) => Promise<unknown>,
): Promise<EditorPlace> {
  return runCatalogWrite(context, async (transaction, updatedAt) => {
    const row = await queryOptionalRow(
      transaction,
      'UPDATE places SET updated_at = $2 WHERE id = $1 RETURNING id',
      [placeId, updatedAt],
    );
    requireFound(row, 'Place');
    await write(transaction);

    const place = await readEditorPlace(context, placeId, transaction);
    const missing = listMissingRequirements(place);
    if (place.status === 'published' && missing.length > 0) {
      const message = `A published place requires: ${missing.join(', ')}`;
      throw new HttpError('not_publishable', message, { missing });
    }
    return place;
  });
}
