import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openPicker(props) {
  render(
    <DatePicker
      mode="date"
      label="Date of birth"
      value=""
      maximumDate="2027-01-08"
      {...props}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Date of birth' }));
  const nativePicker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return nativePicker.mock.lastCall[0];
}

test('allows a birth date in 1955', async () => {
  const { minimumDate } = await openPicker();
  expect(minimumDate.getTime()).toBeLessThan(new Date(1955, 3, 12).getTime());
});

test.each(['', '1955-04-12'])(
  'opens at local noon for the value %p',
  async value => {
    const pickerProps = await openPicker({ value });
    expect(pickerProps.value.getHours()).toBe(12);
  },
);

test.each([0, 23])(
  'reports the local calendar date picked at hour %d',
  async hour => {
    const onChange = jest.fn();
    const { onValueChange } = await openPicker({ onChange });

    act(() => onValueChange({}, new Date(1990, 7, 17, hour)));
    if (Platform.OS === 'ios')
      await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('1990-08-17');
  },
);
