import { formatPlaceSummary } from '../../../brand/placeText';
import type { Place } from '../../../domain/place';
import { useCrowdLevels } from '../../hooks/useCrowd';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { CrowdBadge } from '../crowd/CrowdBadge';
import { HeartButton } from '../favorites/HeartButton';
import { PlaceRow } from '../place/PlaceRow';
import { PlaceRowActions } from '../place/PlaceRowActions';

export function SelectedPlaceCard({ place }: { place: Place }) {
  const navigation = useStackNavigation();
  const crowdLevel = useCrowdLevels().get(place.id);

  return (
    <PlaceRow
      place={place}
      name={place.name}
      detail={formatPlaceSummary(place)}
      badge={crowdLevel && <CrowdBadge level={crowdLevel} />}
      accessory={<HeartButton place={place} variant="plain" />}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
    >
      <PlaceRowActions place={place} />
    </PlaceRow>
  );
}
