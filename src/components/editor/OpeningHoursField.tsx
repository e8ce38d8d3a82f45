import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWeekday } from '../../../brand/dateText';
import { WEEKDAYS } from '../../../domain/calendar';
import { MAX_OPENING_SPAN_COUNT } from '../../../domain/placeRecords';
import { parseTime } from '../../../domain/typedInput';
import type { PlaceFormValues } from '../../hooks/editor/placeFormValues';
import { useFormField } from '../../hooks/editor/useFormField';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

function SpanFields({ index }: { index: number }) {
  const { t } = useTranslation();
  const open = useFormField(`venue.openingHours.${index}.open`);
  const close = useFormField(`venue.openingHours.${index}.close`);
  const [openTime, closeTime] = [parseTime(open.value), parseTime(close.value)];
  const isOvernight = openTime && closeTime && closeTime <= openTime;
  return (
    <>
      <Column fills>
        <TextField {...open} label={t('editor.fields.open')} inputMode="decimal" />
      </Column>
      <Column fills>
        <TextField
          {...close}
          label={t('editor.fields.close')}
          hint={isOvernight ? t('editor.fields.nextDay') : undefined}
          inputMode="decimal"
        />
      </Column>
    </>
  );
}

export function OpeningHoursField() {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<PlaceFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'venue.openingHours' });

  /** A day's first span starts as a copy of the last one entered, since most days repeat. */
  function addSpan(day: number) {
    const spans = getValues('venue.openingHours');
    const template = spans.some((span) => span.day === day) ? undefined : spans.at(-1);
    append({ open: '', close: '', ...template, day }, { shouldFocus: false });
  }

  return (
    <Field label={t('editor.fields.hours')} hint={t('editor.fields.hoursHint')}>
      {WEEKDAYS.map((day) => (
        <Column key={day} gap={4} role="group" aria-label={formatWeekday(day)}>
          <Row style={styles.dayRow}>
            <AppText variant="strong">{formatWeekday(day)}</AppText>
            <IconButton
              variant="tinted"
              icon="add"
              label={t('editor.addSpan', { weekday: formatWeekday(day) })}
              disabled={fields.length >= MAX_OPENING_SPAN_COUNT}
              onPress={() => addSpan(day)}
            />
          </Row>
          {fields.map(
            (span, index) =>
              span.day === day && (
                <Row key={span.id} style={styles.spanRow}>
                  <SpanFields index={index} />
                  <IconButton
                    variant="plain"
                    icon="trash-outline"
                    label={t('editor.removeSpan')}
                    onPress={() => remove(index)}
                    style={styles.removeButton}
                  />
                </Row>
              ),
          )}
        </Column>
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  dayRow: { justifyContent: 'space-between' },
  spanRow: { alignItems: 'flex-start' },
  removeButton: { marginTop: 28 },
});
