import { useTranslation } from 'react-i18next';
import { convertToOfficeTime, formatWithPattern } from '../../../utils/dates';
import { useOffice } from '../../catalog/hooks/useOffice';

/** @returns {{ icon: string, text: string }[]} The queue position and the expected date, where they apply. */
export function useEstimates({ aheadCount, dueAt }) {
  const { t } = useTranslation();
  const office = useOffice().data;
  const estimates = [];
  if (aheadCount !== undefined) {
    estimates.push({
      icon: 'people-outline',
      text: t('applications.ahead', { count: aheadCount }),
    });
  }
  if (dueAt && office) {
    const officeTime = convertToOfficeTime(dueAt, office);
    estimates.push({
      icon: 'calendar-outline',
      text: t('applications.expected', {
        date: formatWithPattern(officeTime, 'EEE d MMM'),
      }),
    });
  }
  return estimates;
}
