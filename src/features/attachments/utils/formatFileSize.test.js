import { i18n } from '../../../i18n';
import { formatFileSize } from './formatFileSize';

test.each([
  [12, 'en', '1 KB'],
  [421_888, 'en', '412 KB'],
  [1_040_000, 'en', '1 MB'],
  [1_468_006, 'en', '1.4 MB'],
  [1_468_006, 'id', '1,4 MB'],
])(
  'formats %d bytes in %s as %s',
  async (sizeBytes, language, expectedText) => {
    await i18n.changeLanguage(language);
    expect(formatFileSize(sizeBytes)).toBe(expectedText);
  },
);
