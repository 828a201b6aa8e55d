// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { id } from './id';

export const LANGUAGES = ['id', 'en'];

export const deviceLanguage =
  getLocales()[0].languageCode === 'en' ? 'en' : 'id';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, id: { translation: id } },
  lng: deviceLanguage,
  fallbackLng: 'id',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** @param {import('../api/schema').components['schemas']['LocalizedText']} [text] */
export function localizeText(text) {
  return text?.[i18n.language] || text?.id;
}
