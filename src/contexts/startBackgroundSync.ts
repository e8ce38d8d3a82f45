import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { listDirtyRows } from '../../domain/deviceFavorites';
import { readLocationIfGranted } from '../services/device/location';
import type { Services } from './createServices';

// NetInfo's own reachability test polls a Google host; the connectivity store probes the API.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Connects the stores to launch, foreground and reconnect. Returns a function that stops. */
export function startBackgroundSync(services: Services): () => void {
  const { api, session, connectivity, favorites, filters, syncScheduler, queryClient } = services;

  function syncAccount(): void {
    void syncScheduler.runTask();
    // On failure the stored profile stays in use.
    if (session.getToken()) api.account.fetchProfile().then(session.updateProfile, () => {});
  }

  async function refreshSortOrigin(): Promise<void> {
    const location = filters.getState().sortOrigin && (await readLocationIfGranted());
    if (location) filters.setState(({ sortOrigin }) => ({ sortOrigin: sortOrigin && location }));
  }

  function flushStores(): void {
    for (const store of [session, favorites, services.outings, services.preferences]) {
      store.flushInBackground();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    flushStores();
    if (appState !== 'active') return;
    syncAccount();
    void refreshSortOrigin();
  });

  const cleanups = [
    () => appStateSubscription.remove(),
    syncScheduler.cancelRetry,
    connectivity.cancelProbe,
    NetInfo.addEventListener(({ isConnected }) => {
      connectivity.handleNetworkChange(isConnected !== false);
    }),
    connectivity.subscribe(({ isOffline }) => {
      if (isOffline) return;
      syncAccount();
      void queryClient.invalidateQueries({}, { cancelRefetch: false });
    }),
    session.subscribe(({ value }, previous) => {
      if (!value || value.token === previous.value?.token) return;
      // An Undo that was offered before this sign-in belongs to the previous user.
      services.toasts.hideToast();
      syncAccount();
    }),
    favorites.subscribe(({ value }, previous) => {
      const userId = session.getUserId();
      const hasDirtyRows = userId !== undefined && listDirtyRows(value, userId).length > 0;
      if (hasDirtyRows && value.rows !== previous.value.rows) void syncScheduler.runTask();
    }),
  ];

  flushStores();
  return () => cleanups.forEach((cleanup) => cleanup());
}
