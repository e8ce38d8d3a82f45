import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../../i18n';
import { AndroidDatePicker, IosDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const JUST_AFTER_MIDNIGHT = new Date(2027, 0, 19, 0, 30);

function renderPicker(Picker, props) {
  const onConfirm = jest.fn();
  render(
    <Picker
      mode="date"
      initialValue="2027-01-09"
      minimumDay="2027-01-08"
      onConfirm={onConfirm}
      onClose={() => {}}
      {...props}
    />,
  );
  return onConfirm;
}

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test.each([
    [{ mode: 'date' }, '2027-01-19'],
    [{ mode: 'time', initialValue: '09:00' }, '00:30'],
  ])('%j returns local fields', (props, expected) => {
    const onConfirm = renderPicker(AndroidDatePicker, props);
    getDialogOptions().onValueChange({}, JUST_AFTER_MIDNIGHT);
    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  test('days before minimumDay are disabled', () => {
    renderPicker(AndroidDatePicker);
    expect(getDialogOptions().minimumDate).toEqual(new Date(2027, 0, 8));
  });

  test('dismissing confirms nothing', () => {
    const onConfirm = renderPicker(AndroidDatePicker);
    getDialogOptions().onDismiss();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

test.each([
  ['אישור', [['2027-01-19']]],
  ['ביטול', []],
])('on iOS, %s after turning the spinner confirms %j', (buttonLabel, expectedCalls) => {
  const onConfirm = renderPicker(IosDatePicker);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, JUST_AFTER_MIDNIGHT);
  fireEvent.press(screen.getByRole('button', { name: buttonLabel }));
  expect(onConfirm.mock.calls).toEqual(expectedCalls);
});
