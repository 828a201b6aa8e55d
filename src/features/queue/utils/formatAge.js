import { i18n } from '../../../i18n';

/** Returns the time from `submittedAt` to `now` in its largest whole unit: 12 min, 5 h, 3 days. */
export function formatAge(submittedAt, now) {
  const minuteCount = Math.floor((now - Date.parse(submittedAt)) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount > 0) return i18n.t('queue.age.days', { count: dayCount });
  if (hourCount > 0) return i18n.t('queue.age.hours', { count: hourCount });
  if (minuteCount > 0)
    return i18n.t('queue.age.minutes', { count: minuteCount });
  return i18n.t('queue.age.now');
}
