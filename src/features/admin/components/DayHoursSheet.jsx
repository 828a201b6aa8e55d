import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import {
  Checkbox,
  Column,
  DateField,
  FormField,
  Row,
  Sheet,
  showToast,
} from '../../../components';
import { requiredRules } from '../../../utils/validation';
import { useUpdateOffice } from '../hooks/useUpdateOffice';
import { isRevisionConflict } from '../utils/isRevisionConflict';
import { closingTimeRules, getWeekdaysRules } from '../utils/officeRules';
import {
  applyDayValues,
  getDayValues,
  haveSameHours,
} from '../utils/officeValues';
import { SaveButton } from './SaveButton';
import { WeekdaysField } from './WeekdaysField';

/** Sets the hours of `weekday`, and of any other days that the user selects with it. */
export function DayHoursSheet({ office, weekday, onClose }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // A refetch changes `office` behind the sheet, where the user does not see it.
  const [baseOffice, setBaseOffice] = useState(office);
  const { hours } = baseOffice;
  const { control, handleSubmit } = useForm({
    defaultValues: getDayValues(hours, weekday),
  });
  const isOpen = useWatch({ control, name: 'isOpen' });
  const mutation = useUpdateOffice({
    onSuccess: () => {
      onClose();
      showToast(t('admin.hours.saved'));
    },
    onError: error => {
      if (isRevisionConflict(error))
        setBaseOffice(queryClient.getQueryData(queryKeys.office));
    },
  });
  const saveHours = handleSubmit(values =>
    mutation.mutate(latestOffice => ({
      hours: applyDayValues(latestOffice.hours, values),
      // Another administrator's edit is a conflict only if it changed a selected day.
      expectedRevision: haveSameHours(
        hours,
        latestOffice.hours,
        values.weekdays,
      )
        ? latestOffice.revision
        : baseOffice.revision,
    })),
  );

  return (
    <Sheet
      title={t('admin.hours.title')}
      footer={<SaveButton mutation={mutation} onPress={saveHours} />}
      onClose={onClose}
    >
      <FormField
        component={WeekdaysField}
        control={control}
        name="weekdays"
        label={t('admin.hours.days')}
        rules={getWeekdaysRules(hours)}
      />
      <FormField
        component={Checkbox}
        control={control}
        name="isOpen"
        label={t('admin.hours.isOpen')}
        description={t('admin.hours.isOpenHint')}
        rules={{ deps: 'weekdays' }}
      />
      {isOpen && (
        <Row align="flex-start">
          <Column fill>
            <FormField
              component={DateField}
              mode="time"
              control={control}
              name="opens"
              label={t('admin.hours.opens')}
              rules={{ ...requiredRules, deps: 'closes' }}
            />
          </Column>
          <Column fill>
            <FormField
              component={DateField}
              mode="time"
              control={control}
              name="closes"
              label={t('admin.hours.closes')}
              rules={closingTimeRules}
            />
          </Column>
        </Row>
      )}
    </Sheet>
  );
}
