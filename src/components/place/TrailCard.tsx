import { useTranslation } from 'react-i18next';
import { formatDistance, formatRouteShape } from '../../../brand/placeText';
import type { TrailInfo } from '../../../domain/placeRecords';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';

export function TrailCard({ trail }: { trail: TrailInfo }) {
  const { t } = useTranslation();
  return (
    <Card title={t('place.trail')}>
      <FactRow label={t('place.length')} value={formatDistance(trail.lengthKm)} />
      <FactRow label={t('place.routeShape')} value={formatRouteShape(trail)} />
    </Card>
  );
}
