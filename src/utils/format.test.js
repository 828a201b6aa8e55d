import { formatCountdown, formatIdentifier, formatRupiah } from './format';

test.each([
  [0, 'Rp0'],
  [25000, 'Rp25.000'],
  [2150000, 'Rp2.150.000'],
])('formats %d rupiah as %s', (amount, expected) => {
  expect(formatRupiah(amount)).toBe(expected);
});

test.each([
  ['+6281200000001', '0812 0000 0001'],
  ['siti@example.com', 'siti@example.com'],
])('shows identifier %s as %s', (identifier, expected) => {
  expect(formatIdentifier(identifier)).toBe(expected);
});

test('pads the seconds of a countdown', () => {
  expect(formatCountdown(845)).toBe('14:05');
});
