import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import { pressButton } from '../../testkit/interactions';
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
  await pressButton('Date of birth');
  const nativePicker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return nativePicker.mock.lastCall[0];
}

async function pickValue({ onValueChange }, date) {
  act(() => onValueChange({}, date));
  if (Platform.OS === 'ios') await pressButton('Done');
}

test('allows a birth date in 1955', async () => {
  const { minimumDate } = await openPicker();
  expect(minimumDate.getTime()).toBeLessThan(new Date(1955, 3, 12).getTime());
});

test('allows the whole day of maximumDate', async () => {
  const { maximumDate } = await openPicker({ maximumDate: '2027-01-08' });
  expect(maximumDate).toEqual(new Date(2027, 0, 8, 23, 59, 59));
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
    const pickerProps = await openPicker({ onChange });

    await pickValue(pickerProps, new Date(1990, 7, 17, hour));

    expect(onChange).toHaveBeenCalledWith('1990-08-17');
  },
);

test('reports a picked time in 24-hour format', async () => {
  const onChange = jest.fn();
  const pickerProps = await openPicker({
    mode: 'time',
    value: '08:00',
    onChange,
  });

  await pickValue(pickerProps, new Date(2000, 0, 1, 15, 30));

  expect(onChange).toHaveBeenCalledWith('15:30');
});
