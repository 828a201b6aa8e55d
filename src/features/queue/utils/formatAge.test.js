import { formatAge } from './formatAge';

test.each([
  ['2027-01-08T03:00:30Z', 'Just now'],
  ['2027-01-08T02:59:01Z', 'Just now'],
  ['2027-01-08T02:00:01Z', '59 min'],
  ['2027-01-07T03:00:01Z', '23 h'],
  ['2027-01-07T03:00:00Z', '1 day'],
  ['2027-01-05T02:00:00Z', '3 days'],
])('formats a submission at %s as %s', (submittedAt, expected) => {
  expect(formatAge(submittedAt, Date.parse('2027-01-08T03:00:00Z'))).toBe(
    expected,
  );
});
