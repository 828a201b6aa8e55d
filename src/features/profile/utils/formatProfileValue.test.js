import { formatProfileValue } from './formatProfileValue';

test.each([
  ['nik', '9999994506929001', '9999 9945 0692 9001'],
  ['kkNumber', '3404070101159001', '3404 0701 0115 9001'],
  ['birthDate', '1990-08-17', '17 August 1990'],
  ['phone', '+6281200000001', '0812 0000 0001'],
  ['fullName', 'Nur’aini', 'Nur’aini'],
])('formats %s', (key, value, expectedText) => {
  expect(formatProfileValue(key, value)).toBe(expectedText);
});
