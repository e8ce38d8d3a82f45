import { useTranslation } from 'react-i18next';
import { formatWeekday } from '../../../brand/dateText';
import { OPENING_LABELS } from '../../../brand/labels';
import { formatCost, formatWeekdayHours } from '../../../brand/placeText';
import { getWeekday, WEEKDAYS } from '../../../domain/calendar';
import { getOpeningStatus } from '../../../domain/openingHours';
import type { VenueInfo } from '../../../domain/placeRecords';
import { useIsraelNow } from '../../hooks/useNow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

const STATUS_BADGES = {
  open: { label: OPENING_LABELS.open, tone: 'positive' },
  closing_soon: { label: OPENING_LABELS.open, tone: 'positive' },
  closed: { label: OPENING_LABELS.closed, tone: 'negative' },
  unlisted: { label: OPENING_LABELS.unlisted, tone: 'neutral' },
} as const;

export function VenueCards({ venue: { openingHours, costNis, tips } }: { venue: VenueInfo }) {
  const { t } = useTranslation();
  const now = useIsraelNow();
  const { state } = getOpeningStatus(openingHours, now);

  return (
    <>
      <Card
        title={t('place.venue')}
        accessory={<Badge icon="time-outline" {...STATUS_BADGES[state]} />}
      >
        <FactRow label={t('place.cost')} value={formatCost(costNis)} />
        {state !== 'unlisted' && (
          <Column gap={4}>
            {WEEKDAYS.map((weekday) => (
              <FactRow
                key={weekday}
                label={formatWeekday(weekday)}
                value={formatWeekdayHours(openingHours, weekday)}
                isEmphasized={weekday === getWeekday(now.day)}
              />
            ))}
          </Column>
        )}
      </Card>
      {tips.length > 0 && (
        <Card title={t('place.tips')}>
          {tips.map((tip, index) => (
            <Row key={index}>
              <Icon name="bulb-outline" color="accentIcon" />
              <AppText>{tip}</AppText>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
