import { buildOffice } from '../../../../testkit/factories';
import { formatOpeningHours, getOpeningStatus } from './openingHours';

function buildDay(weekday, closes = '15:00') {
  return { weekday, opens: '08:00', closes };
}

test.each([
  [
    [buildDay(1), buildDay(2), buildDay(3), buildDay(4), buildDay(5, '11:00')],
    'Mon–Thu 08:00–15:00 · Fri 08:00–11:00',
  ],
  [[buildDay(1), buildDay(3)], 'Mon 08:00–15:00 · Wed 08:00–15:00'],
  [[buildDay(6), buildDay(7)], 'Sat–Sun 08:00–15:00'],
])('groups consecutive days that have equal hours (%#)', (hours, expected) => {
  expect(formatOpeningHours(hours)).toBe(expected);
});

test.each([
  ['2027-01-07T07:59+07:00', false, 'Closed · opens at 08:00'],
  ['2027-01-07T08:00+07:00', true, 'Open until 15:00'],
  ['2027-01-07T15:00+07:00', false, 'Closed · opens tomorrow at 08:00'],
  ['2027-01-08T16:00+07:00', false, 'Closed · opens Mon 11 Jan at 08:00'],
])('describes the opening status at %s', (instant, isOpen, label) => {
  expect(getOpeningStatus(buildOffice(), instant)).toEqual({ isOpen, label });
});

test('is closed on a holiday', () => {
  const office = buildOffice({
    holidays: [{ date: '2027-01-07', name: 'Cuti bersama' }],
  });
  expect(getOpeningStatus(office, '2027-01-07T10:00+07:00').isOpen).toBe(false);
});

test('reads the time in the time zone of the office', () => {
  const office = buildOffice({ utcOffsetMinutes: 540 });
  expect(getOpeningStatus(office, '2027-01-07T06:30+07:00').isOpen).toBe(true);
});
