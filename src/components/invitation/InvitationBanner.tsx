import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatDayAndTime } from '../../../brand/dateText';
import { joinFacts } from '../../../brand/placeText';
import { countDaysBetween } from '../../../domain/calendar';
import { buildCalendarUrl } from '../../../domain/invitationLink';
import { useServices } from '../../contexts/ServicesContext';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useIsraelNow } from '../../hooks/useNow';
import type { SavedOuting } from '../../stores/outingsStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { useTone } from '../ui/tone';

export function InvitationBanner({ outing }: { outing: SavedOuting }) {
  const { t } = useTranslation();
  const { device, outings } = useServices();
  const { openWebPage } = useExternalActions();
  const { background } = useTone('accent');
  const remainingDayCount = countDaysBetween(useIsraelNow().day, outing.day);
  const isSaved = useStore(outings, ({ value }) =>
    value.some(
      ({ placeId, day, time }) =>
        placeId === outing.placeId && day === outing.day && time === outing.time,
    ),
  );
  const dateText = formatDayAndTime(outing.day, outing.time);

  if (remainingDayCount < 0) {
    return (
      <Notice
        tone="neutral"
        icon="calendar-outline"
        text={t('invitation.passed')}
        detail={dateText}
      />
    );
  }
  return (
    <Card style={background}>
      <Row gap={12}>
        <Icon name={isSaved ? 'checkmark-circle' : 'mail-open-outline'} size={28} color="accent" />
        <Column fills gap={0}>
          <AppText variant="small" color="accent">
            {joinFacts(
              t(isSaved ? 'invitation.kept' : 'invitation.invited'),
              t('invitation.countdown', { count: remainingDayCount }),
            )}
          </AppText>
          <AppText variant="strong">{dateText}</AppText>
        </Column>
      </Row>
      <Row wraps>
        {!isSaved && (
          <Button
            grows
            isCompact
            icon="bookmark-outline"
            label={t('invitation.keep')}
            onPress={() => outings.saveOuting(outing)}
          />
        )}
        <Button
          grows
          isCompact
          variant="secondary"
          icon="calendar-outline"
          label={t('invitation.addToCalendar')}
          onPress={() => openWebPage(buildCalendarUrl(device.apiUrl, outing))}
        />
      </Row>
    </Card>
  );
}
