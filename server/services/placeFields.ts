import type { PlaceInput } from '../../domain/placeInput';
import type { CheckResult } from '../../domain/placeRecords';
import type { Queryable } from '../db';

async function saveCheckResult(
  db: Queryable,
  placeId: string,
  check: CheckResult | null,
  editorId: string,
) {
  if (!check) {
    await db.query('DELETE FROM check_results WHERE place_id = $1', [placeId]);
    return;
  }
  const { difficulty, shade, durationMin, strollerAccessible, checkedAt } = check;
  // The WHERE clause preserves checked_by when the values are unchanged.
  await db.query(
    `INSERT INTO check_results AS saved
       (place_id, difficulty, shade, duration_min, stroller_accessible, checked_at, checked_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (place_id) DO UPDATE
       SET difficulty = $2, shade = $3, duration_min = $4, stroller_accessible = $5,
           checked_at = $6, checked_by = $7
       WHERE (saved.difficulty, saved.shade, saved.duration_min, saved.stroller_accessible,
              saved.checked_at) IS DISTINCT FROM ($2, $3, $4, $5, $6)`,
    [placeId, difficulty, shade, durationMin, strollerAccessible, checkedAt, editorId],
  );
}

async function saveTypeRecord(db: Queryable, placeId: string, { trail, park, venue }: PlaceInput) {
  await db.query(
    `WITH trails AS (DELETE FROM trail_info WHERE place_id = $1),
          parks AS (DELETE FROM park_info WHERE place_id = $1)
     DELETE FROM venue_info WHERE place_id = $1`,
    [placeId],
  );
  if (trail) {
    await db.query(
      `INSERT INTO trail_info (place_id, length_km, is_loop)
       VALUES ($1, $2, $3)`,
      [placeId, trail.lengthKm, trail.isLoop],
    );
  }
  if (park) {
    await db.query(
      `INSERT INTO park_info (place_id, facilities, cleanliness, barbecue_allowed)
       VALUES ($1, $2, $3, $4)`,
      [placeId, park.facilities, park.cleanliness, park.barbecueAllowed],
    );
  }
  if (venue) {
    await db.query(
      `INSERT INTO venue_info (place_id, opening_hours, cost_nis, tips)
       VALUES ($1, $2, $3, $4)`,
      [placeId, JSON.stringify(venue.openingHours), venue.costNis, venue.tips],
    );
  }
}

/** Replaces every editable field and record of a place. */
export async function savePlaceFields(
  db: Queryable,
  placeId: string,
  input: PlaceInput,
  editorId: string,
): Promise<void> {
  await db.query(
    `UPDATE places
     SET type = $2, name = $3, description = $4, region = $5, seasons = $6, activity_types = $7,
         tags = $8, lat = $9, lng = $10, trailhead_lat = $11, trailhead_lng = $12, address = $13,
         fields_saved_at = updated_at
     WHERE id = $1`,
    [
      placeId,
      input.type,
      input.name,
      input.description,
      input.region,
      input.seasons,
      input.activityTypes,
      input.tags,
      input.lat,
      input.lng,
      input.trailheadLat,
      input.trailheadLng,
      input.address,
    ],
  );
  await saveCheckResult(db, placeId, input.check, editorId);
  await saveTypeRecord(db, placeId, input);
}
