import { formatLongDate } from '../../../utils/dates';

/** Returns `entries` keyed by their formatted day in the device's time zone. */
export function groupEntriesByDay(entries) {
  const entriesByDay = {};
  for (const entry of entries) {
    const day = formatLongDate(entry.at);
    entriesByDay[day] ??= [];
    entriesByDay[day].push(entry);
  }
  return entriesByDay;
}
