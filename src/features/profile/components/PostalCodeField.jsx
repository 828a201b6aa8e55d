import { useTranslation } from 'react-i18next';
import { FormField, TextField } from '../../../components';
import { extractDigits } from '../../../utils/format';
import { postalCodeRules } from '../utils/profileRules';

export function PostalCodeField({ form, name }) {
  const { t } = useTranslation();
  return (
    <FormField
      component={DigitsField}
      control={form.control}
      name={name}
      label={t('profile.address.postalCode')}
      rules={postalCodeRules}
      inputMode="numeric"
      autoComplete="postal-code"
      enterKeyHint="done"
    />
  );
}

function DigitsField({ onChange, ...props }) {
  return (
    <TextField onChange={text => onChange(extractDigits(text))} {...props} />
  );
}
