import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../runtime/RuntimeContext';
import { formatLongDate } from '../../utils/dates';
import { Field } from './Field';
import { PickerBox } from './PickerBox';

/** `value` and `maximumDate` are YYYY-MM-DD. With `mode="time"`, `value` is HH:MM. */
export function DateField({
  mode = 'date',
  value = '',
  maximumDate,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const isDate = mode === 'date';
  const valueText = isDate && value ? formatLongDate(value) : value;

  return (
    <Field {...fieldProps}>
      <DatePicker
        mode={mode}
        label={fieldProps.label}
        value={value}
        valueText={valueText}
        maximumDate={maximumDate}
        onChange={onChange}
      >
        <PickerBox
          valueText={valueText}
          placeholder={t(isDate ? 'common.chooseDate' : 'common.choose')}
          icon={isDate ? 'calendar-outline' : 'time-outline'}
          isInvalid={Boolean(fieldProps.error)}
        />
      </DatePicker>
    </Field>
  );
}
