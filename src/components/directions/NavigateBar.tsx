import { useTranslation } from 'react-i18next';
import { getOpeningStatus } from '../../../domain/openingHours';
import type { Place } from '../../../domain/place';
import type { VenueInfo } from '../../../domain/placeRecords';
import { usePlaceDirections } from '../../hooks/useDirections';
import { useIsraelNow } from '../../hooks/useNow';
import { MiniPlayer } from '../stories/MiniPlayer';
import { BottomBar } from '../ui/BottomBar';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { OfflineNotice } from '../ui/OfflineNotice';
import { NavigateButton } from './NavigateButton';

function ClosingNotice({ venue }: { venue: VenueInfo }) {
  const { t } = useTranslation();
  const status = getOpeningStatus(venue.openingHours, useIsraelNow());
  if (status.state === 'open' || status.state === 'unlisted') return null;

  const text =
    status.state === 'closing_soon'
      ? t('directions.closingSoon', { time: status.closingTime })
      : t('directions.closedNow');
  return <Notice tone="accent" icon="time-outline" text={text} />;
}

export function NavigateBar({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { showAppChoices } = usePlaceDirections(place);

  return (
    <BottomBar>
      <MiniPlayer />
      {place.venue && <ClosingNotice venue={place.venue} />}
      <OfflineNotice text={t('directions.offline')} />
      <Row>
        <NavigateButton place={place} />
        <IconButton
          size={52}
          icon="ellipsis-horizontal"
          label={t('directions.openWith')}
          onPress={showAppChoices}
        />
      </Row>
    </BottomBar>
  );
}
