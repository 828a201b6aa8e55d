import { useTranslation } from 'react-i18next';
import { DateField, FormField, Sheet, showToast } from '../../../components';
import { upsertItem } from '../../../utils/arrays';
import { requiredRules } from '../../../utils/validation';
import { useUpdateOffice } from '../hooks/useUpdateOffice';
import { getHolidayDateRules } from '../utils/officeRules';
import { SaveButton } from './SaveButton';

export function AddHolidaySheet({ form, holidays, onClose }) {
  const { t } = useTranslation();
  const mutation = useUpdateOffice({
    onSuccess: () => {
      form.reset();
      onClose();
      showToast(t('admin.holidays.added'));
    },
  });
  const saveHoliday = form.handleSubmit(holiday =>
    mutation.mutate(office => ({
      holidays: upsertItem(office.holidays, holiday, 'date'),
    })),
  );

  return (
    <Sheet
      title={t('admin.holidays.add')}
      footer={<SaveButton mutation={mutation} onPress={saveHoliday} />}
      onClose={onClose}
    >
      <FormField
        component={DateField}
        control={form.control}
        name="date"
        label={t('admin.holidays.date')}
        hint={t('admin.holidays.dateHint')}
        rules={getHolidayDateRules(holidays)}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('admin.holidays.name')}
        autoCapitalize="words"
        enterKeyHint="done"
        rules={requiredRules}
      />
    </Sheet>
  );
}
