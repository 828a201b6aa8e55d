import { createInstance } from 'i18next';
import { en } from '../../src/i18n/en';
import { id } from '../../src/i18n/id';

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, id: { translation: id } },
  interpolation: { escapeValue: false },
});

/** Returns the app's `t` function for `language`. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}
