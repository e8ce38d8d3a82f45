import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/place';
import { usePlaceDirections } from '../../hooks/useDirections';
import { MiniPlayer } from '../stories/MiniPlayer';
import { BottomBar } from '../ui/BottomBar';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ClosingNotice } from './ClosingNotice';
import { NavigateButton } from './NavigateButton';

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
