import { maskNik, matchesBirthDate } from './nik';

test.each([
  ['the first day for a man', '3404070101909028', '1990-01-01'],
  ['the last day for a man', '3404073112909029', '1990-12-31'],
  ['the first day for a woman', '3404074101909030', '1990-01-01'],
  ['the last day for a woman', '3404077112909031', '1990-12-31'],
  ['a leap day', '3404076902049032', '2004-02-29'],
  ['a year in this century', '3404071506259033', '2025-06-15'],
  ['the same year in the last century', '3404071506259033', '1925-06-15'],
  ['an unknown region prefix', '9999994506929001', '1992-06-05'],
])('matchesBirthDate accepts %s', (_name, nik, birthDate) => {
  expect(matchesBirthDate(nik, birthDate)).toBe(true);
});

test.each([
  ['day 00', '3404070001909034'],
  ['day 40', '3404074001909035'],
  ['day 72', '3404077201909036'],
  ['day 81', '3404078101909037'],
  ['month 00', '3404070100909038'],
  ['31 April', '3404077104909039'],
  ['29 February in a common year', '3404072902019040'],
  ['another year', '3404070101919041'],
])('matchesBirthDate refuses %s for 1990-01-01', (_name, nik) => {
  expect(matchesBirthDate(nik, '1990-01-01')).toBe(false);
});

test('maskNik keeps the first and last four digits', () => {
  expect(maskNik('3404075203909001')).toBe('3404 •••• •••• 9001');
});
