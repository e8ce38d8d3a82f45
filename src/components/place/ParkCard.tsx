import { useTranslation } from 'react-i18next';
import { FACILITY_LABELS } from '../../../brand/labels';
import type { ParkInfo } from '../../../domain/placeRecords';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Row } from '../ui/Flex';

export function ParkCard({ park }: { park: ParkInfo }) {
  const { t } = useTranslation();
  return (
    <Card title={t('place.park')}>
      {park.facilities.length > 0 && (
        <Row wraps>
          {park.facilities.map((facility) => (
            <Badge
              key={facility}
              tone="positive"
              icon="checkmark"
              label={FACILITY_LABELS[facility]}
            />
          ))}
        </Row>
      )}
      <FactRow
        label={t('place.cleanliness')}
        value={t('place.cleanlinessScore', { score: park.cleanliness })}
      />
      <FactRow
        label={t('place.barbecue')}
        value={t(park.barbecueAllowed ? 'place.allowed' : 'place.forbidden')}
      />
    </Card>
  );
}
