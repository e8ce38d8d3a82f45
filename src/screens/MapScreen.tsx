import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { COUNTRY_BOUNDS } from '../../domain/geo';
import { getTrailhead } from '../../domain/place';
import { getRegionBounds } from '../../domain/regions';
import { CatalogPlaceholder } from '../components/home/CatalogPlaceholder';
import { GridMap } from '../components/map/GridMap';
import { MapToolbar } from '../components/map/MapToolbar';
import { SelectedPlaceCard } from '../components/map/SelectedPlaceCard';
import { Column } from '../components/ui/Flex';
import { useServices } from '../contexts/ServicesContext';
import { useTabBarClearance } from '../hooks/useBottomInset';
import { useIsOffline } from '../hooks/useIsOffline';
import { useMatchingPlaces } from '../hooks/useMatchingPlaces';
import { PAGE_CONTENT, PAGE_MARGIN } from '../theme/layout';

export function MapScreen() {
  const { device, filters } = useServices();
  const MapView = useIsOffline() ? GridMap : device.MapView;
  const { places, isFiltered } = useMatchingPlaces();
  const region = useStore(filters, (state) => state.filters.region);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const statusBarHeight = useSafeAreaInsets().top;
  const top = statusBarHeight + toolbarHeight;
  const bottom = useTabBarClearance();

  // The copy makes the camera fit the country again after a region was chosen.
  const bounds = useMemo(
    () => (region ? getRegionBounds(region) : { ...COUNTRY_BOUNDS }),
    [region],
  );
  const markers = useMemo(
    () => places.map((place) => ({ id: place.id, label: place.name, point: getTrailhead(place) })),
    [places],
  );
  const selectedPlace = places.find((place) => place.id === selectedId);

  return (
    <Column fills>
      <Column
        gap={8}
        style={[styles.overlay, styles.toolbar, { top: statusBarHeight }]}
        onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}
      >
        <MapToolbar placeCount={places.length} isFiltered={isFiltered} />
      </Column>
      {places.length > 0 ? (
        <MapView
          bounds={bounds}
          insets={{ top, bottom }}
          markers={markers}
          selectedId={selectedId}
          onMarkerPress={setSelectedId}
          onMapPress={() => setSelectedId(null)}
        />
      ) : (
        <ScrollView
          contentContainerStyle={[PAGE_CONTENT, { paddingTop: top, paddingBottom: bottom }]}
        >
          <CatalogPlaceholder skeletonHeights={[480]} />
        </ScrollView>
      )}
      {selectedPlace && (
        <View style={[styles.overlay, { bottom }]}>
          <SelectedPlaceCard place={selectedPlace} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: PAGE_MARGIN,
    end: PAGE_MARGIN,
    pointerEvents: 'box-none',
  },
  toolbar: { zIndex: 1, paddingVertical: 12 },
});
