import { i18n } from '../../../i18n';
import { convertToOfficeTime, formatWithPattern } from '../../../utils/dates';

/** "Expected Tue 12 Jan", in the office's zone, or that the office is late. */
export function describeDueDate(dueAt, office) {
  const isOverdue = Date.parse(dueAt) < Date.now();
  return i18n.t(isOverdue ? 'applications.overdue' : 'applications.expected', {
    date: formatWithPattern(
      convertToOfficeTime(dueAt, office),
      i18n.t('applications.dueDatePattern'),
    ),
  });
}
