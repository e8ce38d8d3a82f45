import { useTranslation } from 'react-i18next';
import { MessagePreview } from '../components/invitation/MessagePreview';
import { SchedulePicker } from '../components/invitation/SchedulePicker';
import { Button } from '../components/ui/Button';
import { Row } from '../components/ui/Flex';
import { Notice } from '../components/ui/Notice';
import { Sheet } from '../components/ui/Sheet';
import { TextField } from '../components/ui/TextField';
import { useInvitationDraft } from '../hooks/useInvitationDraft';
import type { ScreenProps } from '../types/routes';

const MAX_NOTE_LENGTH = 200;

export function ShareSheet({ route }: ScreenProps<'Share'>) {
  const { t } = useTranslation();
  const { place, schedule } = route.params;
  const draft = useInvitationDraft(place, schedule);

  const footer = (
    <Row wraps>
      <Button
        grows
        icon="logo-whatsapp"
        label={t('invitation.sendWhatsApp')}
        onPress={() => draft.sendInvitation('whatsApp')}
      />
      <Button
        grows
        variant="secondary"
        label={t('invitation.more')}
        onPress={() => draft.sendInvitation('shareSheet')}
      />
    </Row>
  );

  return (
    <Sheet
      title={t('invitation.title')}
      subtitle={place.name}
      footer={footer}
      holdsInput={draft.note !== ''}
    >
      <SchedulePicker draft={draft} />
      {draft.hasPassed && <Notice icon="time-outline" text={t('invitation.timePassed')} />}
      {draft.isVenueClosed && <Notice icon="time-outline" text={t('invitation.closed')} />}
      <TextField
        label={t('invitation.note')}
        placeholder={t('invitation.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
        value={draft.note}
        onChange={draft.setNote}
      />
      <MessagePreview place={place} text={draft.message.text} />
    </Sheet>
  );
}
