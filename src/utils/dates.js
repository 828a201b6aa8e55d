import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isValid } from 'date-fns/isValid';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';

const locales = { en: enGB, id };

export function getDateLocale() {
  return locales[i18n.language];
}

/** `isoText` is a timestamp, shown in the device's zone, or a YYYY-MM-DD date, shown as it is. */
export function formatWithPattern(isoText, pattern) {
  return format(parseISO(isoText), pattern, { locale: getDateLocale() });
}

/** 12 March 1990 */
export function formatLongDate(isoText) {
  return formatWithPattern(isoText, 'd MMMM yyyy');
}

/** 5 Jan, or 2 Jun 2026 in another year */
export function formatShortDate(isoText) {
  return formatWithPattern(
    isoText,
    isThisYear(parseISO(isoText)) ? 'd MMM' : 'd MMM yyyy',
  );
}

/** 5 Jan, 09:12 */
export function formatDateTime(isoText) {
  return `${formatShortDate(isoText)}, ${formatWithPattern(isoText, 'HH:mm')}`;
}

/** Returns the wall-clock time in the office's zone as YYYY-MM-DDTHH:mm. `instant` is any argument of Date. */
export function convertToOfficeTime(instant, { utcOffsetMinutes }) {
  const shiftedTime = new Date(instant).getTime() + utcOffsetMinutes * 60_000;
  return new Date(shiftedTime).toISOString().slice(0, 16);
}

/** True for an existing date written as YYYY-MM-DD. */
export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the device's date as YYYY-MM-DD. */
export function getToday() {
  return format(new Date(), 'yyyy-MM-dd');
}

export function getAgeInYears(birthDate, onDate = getToday()) {
  return differenceInYears(parseISO(onDate), parseISO(birthDate));
}
