import { createFavoritesStore } from '../../src/stores/favoritesStore';
import { createFavoritesSync } from '../../src/stores/favoritesSync';
import { createSessionStore } from '../../src/stores/sessionStore';
import { createMemoryStorage } from '../support/memoryStorage';

/** Runs the app's real stores. `killed` is the previous run, whose storage this one inherits. */
export function launchDevice({ network, generateId, clockMs, failedReadCount = 0, killed }) {
  const storage = createMemoryStorage(killed?.storage.items, failedReadCount);
  const secureStore = createMemoryStorage(killed?.secureStore.items);

  const session = createSessionStore(secureStore);
  const favorites = createFavoritesStore({
    storage,
    generateId,
    getUserId: session.getUserId,
    getNow: () => new Date(clockMs),
  });
  const sync = createFavoritesSync({
    api: network.createApi(session),
    favorites,
    session,
    onMerged() {},
  });
  session.flushInBackground();
  favorites.flushInBackground();

  return {
    storage,
    secureStore,
    session,
    favorites,
    startSync: () => void sync.syncFavorites().catch(() => {}),
  };
}
