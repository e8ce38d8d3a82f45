import { useTranslation } from 'react-i18next';
import { getOpeningStatus } from '../../../domain/openingHours';
import type { VenueInfo } from '../../../domain/placeRecords';
import { useIsraelNow } from '../../hooks/useNow';
import { Notice } from '../ui/Notice';

/** Warns that `venue` is closed or closing now, unless the visit is planned for another day. */
export function ClosingNotice({
  venue,
  plannedDay,
}: {
  venue: VenueInfo;
  plannedDay?: string | null;
}) {
  const { t } = useTranslation();
  const now = useIsraelNow();
  const status = getOpeningStatus(venue.openingHours, now);
  if (plannedDay && plannedDay !== now.day) return null;
  if (status.state === 'open' || status.state === 'unlisted') return null;

  const text =
    status.state === 'closing_soon'
      ? t('directions.closingSoon', { time: status.closingTime })
      : t('directions.closedNow');
  return <Notice tone="accent" icon="time-outline" text={text} />;
}
