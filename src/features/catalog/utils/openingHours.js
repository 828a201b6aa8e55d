import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../../../i18n';
import {
  convertToOfficeTime,
  formatWithPattern,
  getDateLocale,
} from '../../../utils/dates';
import { joinWithDots } from '../../../utils/format';

const LOOKAHEAD_DAY_COUNT = 31;

/**
 * @param {number} weekday An ISO weekday; Monday is 1.
 * @param {'abbreviated' | 'wide'} [width]
 */
export function formatWeekday(weekday, width = 'abbreviated') {
  return getDateLocale().localize.day(weekday % 7, { width });
}

/** ['Mon–Thu 08:00–15:00', 'Fri 08:00–11:00']. `hours` is sorted by weekday. */
export function listOpeningHours(hours) {
  return groupConsecutiveDays(hours).map(formatDayGroup);
}

export function formatOpeningHours(hours) {
  return joinWithDots(...listOpeningHours(hours));
}

function groupConsecutiveDays(hours) {
  const groups = [];
  hours.forEach((day, index) => {
    const previousDay = hours[index - 1];
    const continuesGroup =
      previousDay?.weekday === day.weekday - 1 &&
      previousDay.opens === day.opens &&
      previousDay.closes === day.closes;
    if (continuesGroup) groups.at(-1).push(day);
    else groups.push([day]);
  });
  return groups;
}

function formatDayGroup(days) {
  const { weekday, opens, closes } = days[0];
  const dayRange =
    days.length === 1
      ? formatWeekday(weekday)
      : `${formatWeekday(weekday)}–${formatWeekday(days.at(-1).weekday)}`;
  return `${dayRange} ${opens}–${closes}`;
}

/**
 * Tells whether `office` is open at `instant`, in the office's time zone.
 * @returns {{ isOpen: boolean, label: string }} `label` reads "Open until 15:00" or names the next opening.
 */
export function getOpeningStatus(office, instant = Date.now()) {
  const [today, time] = convertToOfficeTime(instant, office).split('T');
  const todayHours = findHoursOnDate(office, today);
  if (todayHours && todayHours.opens <= time && time < todayHours.closes) {
    const label = i18n.t('domain.hours.openUntil', { time: todayHours.closes });
    return { isOpen: true, label };
  }
  return { isOpen: false, label: describeNextOpening(office, today, time) };
}

function findHoursOnDate({ hours, holidays }, date) {
  if (holidays.some(holiday => holiday.date === date)) return undefined;
  return hours.find(({ weekday }) => weekday === getISODay(parseISO(date)));
}

function describeNextOpening(office, today, currentTime) {
  for (let dayOffset = 0; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const date = format(addDays(parseISO(today), dayOffset), 'yyyy-MM-dd');
    const time = findHoursOnDate(office, date)?.opens;
    if (!time || (dayOffset === 0 && time <= currentTime)) continue;
    if (dayOffset === 0) return i18n.t('domain.hours.opensToday', { time });
    if (dayOffset === 1) return i18n.t('domain.hours.opensTomorrow', { time });
    const day = formatWithPattern(date, 'EEE d MMM');
    return i18n.t('domain.hours.opensOnDay', { day, time });
  }
  return i18n.t('domain.hours.closed');
}
