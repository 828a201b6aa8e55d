import { ChoiceChip, Field, Row } from '../../../components';
import { formatWeekday } from '../../catalog/utils/openingHours';
import { WEEKDAYS } from '../utils/officeValues';

/** `value` is a list of ISO weekdays. */
export function WeekdaysField({ value, onChange, ...fieldProps }) {
  function toggleWeekday(weekday) {
    onChange(
      value.includes(weekday)
        ? value.filter(selectedWeekday => selectedWeekday !== weekday)
        : [...value, weekday],
    );
  }

  return (
    <Field {...fieldProps}>
      <Row wrap gap="sm" rowGap="none">
        {WEEKDAYS.map(weekday => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}
