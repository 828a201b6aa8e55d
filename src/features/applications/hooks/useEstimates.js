import { useTranslation } from 'react-i18next';
import { useOffice } from '../../catalog/hooks/useOffice';
import { describeDueDate } from '../utils/describeDueDate';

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
    estimates.push({
      icon: 'calendar-outline',
      text: describeDueDate(dueAt, office),
    });
  }
  return estimates;
}
