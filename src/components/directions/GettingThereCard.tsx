import { useTranslation } from 'react-i18next';
import { formatDistance, isolateLtr } from '../../../brand/placeText';
import { formatPoint, getDistanceKm } from '../../../domain/geo';
import { getTrailhead, type Place } from '../../../domain/place';
import { useDistanceFromUserKm, usePredictedTarget } from '../../hooks/useDirections';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Notice } from '../ui/Notice';

const MIN_SHOWN_OFFSET_KM = 0.05;

export function GettingThereCard({ place }: { place: Place }) {
  const { t } = useTranslation();
  const trailhead = getTrailhead(place);
  const target = usePredictedTarget(trailhead);
  const userDistanceKm = useDistanceFromUserKm(trailhead);
  const offsetKm = getDistanceKm(trailhead, place);

  return (
    <Card title={t('directions.gettingThere')}>
      {place.address !== '' && <FactRow label={t('directions.address')} value={place.address} />}
      <FactRow label={t('directions.coordinates')} value={isolateLtr(formatPoint(trailhead))} />
      {userDistanceKm !== null && (
        <FactRow
          label={t('directions.fromYou')}
          value={t('directions.straightLine', { distance: formatDistance(userDistanceKm) })}
        />
      )}
      {target && (
        <FactRow label={t('directions.opensIn')} value={t(`directions.targets.${target}`)} />
      )}
      {offsetKm >= MIN_SHOWN_OFFSET_KM && (
        <Notice
          tone="info"
          icon="flag-outline"
          text={t('directions.trailheadOffset', { distance: formatDistance(offsetKm) })}
        />
      )}
    </Card>
  );
}
