import { ChoiceChip, Field, Row } from '../../../components';
import { toggleItem } from '../../../utils/arrays';
import { formatWeekday } from '../../catalog/utils/openingHours';
import { WEEKDAYS } from '../utils/officeValues';

/** `value` is a list of ISO weekdays. */
export function WeekdaysField({ value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Row wrap gap="sm" rowGap="none">
        {WEEKDAYS.map(weekday => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleItem(value, weekday))}
          />
        ))}
      </Row>
    </Field>
  );
}
