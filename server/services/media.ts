import { randomUUID } from 'node:crypto';
import {
  MAX_PHOTO_COUNT,
  type Media,
  type MediaUpdate,
  type MediaUpload,
} from '../../domain/media';
import type { EditorPlace } from '../../domain/place';
import type { ServerContext } from '../context';
import { queryOptionalRow, queryRow, type Queryable } from '../db';
import { HttpError, requireFound } from '../errors';
import { modifyPlace } from './catalogWrites';
import { processUpload, type ProcessedMedia, type UploadedFile } from './mediaProcessing';
import { deleteMediaFiles, writeMediaFiles } from './mediaStorage';

type NewMediaRow = Required<MediaUpload> & ProcessedMedia & { placeId: string; storageKey: string };

function findMedia(place: EditorPlace, mediaId: string): Media | undefined {
  return place.media.find((media) => media.id === mediaId);
}

/** Does nothing when `row.id` exists. The caller holds the catalog lock. */
async function insertMediaRow(db: Queryable, row: NewMediaRow): Promise<void> {
  await db.query(
    `INSERT INTO media (id, place_id, kind, title, storage_key, file_name, size_bytes,
                        thumbnail_size_bytes, duration_sec, sort_order)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9,
             (SELECT coalesce(max(sort_order) + 1, 0) FROM media WHERE place_id = $2))
     ON CONFLICT (id) DO NOTHING`,
    [
      row.id,
      row.placeId,
      row.kind,
      row.title,
      row.storageKey,
      row.fileName,
      row.sizeBytes,
      row.thumbnailSizeBytes,
      row.durationSec,
    ],
  );
  const { count } = await queryRow<{ count: number }>(
    db,
    `SELECT count(*) FROM media WHERE place_id = $1 AND kind = 'photo'`,
    [row.placeId],
  );
  if (count > MAX_PHOTO_COUNT) {
    throw new HttpError('too_many_photos', `A place has at most ${MAX_PHOTO_COUNT} photos`);
  }
}

/** Asks the database, because a COMMIT whose reply was lost may still have succeeded. */
async function deleteFilesIfUnreferenced(context: ServerContext, storageKey: string) {
  const rows = await context.db.query('SELECT id FROM media WHERE storage_key = $1', [storageKey]);
  if (rows.length === 0) await deleteMediaFiles(context, [storageKey]);
}

/** When `upload.id` exists on this place, returns that record. */
export async function addMedia(
  context: ServerContext,
  placeId: string,
  upload: MediaUpload,
  file: UploadedFile,
): Promise<Media> {
  const id = upload.id ?? randomUUID();
  const processed = await processUpload(upload.kind, file);
  // Files are written before the row, so a crash never leaves a row without its files.
  const storageKey = await writeMediaFiles(context.config.MEDIA_DIR, processed.files);
  try {
    const place = await modifyPlace(context, placeId, (transaction) =>
      insertMediaRow(transaction, { ...upload, ...processed, id, placeId, storageKey }),
    );
    const media = findMedia(place, id);
    if (!media) throw new HttpError('id_conflict', `id ${id} belongs to another place's media`);
    return media;
  } finally {
    await deleteFilesIfUnreferenced(context, storageKey);
  }
}

export async function updateMedia(
  context: ServerContext,
  placeId: string,
  mediaId: string,
  { title, sortOrder }: MediaUpdate,
): Promise<Media> {
  const place = await modifyPlace(context, placeId, async (transaction) => {
    // Shifts the records from an occupied sortOrder onward, so the moved record precedes them.
    await transaction.query(
      `UPDATE media SET sort_order = sort_order + 1
       WHERE place_id = $1 AND sort_order >= $3
         AND EXISTS (SELECT FROM media WHERE place_id = $1 AND id <> $2 AND sort_order = $3)`,
      [placeId, mediaId, sortOrder],
    );
    const row = await queryOptionalRow(
      transaction,
      `UPDATE media SET title = coalesce($3, title), sort_order = coalesce($4, sort_order)
       WHERE place_id = $1 AND id = $2 RETURNING id`,
      [placeId, mediaId, title, sortOrder],
    );
    requireFound(row, 'Media');
  });
  return requireFound(findMedia(place, mediaId), 'Media');
}

export async function deleteMedia(context: ServerContext, placeId: string, mediaId: string) {
  const storageKeys: string[] = [];
  await modifyPlace(context, placeId, async (transaction) => {
    const row = await queryOptionalRow<{ storageKey: string }>(
      transaction,
      'DELETE FROM media WHERE place_id = $1 AND id = $2 RETURNING storage_key AS "storageKey"',
      [placeId, mediaId],
    );
    storageKeys.push(requireFound(row, 'Media').storageKey);
  });
  await deleteMediaFiles(context, storageKeys);
}

export function findMediaLocation(db: Queryable, mediaId: string) {
  return queryOptionalRow<{ storageKey: string; isPublic: boolean }>(
    db,
    `SELECT storage_key AS "storageKey", status = 'published' AS "isPublic"
     FROM media JOIN places ON places.id = place_id WHERE media.id = $1`,
    [mediaId],
  );
}
