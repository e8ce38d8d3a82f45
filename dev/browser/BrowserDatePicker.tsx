import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DAY } from '../../domain/primitives';
import { Dialog } from '../../src/components/ui/Dialog';
import type { DatePickerProps } from '../../src/services/device/types';

const INPUT_STYLE = {
  padding: 12,
  border: '1px solid gray',
  borderRadius: 10,
  font: '20px Rubik_400Regular',
};

export function BrowserDatePicker({
  mode,
  initialValue,
  minimumDay,
  maximumDay = MAX_DAY,
  onConfirm,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [validValue, setValidValue] = useState(initialValue);
  const title = t(`invitation.pickerTitles.${mode}`);

  return (
    <Dialog title={title} onConfirm={() => validValue && onConfirm(validValue)} onClose={onClose}>
      <input
        aria-label={title}
        type={mode}
        min={minimumDay}
        max={maximumDay}
        defaultValue={initialValue}
        onChange={({ target }) => setValidValue(target.validity.valid ? target.value : '')}
        style={INPUT_STYLE}
      />
    </Dialog>
  );
}
