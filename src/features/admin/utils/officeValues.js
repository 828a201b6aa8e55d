import { getLocalizedValues } from './localizedValues';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const timeZones = {
  'Asia/Jakarta': { name: 'WIB', offset: 'UTC+7' },
  'Asia/Makassar': { name: 'WITA', offset: 'UTC+8' },
  'Asia/Jayapura': { name: 'WIT', offset: 'UTC+9' },
};

/** The server returns a default office with no address until an administrator saves one. */
export function isOfficeConfigured(office) {
  return office.address !== '';
}

export function getOfficeDetailValues(office) {
  return {
    name: getLocalizedValues(office.name),
    // The default regency is a generic label that every office must replace.
    regency: getLocalizedValues(
      isOfficeConfigured(office) ? office.regency : undefined,
    ),
    address: office.address,
    phone: office.phone ?? '',
    email: office.email ?? '',
    timeZone: office.timeZone,
  };
}

export function buildOfficeInput(office) {
  const { hours, holidays, revision } = office;
  return {
    ...getOfficeDetailValues(office),
    hours,
    holidays,
    expectedRevision: revision,
  };
}

/** A closed day starts with the times of the week's first open day. */
export function getDayValues(hours, weekday) {
  const dayHours = hours.find(day => day.weekday === weekday);
  const { opens, closes } = dayHours ?? hours[0];
  return { weekdays: [weekday], isOpen: Boolean(dayHours), opens, closes };
}

export function haveSameHours(hours, otherHours, weekdays) {
  return weekdays.every(weekday => {
    const day = hours.find(item => item.weekday === weekday);
    const otherDay = otherHours.find(item => item.weekday === weekday);
    return day?.opens === otherDay?.opens && day?.closes === otherDay?.closes;
  });
}

export function applyDayValues(hours, { weekdays, isOpen, opens, closes }) {
  const otherDays = hours.filter(day => !weekdays.includes(day.weekday));
  if (!isOpen) return otherDays;
  return [
    ...otherDays,
    ...weekdays.map(weekday => ({ weekday, opens, closes })),
  ];
}
