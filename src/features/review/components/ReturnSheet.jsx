import { useTranslation } from 'react-i18next';
import { Divider, FormField } from '../../../components';
import { requiredRules } from '../../../utils/validation';
import { DecisionSheet } from './DecisionSheet';
import { NoteField } from './NoteField';
import { ReturnedItemsField } from './ReturnedItemsField';

export function ReturnSheet(sheetProps) {
  const { t } = useTranslation();
  const { application, decision } = sheetProps;
  const { control } = decision.form;
  return (
    <DecisionSheet
      {...sheetProps}
      title={t('review.return.title')}
      confirmButton={{
        icon: 'arrow-undo-outline',
        label: t('review.return.confirm'),
      }}
    >
      <FormField
        component={ReturnedItemsField}
        application={application}
        control={control}
        name="returnedItems"
        rules={{ required: t('review.return.itemsRequired') }}
      />
      <Divider />
      <FormField
        component={NoteField}
        action="return"
        control={control}
        name="note"
        rules={requiredRules}
        label={t('review.note')}
      />
    </DecisionSheet>
  );
}
