import { getDayPeriod } from './getDayPeriod';

test.each([
  [3, 'evening'],
  [4, 'morning'],
  [11, 'lateMorning'],
  [12, 'afternoon'],
  [15, 'lateAfternoon'],
  [18, 'evening'],
])('hour %i is in the period %s', (hour, expectedPeriod) => {
  expect(getDayPeriod(hour)).toBe(expectedPeriod);
});
