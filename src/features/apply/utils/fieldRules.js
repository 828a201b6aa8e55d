import { getToday, isCalendarDate } from '../../../utils/dates';
import { selectByReason } from '../../catalog/utils/selectByReason';

// The decimal separator is a comma in Indonesian and a point in English.
const NUMBER_PATTERN = /^\d+([.,]\d+)?$/;

export function listDraftFields({ documentType, reason }) {
  return selectByReason(documentType.formFields, reason);
}

export function refusesFutureDate(field) {
  return field.type === 'date' && !field.allowsFutureDate;
}

/** Returns the FieldErrorCode that the server would give at submit, or null for a valid value. */
export function findFieldError(field, rawValue = '') {
  const value = rawValue.trim();
  if (value === '') return field.required ? 'required' : null;
  if (field.type === 'number' && !NUMBER_PATTERN.test(value)) return 'invalid';
  if (field.type === 'date' && !isCalendarDate(value)) return 'invalid';
  if (refusesFutureDate(field) && value > getToday()) return 'future_date';
  if (field.type === 'select') {
    const hasOption = field.options.some(option => option.value === value);
    return hasOption ? null : 'unknown_option';
  }
  return null;
}

export function listInvalidFields(draft) {
  return listDraftFields(draft).filter(field =>
    findFieldError(field, draft.formData[field.key]),
  );
}
