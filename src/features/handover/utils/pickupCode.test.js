import {
  normalizePickupCode,
  parseQrPayload,
  validatePickupCode,
} from './pickupCode';

test.each([
  ['LONTAR:PICKUP:7KQ4M9XD', '7KQ4M9XD'],
  ['LONTAR:PICKUP:', null],
  ['7KQ4M9XD', null],
  ['https://example.com/22', null],
  ['', null],
])('parses the QR payload %j as %j', (payload, expected) => {
  expect(parseQrPayload(payload)).toBe(expected);
});

test.each(['7kq4m9xd', ' 7KQ4 M9XD ', '7KQ4-M9XD'])('normalizes %j', text => {
  expect(normalizePickupCode(text)).toBe('7KQ4M9XD');
});

test.each([
  ['7KQ4 M9X', /8 letters and digits/],
  ['7KQ4 M9XDD', /8 letters and digits/],
  ['7ko4 m9xd', /never has 0, O, 1 or I/],
])('refuses the typed code %j', (text, expectedMessage) => {
  expect(validatePickupCode(text)).toMatch(expectedMessage);
});
