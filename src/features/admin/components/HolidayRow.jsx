import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  IconButton,
  ListRow,
  showToast,
} from '../../../components';
import { formatWithPattern } from '../../../utils/dates';
import { useUpdateOffice } from '../hooks/useUpdateOffice';
import { DateTile } from './DateTile';

export function HolidayRow({ holiday }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useUpdateOffice({
    onSuccess: () => showToast(t('admin.holidays.removed')),
  });
  const dateText = formatWithPattern(holiday.date, 'EEEE, d MMMM yyyy');

  function removeHoliday() {
    mutation.mutate(office => ({
      holidays: office.holidays.filter(({ date }) => date !== holiday.date),
    }));
  }

  return (
    <>
      <ListRow
        leading={<DateTile date={holiday.date} />}
        title={holiday.name}
        subtitle={formatWithPattern(holiday.date, 'EEE, d MMM yyyy')}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('admin.removeItem', { label: holiday.name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('admin.holidays.removeTitle')}
          message={t('admin.holidays.removeMessage', { dateText })}
          confirmLabel={t('admin.remove')}
          mutation={mutation}
          onConfirm={removeHoliday}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
