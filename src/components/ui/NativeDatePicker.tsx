import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DAY, MIN_DAY } from '../../../domain/primitives';
import type { DatePickerProps } from '../../services/device/types';
import { Dialog } from './Dialog';

// Values pass through the device's local fields in both directions, so no time zone shifts them.
const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A day without a daylight-saving change, on which every time exists. */
const TIME_REFERENCE_DAY = '2024-01-10';

function getPickerOptions({
  mode,
  initialValue,
  minimumDay = MIN_DAY,
  maximumDay = MAX_DAY,
}: DatePickerProps) {
  if (mode === 'time') return { mode, value: parseISO(`${TIME_REFERENCE_DAY}T${initialValue}`) };
  return {
    mode,
    value: parseISO(`${initialValue}T12:00`),
    minimumDate: parseISO(minimumDay),
    maximumDate: parseISO(`${maximumDay}T23:59`),
  };
}

export function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const { mode, onConfirm, onClose } = props;
  const options = getPickerOptions(props);
  const [date, setDate] = useState(options.value);

  return (
    <Dialog
      title={t(`invitation.pickerTitles.${mode}`)}
      onConfirm={() => onConfirm(format(date, VALUE_FORMATS[mode]))}
      onClose={onClose}
    >
      {/* iOS honors `locale` reliably only in the spinner display. */}
      <DateTimePicker
        {...options}
        value={date}
        display="spinner"
        locale="he-IL"
        onValueChange={(_event, newDate) => setDate(newDate)}
      />
    </Dialog>
  );
}

export function AndroidDatePicker(props: DatePickerProps) {
  const { mode, onConfirm, onClose } = props;

  const openSystemDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: true,
      onValueChange(_event, date) {
        onClose();
        onConfirm(format(date, VALUE_FORMATS[mode]));
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });
  useEffect(() => openSystemDialog(), []);

  return null;
}
