import 'intl-pluralrules';
import {createInstance, type i18n as Translator} from 'i18next';
import en from '../../assets/locales/en.json';
import type {Language} from '../../models/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

// Only the language in use is ever loaded.
const STRINGS: Record<Language, () => Promise<{default: object}>> = {
  en: async () => ({default: en}),
  es: () => import('../../assets/locales/es.json'),
  pt: () => import('../../assets/locales/pt.json'),
  fr: () => import('../../assets/locales/fr.json'),
  de: () => import('../../assets/locales/de.json'),
  it: () => import('../../assets/locales/it.json'),
  nl: () => import('../../assets/locales/nl.json'),
  pl: () => import('../../assets/locales/pl.json'),
  ru: () => import('../../assets/locales/ru.json'),
  uk: () => import('../../assets/locales/uk.json'),
  tr: () => import('../../assets/locales/tr.json'),
  ar: () => import('../../assets/locales/ar.json'),
  hi: () => import('../../assets/locales/hi.json'),
  id: () => import('../../assets/locales/id.json'),
  zh: () => import('../../assets/locales/zh.json'),
  ja: () => import('../../assets/locales/ja.json'),
  ko: () => import('../../assets/locales/ko.json'),
};

export async function loadLanguage(i18n: Translator, language: Language) {
  const strings = await STRINGS[language]();
  i18n.addResourceBundle(language, 'translation', strings.default);
}

export function createTranslator() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {en: {translation: en}},
    initAsync: false,
    // React Native shows strings as text, so escaping would only garble them.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
