import 'intl-pluralrules';
import {createInstance} from 'i18next';
import en from '../../assets/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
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
