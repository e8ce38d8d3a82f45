import { useTranslation } from 'react-i18next';
import { SEASON_LABELS, TAG_LABELS } from '../../../brand/labels';
import { SEASONS, type Place } from '../../../domain/place';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Row } from '../ui/Flex';
import { ATTRIBUTE_ICONS } from './attributeIcons';

export function AboutCard({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { description, tags, seasons, activityTypes } = place;
  const isAllYear = seasons.length === 0 || seasons.length === SEASONS.length;
  const seasonsText = seasons.map((season) => SEASON_LABELS[season]).join(', ');

  return (
    <Card title={t('place.about')}>
      {description !== '' && <AppText selectable>{description}</AppText>}
      <FactRow label={t('place.seasons')} value={isAllYear ? t('place.allYear') : seasonsText} />
      {activityTypes.length > 0 && (
        <FactRow label={t('place.activities')} value={activityTypes.join(', ')} />
      )}
      {tags.length > 0 && (
        <Row wraps>
          {tags.map((tag) => (
            <Badge
              key={tag}
              icon={ATTRIBUTE_ICONS[tag]}
              label={TAG_LABELS[tag]}
              tone={tag === 'water' || tag === 'spring' ? 'info' : 'accent'}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
