import { i18n } from '../../../i18n';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_FIELD_COUNT = 30;
export const MAX_OPTION_COUNT = 50;
const MAX_SERVICE_DAYS = 30;

const PROTECTED_MARITAL_STATUSES = ['single', 'married', 'divorced', 'widowed'];

export const serviceDaysRules = {
  validate: text => {
    const dayCount = Number(text);
    const isValid =
      Number.isInteger(dayCount) &&
      dayCount >= 1 &&
      dayCount <= MAX_SERVICE_DAYS;
    return (
      isValid ||
      i18n.t('admin.details.serviceDaysInvalid', { limit: MAX_SERVICE_DAYS })
    );
  },
};

/** The automatic age check reads these options. */
export function isProtectedOption(field, option) {
  return (
    Boolean(field.protected) &&
    field.key === 'maritalStatus' &&
    PROTECTED_MARITAL_STATUSES.includes(option.value)
  );
}
