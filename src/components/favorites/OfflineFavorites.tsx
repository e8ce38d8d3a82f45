import { useEffect } from 'react';
import { useStore } from 'zustand';
import { updatePlaceNames } from '../../../domain/deviceFavorites';
import { getCoverPhoto } from '../../../domain/media';
import { useServices } from '../../contexts/ServicesContext';
import { useCatalog } from '../../hooks/useCatalog';
import { useFavoriteItems } from '../../hooks/useFavorites';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Renders nothing. Stores each favorite's current name and cover photo on the device. */
export function OfflineFavorites() {
  const { favorites, coverCache } = useServices();
  const { catalog } = useCatalog();
  const items = useFavoriteItems();
  const isLoaded = useStore(favorites, (state) => state.isLoaded);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!catalog || !isLoaded) return;
    const places = items.flatMap((item) => item.place ?? []);

    const { placeNames } = favorites.getValue();
    if (places.some((place) => placeNames[place.id] !== place.name)) {
      favorites.updateValue((state) => updatePlaceNames(state, catalog.placesById));
    }
    if (!isOffline) {
      void coverCache.retainCovers(places.flatMap((place) => getCoverPhoto(place) ?? []));
    }
  }, [catalog, coverCache, favorites, isLoaded, isOffline, items]);

  return null;
}
