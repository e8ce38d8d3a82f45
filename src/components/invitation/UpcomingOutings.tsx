import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatDayAndTime } from '../../../brand/dateText';
import { countDaysBetween } from '../../../domain/calendar';
import { useServices } from '../../contexts/ServicesContext';
import { usePlace } from '../../hooks/useCatalog';
import { useIsraelNow } from '../../hooks/useNow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { listUpcomingOutings, type SavedOuting } from '../../stores/outingsStore';
import { PlaceRow } from '../place/PlaceRow';
import { PlaceRowActions } from '../place/PlaceRowActions';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

function OutingCard({ outing, today }: { outing: SavedOuting; today: string }) {
  const { t } = useTranslation();
  const { outings, toasts } = useServices();
  const navigation = useStackNavigation();
  const { placeId, placeName, day, time } = outing;
  const { place, error } = usePlace(placeId);

  function dismissOuting() {
    outings.removeOuting(outing);
    toasts.showToast(t('invitation.dismissed'), {
      label: t('common.cancel'),
      onPress: () => outings.saveOuting(outing),
    });
  }

  return (
    <PlaceRow
      place={place}
      name={place?.name ?? placeName}
      detail={formatDayAndTime(day, time, 'withoutYear')}
      badge={
        <Badge
          tone="accent"
          icon="calendar-outline"
          label={t('invitation.countdown', { count: countDaysBetween(today, day) })}
        />
      }
      accessory={
        <IconButton
          variant="plain"
          icon="close"
          label={t('invitation.dismiss')}
          onPress={dismissOuting}
        />
      }
      onPress={() => navigation.navigate('PlaceDetail', { placeId, day, time })}
    >
      {place && <PlaceRowActions place={place} schedule={{ day, time }} />}
      {!place && error && <Notice tone="neutral" text={t('favorites.unavailable')} />}
    </PlaceRow>
  );
}

export function UpcomingOutings() {
  const outings = useStore(useServices().outings, ({ value }) => value);
  const today = useIsraelNow().day;
  return listUpcomingOutings(outings, today).map((outing) => (
    <OutingCard key={`${outing.placeId} ${outing.day}`} outing={outing} today={today} />
  ));
}
