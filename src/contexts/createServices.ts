import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { MINUTE_MS } from '../../domain/calendar';
import { t } from '../i18n';
import { createApi, type Api } from '../services/api';
import { createCatalogRepository } from '../services/catalogRepository';
import type { DeviceServices } from '../services/device/types';
import { openCatalogDatabase } from '../services/storage/catalogDatabase';
import { createInstallScopedStorage } from '../services/storage/installScopedStorage';
import { createConnectivityStore } from '../stores/connectivityStore';
import { createCoverCache } from '../stores/coverCache';
import { createFavoritesStore } from '../stores/favoritesStore';
import { createFavoritesSync } from '../stores/favoritesSync';
import { createFiltersStore } from '../stores/filtersStore';
import { createOutingsStore } from '../stores/outingsStore';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createRetryScheduler } from '../stores/retryScheduler';
import { createSessionStore } from '../stores/sessionStore';
import { createStoryCache } from '../stores/storyCache';
import { createStoryPlayer } from '../stores/storyPlayer';
import { createToastStore } from '../stores/toastStore';

const MAX_SYNC_DELAY_MS = MINUTE_MS;

// The default network mode would pause SQLite reads offline and replay mutations on reconnect.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false } as const;

/** Builds the API client and the stores of one device. */
export function createServices(device: DeviceServices) {
  const toasts = createToastStore();
  const session = createSessionStore(createInstallScopedStorage(device.secureStore, AsyncStorage));
  const connectivity = createConnectivityStore(() => api.checkHealth());

  const api: Api = createApi({
    baseUrl: device.apiUrl,
    getToken: session.getToken,
    onReachable: connectivity.markReachable,
    onUnreachable: connectivity.startProbe,
    onUnauthorized(token) {
      if (token !== session.getToken()) return;
      session.endSession();
      toasts.showToast(t('account.sessionExpired'));
    },
  });

  const favorites = createFavoritesStore({
    storage: AsyncStorage,
    getUserId: session.getUserId,
    generateId: randomUUID,
    getNow: () => new Date(),
  });
  const favoritesSync = createFavoritesSync({
    api: api.favorites,
    favorites,
    session,
    onMerged: (count) => toasts.showToast(t('favorites.merged', { count })),
  });
  const storyCache = createStoryCache(device.fileCache);

  return {
    device,
    api,
    toasts,
    session,
    connectivity,
    favorites,
    favoritesSync,
    syncScheduler: createRetryScheduler(favoritesSync.syncFavorites, MAX_SYNC_DELAY_MS),
    queryClient: new QueryClient({
      defaultOptions: { queries: QUERY_DEFAULTS, mutations: QUERY_DEFAULTS },
    }),
    catalogRepository: createCatalogRepository({
      api: api.catalog,
      openDatabase: openCatalogDatabase,
      reportError: device.reportError,
    }),
    filters: createFiltersStore(),
    outings: createOutingsStore(AsyncStorage),
    preferences: createPreferencesStore(AsyncStorage),
    coverCache: createCoverCache(device.fileCache),
    storyCache,
    storyPlayer: createStoryPlayer(storyCache, () => connectivity.getState().isOffline),
  };
}

export type Services = ReturnType<typeof createServices>;
