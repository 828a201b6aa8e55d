import { useTranslation } from 'react-i18next';
import { Checkbox, FormField, Icon } from '../../../components';
import { iconsByFieldType } from '../utils/fieldTypes';
import { ChoiceField } from './ChoiceField';
import { ReasonsField } from './ReasonsField';

/** The inputs for the properties that a protected field cannot change. */
export function FieldRuleInputs({ control, type }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        component={ChoiceField}
        control={control}
        name="type"
        label={t('admin.field.type')}
        options={Object.entries(iconsByFieldType).map(([value, icon]) => ({
          value,
          graphic: <Icon name={icon} size={22} />,
          label: t(`admin.field.types.${value}`),
        }))}
      />
      <FormField component={ReasonsField} control={control} name="reasons" />
      <FormField
        component={Checkbox}
        control={control}
        name="required"
        label={t('admin.editor.required')}
        description={t('admin.editor.requiredHint')}
      />
      {type === 'date' && (
        <FormField
          component={Checkbox}
          control={control}
          name="allowsFutureDate"
          label={t('admin.field.allowsFutureDate')}
          description={t('admin.field.allowsFutureDateHint')}
        />
      )}
    </>
  );
}
