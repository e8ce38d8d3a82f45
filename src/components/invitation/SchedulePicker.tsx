import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../brand/dateText';
import { useServices } from '../../contexts/ServicesContext';
import { QUICK_DAY_CHOICES, type InvitationDraft } from '../../hooks/useInvitationDraft';
import { Chip } from '../ui/Chip';
import { ChoiceTile } from '../ui/ChoiceTile';
import { Column, Row } from '../ui/Flex';

const DEFAULT_MEETING_TIME = '09:00';

export function SchedulePicker({ draft }: { draft: InvitationDraft }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const { day, time, dayChoice, quickDays } = draft;
  const customDayText = dayChoice === 'custom' && day && formatDay(day, 'withoutYear');
  const closePicker = () => setPickerMode(null);

  return (
    <Column gap={8}>
      <Row role="radiogroup" aria-label={t('invitation.when')}>
        {QUICK_DAY_CHOICES.map((choice) => (
          <ChoiceTile
            key={choice}
            label={t(`invitation.dayChoices.${choice}`)}
            detail={formatDay(quickDays[choice], 'numeric')}
            isSelected={choice === dayChoice}
            onPress={() => draft.setDayChoice(choice)}
          />
        ))}
      </Row>
      <Row wraps>
        <Chip
          icon="calendar-outline"
          label={customDayText || t('invitation.dayChoices.custom')}
          isSelected={dayChoice === 'custom'}
          onPress={() => setPickerMode('date')}
        />
        <Chip
          role="radio"
          label={t('invitation.dayChoices.none')}
          isSelected={dayChoice === 'none'}
          onPress={() => draft.setDayChoice('none')}
        />
        {day !== null && (
          <Chip
            icon="time-outline"
            label={time ? t('invitation.atTime', { time }) : t('invitation.addTime')}
            isSelected={time !== null}
            onPress={() => setPickerMode('time')}
          />
        )}
        {day !== null && time !== null && (
          <Chip
            icon="close"
            label={t('invitation.removeTime')}
            onPress={() => draft.setTime(null)}
          />
        )}
      </Row>
      {pickerMode === 'date' && (
        <DatePicker
          mode="date"
          initialValue={day ?? quickDays.today}
          minimumDay={quickDays.today}
          onConfirm={draft.selectCustomDay}
          onClose={closePicker}
        />
      )}
      {pickerMode === 'time' && (
        <DatePicker
          mode="time"
          initialValue={time ?? DEFAULT_MEETING_TIME}
          onConfirm={draft.setTime}
          onClose={closePicker}
        />
      )}
    </Column>
  );
}
