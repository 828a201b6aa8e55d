import { birthDateRules, findRegistryNumberError } from './profileRules';

test.each([
  [0, 'Enter all 16 digits.'],
  [12, 'Enter all 16 digits. 4 are missing.'],
  [15, 'Enter all 16 digits. One is missing.'],
  [16, undefined],
  [17, 'Enter only 16 digits. There is one too many.'],
  [19, 'Enter only 16 digits. There are 3 too many.'],
])(
  'a registry number of %i digits has the error %p',
  (digitCount, expectedMessage) => {
    expect(findRegistryNumberError('9'.repeat(digitCount))).toBe(
      expectedMessage,
    );
  },
);

test.each([
  ['', 'Choose your date of birth.'],
  ['2027-01-10', 'The date can’t be in the future.'],
  ['1955-04-12', true],
])('the birth date %p validates as %p', (birthDate, expectedResult) => {
  expect(birthDateRules.validate(birthDate)).toBe(expectedResult);
});
