import { i18n } from '../../../i18n';
import { requiredRules } from '../../../utils/validation';
import { applyDayValues } from './officeValues';

export const MAX_HOLIDAY_COUNT = 200;

export const closingTimeRules = {
  validate: (closes, { opens }) =>
    closes > opens || i18n.t('admin.hours.closesTooEarly'),
};

export function getWeekdaysRules(hours) {
  return {
    validate: (weekdays, dayValues) => {
      if (weekdays.length === 0) return i18n.t('admin.hours.noDayChosen');
      return (
        applyDayValues(hours, dayValues).length > 0 ||
        i18n.t('admin.hours.noOpenDay')
      );
    },
  };
}

export function getHolidayDateRules(holidays) {
  return {
    validate: {
      required: requiredRules.validate,
      unique: date =>
        holidays.every(holiday => holiday.date !== date) ||
        i18n.t('admin.holidays.duplicate'),
    },
  };
}
