import { i18n } from '../../../i18n';
import { formatFigure, formatShare, formatTick } from './reportFigures';

test.each([
  ['en', '1,234.6'],
  ['id', '1.234,6'],
])('uses the separators of the language %s', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatFigure(1234.56)).toBe(expected);
});

test.each([
  [800, '800'],
  [1500, '1.5k'],
  [400_000, '400k'],
])('formats the tick %d as %s', async (tick, expected) => {
  await i18n.changeLanguage('en');
  expect(formatTick(tick)).toBe(expected);
});

test.each([
  [undefined, '–'],
  [0, '0%'],
  [0.29, '29%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats the share %s as %s', (share, expected) => {
  expect(formatShare(share)).toBe(expected);
});
