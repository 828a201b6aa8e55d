import { useTranslation } from 'react-i18next';
import { Column, DateField, FormField } from '../../../components';
import { getToday } from '../../../utils/dates';
import { getReturnKeyProps } from '../../../utils/getReturnKeyProps';
import { requiredRules } from '../../../utils/validation';
import { birthDateRules, registryNumberRules } from '../utils/profileRules';
import { BirthDateHint } from './BirthDateHint';
import { RegionFields } from './RegionFields';
import { RegistryNumberField } from './RegistryNumberField';

/**
 * The inputs of the profile fields `names`, in a react-hook-form `form` whose defaults come from getProfileValues.
 * Naming the district also shows the village, which must belong to it.
 */
export function ProfileFields({ form, names }) {
  const { t } = useTranslation();
  const hasField = name => names.includes(name);
  const getTextFieldProps = (name, nextName) => ({
    control: form.control,
    name,
    label: t(`domain.profileFields.${name}`),
    ...getReturnKeyProps(form, hasField(nextName) ? nextName : undefined),
  });

  return (
    <Column gap="lg">
      {hasField('fullName') && (
        <FormField
          {...getTextFieldProps('fullName', 'nik')}
          rules={requiredRules}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      {hasField('nik') && (
        <FormField
          {...getTextFieldProps('nik', 'kkNumber')}
          component={RegistryNumberField}
          label={t('profile.fields.nik')}
          rules={registryNumberRules}
        />
      )}
      {hasField('kkNumber') && (
        <FormField
          {...getTextFieldProps('kkNumber')}
          component={RegistryNumberField}
          hint={t('profile.fields.kkNumberHint')}
          rules={registryNumberRules}
        />
      )}
      {hasField('birthDate') && (
        <FormField
          component={DateField}
          control={form.control}
          name="birthDate"
          label={t('domain.profileFields.birthDate')}
          maximumDate={getToday()}
          rules={birthDateRules}
        />
      )}
      {(hasField('nik') || hasField('birthDate')) && (
        <BirthDateHint control={form.control} />
      )}
      {(hasField('district') || hasField('village')) && (
        <RegionFields form={form} hasDistrictField={hasField('district')} />
      )}
      {hasField('addressLine') && (
        <FormField
          {...getTextFieldProps('addressLine', 'phone')}
          hint={t('profile.fields.addressLineHint')}
          rules={requiredRules}
          autoComplete="street-address"
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      {hasField('phone') && (
        <FormField
          {...getTextFieldProps('phone')}
          hint={t('profile.fields.phoneHint')}
          rules={requiredRules}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </Column>
  );
}
