import { i18n } from '../../../i18n';
import { getFieldErrorMessage } from '../../../utils/errors';

export const MAX_FEE = 100_000_000;

/** react-hook-form rules for a FeeField. `office` is undefined until it loads. */
export function getFeeRules(office) {
  return {
    validate: fee => {
      if (fee > 0 && office?.paymentsEnabled === false)
        return i18n.t('errors.codes.payments_unavailable');
      return fee <= MAX_FEE || getFieldErrorMessage('too_large');
    },
  };
}
