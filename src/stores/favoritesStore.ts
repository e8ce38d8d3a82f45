import {
  addHeart,
  deleteUserRows,
  deviceFavoritesSchema,
  EMPTY_DEVICE_FAVORITES,
  getNextCreatedAt,
  listVisibleRows,
  LOCAL_OWNER,
  removeHearts,
  updatePlaceNames,
  type HeartRow,
} from '../../domain/deviceFavorites';
import type { KeyValueStorage } from '../services/device/types';
import { createPersistedStore } from './persistedStore';

interface FavoritesStoreOptions {
  storage: KeyValueStorage;
  getUserId: () => string | undefined;
  generateId: () => string;
  getNow: () => Date;
}

export interface NamedPlace {
  id: string;
  name: string;
}

export function createFavoritesStore({
  storage,
  getUserId,
  generateId,
  getNow,
}: FavoritesStoreOptions) {
  const store = createPersistedStore({
    storage,
    key: 'shvilon.favorites',
    version: 1,
    schema: deviceFavoritesSchema,
    initialValue: EMPTY_DEVICE_FAVORITES,
  });

  function insertHeart(place: NamedPlace, createdAt: string, owner: string): void {
    const heart = { id: generateId(), placeId: place.id, createdAt, owner };
    store.updateValue((state) =>
      updatePlaceNames(addHeart(state, heart), new Map([[place.id, place]])),
    );
  }

  return {
    ...store,

    addFavorite(place: NamedPlace): void {
      insertHeart(place, getNextCreatedAt(store.getValue(), getNow()), getUserId() ?? LOCAL_OWNER);
    },

    /** Returns the removed rows, for restoreFavorite. */
    removeFavorite(placeId: string): HeartRow[] {
      const rows = listVisibleRows(store.getValue(), placeId);
      const heartIds = rows.map((row) => row.id);
      store.updateValue((state) => removeHearts(state, heartIds));
      return rows;
    },

    /** An account's heart keeps its owner: as a local row, it would enter the next account. */
    restoreFavorite(place: NamedPlace, removedRows: HeartRow[]): void {
      for (const { createdAt, owner } of removedRows) insertHeart(place, createdAt, owner);
    },

    deleteUserFavorites(userId: string): void {
      store.updateValue((state) => deleteUserRows(state, userId));
    },
  };
}

export type FavoritesStore = ReturnType<typeof createFavoritesStore>;
