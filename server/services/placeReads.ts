import { mediaSchema, type Media } from '../../domain/media';
import { toPublicPlace, type EditorPlace, type Place } from '../../domain/place';
import type { ServerConfig } from '../config';
import type { ServerContext } from '../context';
import type { Queryable } from '../db';
import { requireFound } from '../errors';
import { buildMediaUrl, buildSignedQuery, PHOTO_FILE_NAMES } from './mediaUrls';

type MediaRow = Omit<Media, 'url'> & { fileName: string };
type PlaceRow = Omit<EditorPlace, 'media'> & { media: MediaRow[] };

const SELECT_PLACES = `
  SELECT id, type, name, description, region, seasons, activity_types AS "activityTypes", tags,
         lat, lng, trailhead_lat AS "trailheadLat", trailhead_lng AS "trailheadLng", address,
         status, created_by AS "createdBy", updated_at AS "updatedAt",
         (SELECT json_build_object(
                   'difficulty', difficulty, 'shade', shade, 'durationMin', duration_min,
                   'strollerAccessible', stroller_accessible,
                   'checkedAt', checked_at, 'checkedBy', checked_by)
          FROM check_results WHERE place_id = places.id) AS "check",
         (SELECT json_build_object('lengthKm', length_km, 'isLoop', is_loop)
          FROM trail_info WHERE place_id = places.id) AS trail,
         (SELECT json_build_object(
                   'facilities', facilities, 'cleanliness', cleanliness,
                   'barbecueAllowed', barbecue_allowed)
          FROM park_info WHERE place_id = places.id) AS park,
         (SELECT json_build_object('openingHours', opening_hours, 'costNis', cost_nis, 'tips', tips)
          FROM venue_info WHERE place_id = places.id) AS venue,
         (SELECT coalesce(json_agg(json_build_object(
                   'id', id, 'placeId', place_id, 'kind', kind, 'title', title,
                   'sortOrder', sort_order, 'durationSec', duration_sec, 'fileName', file_name,
                   'sizeBytes', size_bytes, 'thumbnailSizeBytes', thumbnail_size_bytes)
                 ORDER BY sort_order, id), '[]')
          FROM media WHERE place_id = places.id) AS media
  FROM places`;

function selectPlaceRows(db: Queryable, ids: string[]) {
  return db.query<PlaceRow>(`${SELECT_PLACES} WHERE id = ANY($1)`, [ids]);
}

function toMedia(config: ServerConfig, row: MediaRow, query = ''): Media {
  return mediaSchema.parse({
    ...row,
    url: buildMediaUrl(config, row.id, row.fileName) + query,
    thumbnailUrl: buildMediaUrl(config, row.id, PHOTO_FILE_NAMES.card) + query,
  });
}

function toEditorPlace({ config, clock }: ServerContext, row: PlaceRow): EditorPlace {
  const isPublic = row.status === 'published';
  const media = row.media.map((mediaRow) =>
    toMedia(config, mediaRow, isPublic ? '' : buildSignedQuery(config, mediaRow.id, clock.now())),
  );
  return { ...row, media };
}

/** Every id in `ids` must belong to a published place. */
export async function readPublicPlaces(
  db: Queryable,
  config: ServerConfig,
  ids: string[],
): Promise<Place[]> {
  const rows = await selectPlaceRows(db, ids);
  return rows.map((row) =>
    toPublicPlace({ ...row, media: row.media.map((mediaRow) => toMedia(config, mediaRow)) }),
  );
}

export async function readEditorPlace(
  context: ServerContext,
  placeId: string,
  db: Queryable = context.db,
): Promise<EditorPlace> {
  const [row] = await selectPlaceRows(db, [placeId]);
  return toEditorPlace(context, requireFound(row, 'Place'));
}

export async function listEditorPlaces(context: ServerContext): Promise<EditorPlace[]> {
  const rows = await context.db.query<PlaceRow>(`${SELECT_PLACES} ORDER BY updated_at DESC`);
  return rows.map((row) => toEditorPlace(context, row));
}
