import { getDistanceKm } from '../../domain/geo';
import { getTrailhead } from '../../domain/place';
import { CatalogPlaceholder } from '../components/home/CatalogPlaceholder';
import { HomeHeader } from '../components/home/HomeHeader';
import { PlaceCard } from '../components/home/PlaceCard';
import { PageList } from '../components/ui/PageList';
import { Screen } from '../components/ui/Screen';
import { useServices } from '../contexts/ServicesContext';
import { useCrowdLevels } from '../hooks/useCrowd';
import { useMatchingPlaces, useSearchIndexing } from '../hooks/useMatchingPlaces';

export function HomeScreen() {
  const { queryClient } = useServices();
  const { places, isFiltered, sortOrigin } = useMatchingPlaces();
  const crowdLevels = useCrowdLevels();
  useSearchIndexing();

  return (
    <Screen>
      <PageList
        items={places}
        header={<HomeHeader placeCount={places.length} isFiltered={isFiltered} />}
        emptyState={<CatalogPlaceholder />}
        onRefresh={() => queryClient.invalidateQueries()}
        renderItem={(place) => (
          <PlaceCard
            place={place}
            crowdLevel={crowdLevels.get(place.id) ?? null}
            distanceKm={sortOrigin && getDistanceKm(sortOrigin, getTrailhead(place))}
          />
        )}
      />
    </Screen>
  );
}
