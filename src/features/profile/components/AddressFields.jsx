import { useTranslation } from 'react-i18next';
import { Column, FormField } from '../../../components';
import { getReturnKeyProps } from '../../../utils/getReturnKeyProps';
import { requiredRules } from '../../../utils/validation';
import { PostalCodeField } from './PostalCodeField';

/** The inputs of an AddressInput. Village and district are free text, because the address may be outside the regency. */
export function AddressFields({ form, namePrefix = '' }) {
  const { t } = useTranslation();
  const getFieldProps = (name, nextName) => ({
    control: form.control,
    name: namePrefix + name,
    label: t(`profile.address.${name}`),
    rules: requiredRules,
    autoCapitalize: 'words',
    autoCorrect: false,
    ...getReturnKeyProps(form, namePrefix + nextName),
  });

  return (
    <Column gap="lg">
      <FormField
        {...getFieldProps('label', 'recipient')}
        hint={t('profile.address.labelHint')}
        autoComplete="off"
      />
      <FormField {...getFieldProps('recipient', 'line')} autoComplete="name" />
      <FormField
        {...getFieldProps('line', 'village')}
        hint={t('profile.fields.addressLineHint')}
        autoComplete="street-address"
      />
      <FormField {...getFieldProps('village', 'district')} />
      <FormField
        {...getFieldProps('district', 'postalCode')}
        hint={t('profile.address.districtHint')}
      />
      <PostalCodeField form={form} name={`${namePrefix}postalCode`} />
    </Column>
  );
}
