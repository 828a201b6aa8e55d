import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components';
import { getReturnKeyProps } from '../../../utils/getReturnKeyProps';
import { requiredRules } from '../../../utils/validation';

/** The Indonesian and English inputs of the LocalizedText at `name`. English is always optional. */
export function LocalizedTextFields({
  form,
  name,
  label,
  hint,
  isOptional,
  multiline,
}) {
  const { t } = useTranslation();
  const indonesianName = `${name}.id`;
  const englishName = `${name}.en`;

  function validateOptionalText(indonesianText) {
    const hasOnlyEnglish =
      !indonesianText.trim() && form.getValues(englishName).trim();
    return hasOnlyEnglish ? t('admin.localized.indonesianMissing') : true;
  }

  return (
    <>
      <FormField
        control={form.control}
        name={indonesianName}
        label={t('admin.localized.id', { label })}
        labelNote={isOptional ? t('common.optional') : undefined}
        hint={hint}
        rules={isOptional ? { validate: validateOptionalText } : requiredRules}
        multiline={multiline}
        {...(!multiline && getReturnKeyProps(form, englishName))}
      />
      <FormField
        control={form.control}
        name={englishName}
        label={t('admin.localized.en', { label })}
        labelNote={t('common.optional')}
        multiline={multiline}
        {...(!multiline && getReturnKeyProps(form))}
      />
    </>
  );
}
