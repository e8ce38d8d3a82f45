// The favorites that one device stores, as pure transitions. docs/favorites.md has the reasoning.
import { z } from 'zod';
import { groupHearts, heartSchema, type Favorite } from './favorites';

/** The owner of hearts added while signed out. */
export const LOCAL_OWNER = 'local';

const heartRowSchema = heartSchema.extend({
  /** A user id or LOCAL_OWNER. */
  owner: z.string(),
  removed: z.boolean(),
  /** True until the server acknowledges the row's current `removed` value. */
  dirty: z.boolean(),
});
export type HeartRow = z.infer<typeof heartRowSchema>;

export const deviceFavoritesSchema = z.object({
  /** The signed-in user or, after sign-out, the last one. */
  lastUser: z.string().nullable(),
  rows: z.array(heartRowSchema),
  /** Last known name by place id, shown after a place leaves the catalog. */
  placeNames: z.record(z.string(), z.string()),
});
export type DeviceFavorites = z.infer<typeof deviceFavoritesSchema>;

export const EMPTY_DEVICE_FAVORITES: DeviceFavorites = { lastUser: null, rows: [], placeNames: {} };

function isRowVisible(state: DeviceFavorites, row: HeartRow): boolean {
  return !row.removed && (row.owner === LOCAL_OWNER || row.owner === state.lastUser);
}

export function listVisibleRows(state: DeviceFavorites, placeId: string): HeartRow[] {
  return state.rows.filter((row) => row.placeId === placeId && isRowVisible(state, row));
}

export function listVisibleFavorites(state: DeviceFavorites): Favorite[] {
  return groupHearts(state.rows.filter((row) => isRowVisible(state, row)));
}

export function listDirtyRows(state: DeviceFavorites, userId: string): HeartRow[] {
  return state.rows.filter((row) => row.dirty && row.owner === userId);
}

/** Sorts a new heart first even when the device clock is behind. */
export function getNextCreatedAt(state: DeviceFavorites, now: Date): string {
  const [newest] = listVisibleFavorites(state);
  const minimumMs = newest ? Date.parse(newest.createdAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), minimumMs)).toISOString();
}

export function addHeart(
  state: DeviceFavorites,
  heart: Omit<HeartRow, 'removed' | 'dirty'>,
): DeviceFavorites {
  return { ...state, rows: [...state.rows, { ...heart, removed: false, dirty: true }] };
}

/** Local rows are dropped, because no server has seen them. Other rows become tombstones. */
export function removeHearts(state: DeviceFavorites, heartIds: string[]): DeviceFavorites {
  const rows = state.rows.flatMap((row) => {
    if (!heartIds.includes(row.id)) return [row];
    return row.owner === LOCAL_OWNER ? [] : [{ ...row, removed: true, dirty: true }];
  });
  return { ...state, rows };
}

export function assignLocalRows(state: DeviceFavorites, userId: string): DeviceFavorites {
  const rows = state.rows.map((row) =>
    row.owner === LOCAL_OWNER ? { ...row, owner: userId } : row,
  );
  return { ...state, lastUser: userId, rows };
}

export function deleteUserRows(state: DeviceFavorites, userId: string): DeviceFavorites {
  const lastUser = state.lastUser === userId ? null : state.lastUser;
  const rows = state.rows.filter((row) => row.owner !== userId);
  return updatePlaceNames({ ...state, lastUser, rows }, new Map());
}

/** A row removed while its addition was in flight stays dirty. */
export function acknowledgeRows(state: DeviceFavorites, sentRows: HeartRow[]): DeviceFavorites {
  const sentRemovedById = new Map(sentRows.map((row) => [row.id, row.removed]));
  const rows = state.rows.map((row) =>
    sentRemovedById.get(row.id) === row.removed ? { ...row, dirty: false } : row,
  );
  return { ...state, rows };
}

/** Replaces the clean rows of `userId` with the server's list. */
export function applyServerFavorites(
  state: DeviceFavorites,
  userId: string,
  favorites: Favorite[],
): DeviceFavorites {
  const dirtyIds = new Set(listDirtyRows(state, userId).map((row) => row.id));
  const retainedRows = state.rows.filter((row) => row.dirty || row.owner !== userId);
  const serverRows = favorites.flatMap(({ placeId, createdAt, heartIds }) =>
    heartIds
      .filter((id) => !dirtyIds.has(id))
      .map((id) => ({ id, placeId, createdAt, owner: userId, removed: false, dirty: false })),
  );
  return { ...state, rows: [...retainedRows, ...serverRows] };
}

/** Takes names from `placesById`, and drops the names of places that have no row. */
export function updatePlaceNames(
  state: DeviceFavorites,
  placesById: ReadonlyMap<string, { name: string }>,
): DeviceFavorites {
  const placeNames: Record<string, string> = {};
  for (const { placeId } of state.rows) {
    const name = placesById.get(placeId)?.name ?? state.placeNames[placeId];
    if (name) placeNames[placeId] = name;
  }
  return { ...state, placeNames };
}
