import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { listDirtyRows, listVisibleFavorites, listVisibleRows } from '../../domain/deviceFavorites';
import type { Place } from '../../domain/place';
import { useServices } from '../contexts/ServicesContext';
import type { NamedPlace } from '../stores/favoritesStore';
import { useProfile } from './useAccount';
import { useCatalog } from './useCatalog';

export interface FavoriteItem extends NamedPlace {
  /** Undefined when the place is not in the catalog. */
  place: Place | undefined;
}

/** Re-renders only when the answer for `placeId` changes. */
export function useIsFavorite(placeId: string): boolean {
  return useStore(
    useServices().favorites,
    ({ value }) => listVisibleRows(value, placeId).length > 0,
  );
}

/** Newest first. */
export function useFavoriteItems(): FavoriteItem[] {
  const { t } = useTranslation();
  const { catalog } = useCatalog();
  const state = useStore(useServices().favorites, ({ value }) => value);

  return useMemo(
    () =>
      listVisibleFavorites(state).map(({ placeId }) => {
        const place = catalog?.placesById.get(placeId);
        const name = place?.name ?? state.placeNames[placeId] ?? t('favorites.unnamed');
        return { id: placeId, name, place };
      }),
    [catalog, state, t],
  );
}

export function useRemoveWithUndo() {
  const { t } = useTranslation();
  const { favorites, toasts } = useServices();

  return (place: NamedPlace) => {
    const removedRows = favorites.removeFavorite(place.id);
    toasts.showToast(t('favorites.removed'), {
      label: t('common.cancel'),
      onPress: () => favorites.restoreFavorite(place, removedRows),
    });
  };
}

export function useSyncStatus(): 'storageError' | 'local' | 'pending' | 'synced' {
  const { favorites, favoritesSync } = useServices();
  const profile = useProfile();
  const { value, hasStorageError } = useStore(favorites);
  const { didLastSyncSucceed } = useStore(favoritesSync);

  if (hasStorageError) return 'storageError';
  if (!profile) return 'local';
  return didLastSyncSucceed && listDirtyRows(value, profile.userId).length === 0
    ? 'synced'
    : 'pending';
}
