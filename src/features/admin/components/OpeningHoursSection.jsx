import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionLabel } from '../../../components';
import { formatWeekday } from '../../catalog/utils/openingHours';
import { WEEKDAYS } from '../utils/officeValues';
import { DayHoursSheet } from './DayHoursSheet';
import { DividedCard } from './DividedCard';

export function OpeningHoursSection({ office }) {
  const { t } = useTranslation();
  const [editedWeekday, setEditedWeekday] = useState(null);

  function formatDayHours(weekday) {
    const dayHours = office.hours.find(day => day.weekday === weekday);
    return dayHours
      ? `${dayHours.opens}–${dayHours.closes}`
      : t('domain.hours.closed');
  }

  return (
    <>
      <SectionLabel>{t('admin.hours.title')}</SectionLabel>
      <DividedCard gap="none">
        {WEEKDAYS.map(weekday => (
          <ListRow
            key={weekday}
            title={formatWeekday(weekday, 'wide')}
            value={formatDayHours(weekday)}
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </DividedCard>
      {editedWeekday !== null && (
        <DayHoursSheet
          office={office}
          weekday={editedWeekday}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </>
  );
}
