import { localizeText } from '../../../i18n';
import { formatLongDate, isCalendarDate } from '../../../utils/dates';
import { selectByReason } from './selectByReason';

/** Returns the display text of a form value, or '' when it is empty or the field has no such option. */
export function formatFieldValue(field, value = '') {
  if (field.type === 'select') {
    const option = field.options.find(candidate => candidate.value === value);
    return option ? localizeText(option.label) : '';
  }
  return field.type === 'date' && isCalendarDate(value)
    ? formatLongDate(value)
    : value.trim();
}

/** @returns {{ key: string, label: string, text: string }[]} The filled fields that apply to `reason`. */
export function listFormValues(documentType, reason, formData) {
  return selectByReason(documentType.formFields, reason)
    .map(field => ({
      key: field.key,
      label: localizeText(field.label),
      text: formatFieldValue(field, formData[field.key]),
    }))
    .filter(({ text }) => text !== '');
}
