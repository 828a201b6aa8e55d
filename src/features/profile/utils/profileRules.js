import { i18n } from '../../../i18n';
import { getToday, isCalendarDate } from '../../../utils/dates';
import { getFieldErrorMessage } from '../../../utils/errors';

/** The length of a NIK and of a family card number. */
export const REGISTRY_NUMBER_LENGTH = 16;
const POSTAL_CODE_LENGTH = 5;

/** Returns the message for a wrong digit count, or undefined for a valid number. */
export function findRegistryNumberError(digits) {
  const excessCount = digits.length - REGISTRY_NUMBER_LENGTH;
  if (excessCount === 0) return undefined;
  if (digits === '') return getFieldErrorMessage('not_16_digits');
  return excessCount > 0
    ? i18n.t('profile.errors.excessDigits', { count: excessCount })
    : i18n.t('profile.errors.missingDigits', { count: -excessCount });
}

export const registryNumberRules = { validate: findRegistryNumberError };

export const birthDateRules = {
  validate(birthDate) {
    if (!isCalendarDate(birthDate)) return i18n.t('profile.errors.birthDate');
    return birthDate <= getToday() || getFieldErrorMessage('future_date');
  },
};

export const postalCodeRules = {
  validate: digits =>
    digits.length === POSTAL_CODE_LENGTH || i18n.t('profile.errors.postalCode'),
};

/** Also refuses a saved name that a later import of the regions removed. */
export function createRegionRules(regions) {
  return {
    validate: name =>
      regions.some(region => region.name === name) ||
      getFieldErrorMessage('unknown_option'),
  };
}
