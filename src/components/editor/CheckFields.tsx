import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../brand/dateText';
import {
  CHECK_LABELS,
  DIFFICULTY_LABELS,
  SHADE_LABELS,
  STROLLER_LABELS,
} from '../../../brand/labels';
import { DIFFICULTIES, SHADE_LEVELS } from '../../../domain/placeRecords';
import { useServices } from '../../contexts/ServicesContext';
import { useFormField } from '../../hooks/editor/useFormField';
import { useIsraelNow } from '../../hooks/useNow';
import { Chip } from '../ui/Chip';
import { SingleChoiceField } from '../ui/ChoiceField';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { TextField } from '../ui/TextField';

function CheckDateField() {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const { value: day, onChange } = useFormField('check.checkedAt');
  const today = useIsraelNow().day;
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field label={t('editor.fields.checkedAt')}>
      <Row>
        <Chip
          icon="calendar-outline"
          label={day ? formatDay(day, 'withoutWeekday') : t('editor.fields.noDate')}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <DatePicker
          mode="date"
          initialValue={day ?? today}
          maximumDay={today}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

export function CheckFields() {
  const { t } = useTranslation();
  const difficulty = useFormField('check.difficulty');
  const shade = useFormField('check.shade');
  const stroller = useFormField('check.strollerAccessible');
  const duration = useFormField('check.durationMin');

  return (
    <>
      <SingleChoiceField
        {...difficulty}
        label={CHECK_LABELS.difficulty}
        options={DIFFICULTIES}
        formatOption={(option) => DIFFICULTY_LABELS[option]}
      />
      <SingleChoiceField
        {...shade}
        label={CHECK_LABELS.shade}
        options={SHADE_LEVELS}
        formatOption={(option) => SHADE_LABELS[option]}
      />
      <SingleChoiceField
        {...stroller}
        label={CHECK_LABELS.stroller}
        options={[true, false]}
        formatOption={(isAccessible) => STROLLER_LABELS[isAccessible ? 'yes' : 'no']}
      />
      <TextField {...duration} label={t('editor.fields.duration')} inputMode="numeric" />
      <CheckDateField />
    </>
  );
}
