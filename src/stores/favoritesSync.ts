import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from '../../domain/coalesceCalls';
import {
  acknowledgeRows,
  applyServerFavorites,
  assignLocalRows,
  listDirtyRows,
  type HeartRow,
} from '../../domain/deviceFavorites';
import {
  MAX_MERGE_HEART_COUNT,
  MAX_REMOVAL_HEART_COUNT,
  type Favorite,
} from '../../domain/favorites';
import type { Api } from '../services/api';
import type { FavoritesStore } from './favoritesStore';
import type { SessionStore } from './sessionStore';

interface FavoritesSyncOptions {
  api: Api['favorites'];
  favorites: FavoritesStore;
  session: SessionStore;
  /** Receives the number of places that the sign-in merge added to the account. */
  onMerged: (addedPlaceCount: number) => void;
}

function countAddedPlaces(accountFavorites: Favorite[], sentRows: HeartRow[]): number {
  const sentIds = new Set(sentRows.map((row) => row.id));
  return accountFavorites.filter(({ heartIds }) => heartIds.every((id) => sentIds.has(id))).length;
}

export function createFavoritesSync({ api, favorites, session, onMerged }: FavoritesSyncOptions) {
  const store = createStore(() => ({ didLastSyncSucceed: false }));
  let isSignInMergePending = false;

  // Runs at sign-in, and at launch when the stored session loads.
  session.subscribe(({ value }, previous) => {
    const userId = value?.profile.userId;
    if (!userId || userId === previous.value?.profile.userId) return;
    isSignInMergePending = previous.isLoaded;
    store.setState({ didLastSyncSucceed: false });
    favorites.updateValue((state) => assignLocalRows(state, userId));
  });

  // Each of the two senders makes one request and returns the rows that it covered.

  async function sendRemovals(dirtyRows: HeartRow[], placeId: string): Promise<HeartRow[]> {
    const rows = dirtyRows
      .filter((row) => row.removed && row.placeId === placeId)
      .slice(0, MAX_REMOVAL_HEART_COUNT);
    const heartIds = rows.map((row) => row.id);
    await api.removeHearts(placeId, heartIds);
    return rows;
  }

  async function sendAdditions(dirtyRows: HeartRow[]): Promise<HeartRow[]> {
    const rows = dirtyRows.slice(0, MAX_MERGE_HEART_COUNT);
    const [firstRow] = rows;
    if (firstRow && rows.length === 1 && !isSignInMergePending) {
      await api.addHeart(firstRow);
      return rows;
    }
    const addedPlaceCount = countAddedPlaces(await api.mergeHearts(rows), rows);
    const isSameUser = firstRow?.owner === session.getUserId();
    if (isSignInMergePending && isSameUser && addedPlaceCount > 0) onMerged(addedPlaceCount);
    return rows;
  }

  // A request takes the current token, so the user is checked again after every await.
  async function syncUser(userId: string): Promise<void> {
    const isCurrentUser = () => session.getUserId() === userId;

    while (true) {
      const dirtyRows = listDirtyRows(await favorites.flushValue(), userId);
      if (!isCurrentUser()) return;
      if (dirtyRows.length === 0) break;
      const removal = dirtyRows.find((row) => row.removed);
      const sentRows = await (removal
        ? sendRemovals(dirtyRows, removal.placeId)
        : sendAdditions(dirtyRows));
      if (!isCurrentUser()) return;
      favorites.updateValue((state) => acknowledgeRows(state, sentRows));
    }
    isSignInMergePending = false;

    const accountFavorites = await api.fetchFavorites();
    if (!isCurrentUser()) return;
    favorites.updateValue((state) => applyServerFavorites(state, userId, accountFavorites));
    store.setState({ didLastSyncSucceed: true });
  }

  const syncFavorites = coalesceCalls(async () => {
    const userId = session.getUserId();
    try {
      await (userId ? syncUser(userId) : favorites.flushValue());
    } catch (error) {
      store.setState({ didLastSyncSucceed: false });
      throw error;
    }
  });

  return { ...store, syncFavorites };
}
