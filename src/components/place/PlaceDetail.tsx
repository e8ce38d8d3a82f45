import { useDeferredValue } from 'react';
import type { Outing } from '../../../domain/invitationLink';
import type { Place } from '../../../domain/place';
import { PAGE_CONTENT } from '../../theme/layout';
import { CrowdMeter, CrowdWarning } from '../crowd/CrowdMeter';
import { GettingThereCard } from '../directions/GettingThereCard';
import { NavigateBar } from '../directions/NavigateBar';
import { InvitationBanner } from '../invitation/InvitationBanner';
import { StoryCard } from '../stories/StoryCard';
import { Column } from '../ui/Flex';
import { AboutCard } from './AboutCard';
import { CheckTiles } from './CheckTiles';
import { GalleryScrollView } from './GalleryScrollView';
import { NearbyCarousel } from './NearbyCarousel';
import { ParkCard } from './ParkCard';
import { TrailCard } from './TrailCard';
import { VenueCards } from './VenueCards';

/** `outing` is set when an invitation or an upcoming outing opened the place. */
export function PlaceDetail({ place, outing }: { place: Place; outing?: Outing }) {
  // False on the first render, so that the screen opens before its sections are built.
  const showsSections = useDeferredValue(true, false);

  return (
    <Column fills gap={0}>
      <GalleryScrollView place={place} schedule={outing}>
        {showsSections && (
          <Column style={PAGE_CONTENT}>
            {outing && <InvitationBanner outing={{ ...outing, placeName: place.name }} />}
            <CrowdWarning placeId={place.id} />
            <CheckTiles check={place.check} />
            <StoryCard place={place} />
            <AboutCard place={place} />
            {place.trail && <TrailCard trail={place.trail} />}
            {place.park && <ParkCard park={place.park} />}
            {place.venue && <VenueCards venue={place.venue} />}
            <GettingThereCard place={place} />
            <CrowdMeter place={place} />
            <NearbyCarousel origin={place} />
          </Column>
        )}
      </GalleryScrollView>
      <NavigateBar place={place} />
    </Column>
  );
}
