import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { PickerSheet, Touchable } from '../components';
import { useTheme } from '../theme';

// With only a maximum, Android's picker starts at 1970.
const MINIMUM_DATE = '1900-01-01';
const MAXIMUM_DATE = '2100-12-31';

// A date is parsed at local noon, so that historical UTC offsets cannot move it to another day.
const modes = {
  date: {
    pattern: 'yyyy-MM-dd',
    parseValue: value => parseISO(`${value}T12:00`),
  },
  time: {
    pattern: 'HH:mm',
    parseValue: value => parseISO(`2000-01-01T${value}`),
  },
};

/**
 * Opens the system picker when `children` is pressed.
 * `value` is YYYY-MM-DD in date mode and HH:MM in time mode, or empty.
 */
export function DatePicker({
  mode,
  label,
  value,
  valueText,
  maximumDate = MAXIMUM_DATE,
  onChange,
  children,
}) {
  const { i18n } = useTranslation();
  const { scheme } = useTheme();
  const [pendingDate, setPendingDate] = useState(null);
  const { pattern, parseValue } = modes[mode];
  const pickerOptions = {
    mode,
    display: 'spinner',
    minimumDate: parseISO(MINIMUM_DATE),
    maximumDate: parseISO(`${maximumDate}T23:59:59`),
  };

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = parseValue(value || format(new Date(), pattern));
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerOptions,
        is24Hour: true,
        value: initialDate,
        onValueChange: (_event, date) => onChange(format(date, pattern)),
      });
    } else {
      setPendingDate(initialDate);
    }
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
      >
        {children}
      </Touchable>
      {pendingDate && (
        <PickerSheet
          title={label}
          onConfirm={() => onChange(format(pendingDate, pattern))}
          onClose={() => setPendingDate(null)}
        >
          <DateTimePicker
            {...pickerOptions}
            value={pendingDate}
            locale={i18n.language}
            themeVariant={scheme}
            style={styles.picker}
            onValueChange={(_event, date) => setPendingDate(date)}
          />
        </PickerSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
