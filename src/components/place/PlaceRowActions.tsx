import { useTranslation } from 'react-i18next';
import type { Schedule } from '../../../domain/invitationLink';
import type { Place } from '../../../domain/place';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ClosingNotice } from '../directions/ClosingNotice';
import { NavigateButton } from '../directions/NavigateButton';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';

/** With `schedule`, the invitation repeats that day and time. */
export function PlaceRowActions({ place, schedule }: { place: Place; schedule?: Schedule }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      {place.venue && <ClosingNotice venue={place.venue} plannedDay={schedule?.day} />}
      <Row wraps>
        <NavigateButton place={place} isCompact />
        <Button
          grows
          isCompact
          variant="secondary"
          icon="people-outline"
          label={t(schedule ? 'invitation.inviteAgain' : 'invitation.invite')}
          accessibilityHint={place.name}
          onPress={() => navigation.navigate('Share', { place, schedule })}
        />
      </Row>
    </>
  );
}
