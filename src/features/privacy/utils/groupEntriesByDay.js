import { formatLongDate } from '../../../utils/dates';

/** Returns list rows: `{ id, dayLabel }` before the `{ id, entry }` rows of each day on the device's clock. */
export function groupEntriesByDay(entries) {
  const rows = [];
  let previousDayLabel;
  for (const entry of entries) {
    const dayLabel = formatLongDate(entry.at);
    if (dayLabel !== previousDayLabel) rows.push({ id: dayLabel, dayLabel });
    rows.push({ id: entry.id, entry });
    previousDayLabel = dayLabel;
  }
  return rows;
}
