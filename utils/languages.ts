import {LANGUAGES, type Language, type Settings} from '../models/settings';

const languageOf = (tag: string) =>
  LANGUAGES.find(code => code === tag.split('-')[0]);

export function chooseLanguage(
  locale: Settings['locale'],
  phoneTags: string[],
): Language {
  return locale === 'system'
    ? (phoneTags.map(languageOf).find(Boolean) ?? 'en')
    : locale;
}

/** Adds the phone's region, since en-GB and en-US write dates differently. */
export function withRegion(language: string, phoneTags: string[]): string {
  const region = phoneTags
    .find(tag => languageOf(tag) === language)
    ?.match(/-([A-Z]{2}|\d{3})\b/);
  return language + (region?.[0] ?? '');
}
