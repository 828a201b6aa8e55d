import { useTranslation } from 'react-i18next';
import { Column, DateField, FormField, SelectField } from '../../../components';
import { localizeText } from '../../../i18n';
import { getAgeInYears, getToday, isCalendarDate } from '../../../utils/dates';
import { getFieldErrorMessage } from '../../../utils/errors';
import { getReturnKeyProps } from '../../../utils/getReturnKeyProps';
import { findFieldError, refusesFutureDate } from '../utils/fieldRules';

/** Renders a document type's `fields` (FieldDef[]) as the inputs of a react-hook-form `form`. */
export function DocumentFields({ form, fields }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {fields.map((field, index) => (
        <FormField
          key={field.key}
          control={form.control}
          name={field.key}
          label={localizeText(field.label)}
          labelNote={field.required ? undefined : t('common.optional')}
          rules={{ validate: value => validateValue(field, value) }}
          {...getInputProps(form, field, fields[index + 1])}
        />
      ))}
    </Column>
  );
}

function validateValue(field, value) {
  const errorCode = findFieldError(field, value);
  return errorCode === null || getFieldErrorMessage(errorCode);
}

function getInputProps(form, field, nextField) {
  if (field.type === 'date') {
    return {
      component: FormDateField,
      isBirthDate: field.key === 'childBirthDate',
      maximumDate: refusesFutureDate(field) ? getToday() : undefined,
    };
  }
  if (field.type === 'select') {
    return {
      component: SelectField,
      options: field.options.map(({ value, label }) => ({
        value,
        label: localizeText(label),
      })),
    };
  }
  const isNextTyped = ['text', 'number'].includes(nextField?.type);
  const isCertificateNumber = field.key === 'birthCertificateNumber';
  return {
    inputMode: field.type === 'number' ? 'decimal' : 'text',
    autoCapitalize: isCertificateNumber ? 'characters' : 'words',
    autoCorrect: false,
    ...getReturnKeyProps(form, isNextTyped ? nextField.key : undefined),
  };
}

function FormDateField({ value = '', isBirthDate, ...props }) {
  const { t } = useTranslation();
  // A draft holds free text here when an administrator has since changed the field's type.
  const date = isCalendarDate(value) ? value : '';
  const ageHint =
    isBirthDate && date
      ? t('apply.form.age', { count: Math.max(getAgeInYears(date), 0) })
      : undefined;
  return <DateField value={date} hint={ageHint} {...props} />;
}
