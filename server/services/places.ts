import { randomUUID } from 'node:crypto';
import type { PlaceInput } from '../../domain/placeInput';
import type { ServerContext } from '../context';
import { queryOptionalRow, queryRow } from '../db';
import { HttpError, requireFound } from '../errors';
import { modifyPlace, runCatalogWrite } from './catalogWrites';
import { deleteMediaFiles } from './mediaStorage';
import { savePlaceFields } from './placeFields';
import { readEditorPlace } from './placeReads';

/** When `input.id` exists, returns that place unchanged. */
export function createPlace(context: ServerContext, input: PlaceInput, editorId: string) {
  const placeId = input.id ?? randomUUID();
  return runCatalogWrite(context, async (transaction, updatedAt) => {
    const insertedRow = await queryOptionalRow(
      transaction,
      `INSERT INTO places (id, type, name, created_by, updated_at, fields_saved_at)
       VALUES ($1, $2, $3, $4, $5, $5) ON CONFLICT (id) DO NOTHING RETURNING id`,
      [placeId, input.type, input.name, editorId, updatedAt],
    );
    if (insertedRow) await savePlaceFields(transaction, placeId, input, editorId);
    return readEditorPlace(context, placeId, transaction);
  });
}

export function updatePlace(
  context: ServerContext,
  placeId: string,
  input: PlaceInput,
  editorId: string,
) {
  return modifyPlace(context, placeId, async (transaction) => {
    const { savedAt } = await queryRow<{ savedAt: string }>(
      transaction,
      'SELECT fields_saved_at AS "savedAt" FROM places WHERE id = $1',
      [placeId],
    );
    if (input.updatedAt && input.updatedAt < savedAt) {
      throw new HttpError('stale_update', `updatedAt is older than the last save, ${savedAt}`);
    }
    await savePlaceFields(transaction, placeId, input, editorId);
  });
}

export function publishPlace(context: ServerContext, placeId: string) {
  return modifyPlace(context, placeId, (transaction) =>
    transaction.query(`UPDATE places SET status = 'published' WHERE id = $1`, [placeId]),
  );
}

/** A draft stays a draft. */
export function unpublishPlace(context: ServerContext, placeId: string) {
  return modifyPlace(context, placeId, (transaction) =>
    transaction.query(
      `UPDATE places SET status = 'unpublished' WHERE id = $1 AND status = 'published'`,
      [placeId],
    ),
  );
}

export async function deletePlace(context: ServerContext, placeId: string): Promise<void> {
  const { storageKeys } = await runCatalogWrite(context, async (transaction) => {
    const row = await queryOptionalRow<{ storageKeys: string[] }>(
      transaction,
      `DELETE FROM places WHERE id = $1
       RETURNING ARRAY(SELECT storage_key FROM media WHERE place_id = $1) AS "storageKeys"`,
      [placeId],
    );
    return requireFound(row, 'Place');
  });
  await deleteMediaFiles(context, storageKeys);
}
