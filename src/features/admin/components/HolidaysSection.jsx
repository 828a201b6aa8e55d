import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyListCard, SectionLabel } from '../../../components';
import { convertToOfficeTime } from '../../../utils/dates';
import { MAX_HOLIDAY_COUNT } from '../utils/officeRules';
import { AddButton } from './AddButton';
import { AddHolidaySheet } from './AddHolidaySheet';
import { DividedCard } from './DividedCard';
import { HolidayRow } from './HolidayRow';

export function HolidaysSection({ office }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [isPastShown, setIsPastShown] = useState(false);
  // The form outlives the sheet, so closing the sheet keeps what was typed.
  const form = useForm({ defaultValues: { date: '', name: '' } });

  const { holidays } = office;
  const [today] = convertToOfficeTime(new Date(), office).split('T');
  const upcomingHolidays = holidays.filter(({ date }) => date >= today);
  const shownHolidays = isPastShown ? holidays : upcomingHolidays;
  const hasPastHolidays = upcomingHolidays.length < holidays.length;
  const pastAction = {
    label: t(`admin.holidays.${isPastShown ? 'hidePast' : 'showPast'}`),
    onPress: () => setIsPastShown(!isPastShown),
  };

  return (
    <>
      <SectionLabel action={hasPastHolidays ? pastAction : undefined}>
        {t('admin.holidays.title')}
      </SectionLabel>
      {shownHolidays.length === 0 ? (
        <EmptyListCard
          icon="calendar-outline"
          message={t('admin.holidays.empty')}
        />
      ) : (
        <DividedCard>
          {shownHolidays.map(holiday => (
            <HolidayRow key={holiday.date} holiday={holiday} />
          ))}
        </DividedCard>
      )}
      <AddButton
        label={t('admin.holidays.add')}
        itemCount={holidays.length}
        limit={MAX_HOLIDAY_COUNT}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddHolidaySheet
          form={form}
          holidays={holidays}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
