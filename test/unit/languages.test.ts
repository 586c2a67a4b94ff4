import en from '../../assets/locales/en.json';
import {LANGUAGES} from '../../models/settings';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
const placeholdersIn = text => [...new Set(text.match(/{{.*?}}/g))].sort();

const english = new Map(flatten(en));

describe.each(LANGUAGES)('%s', language => {
  const translated = new Map(
    flatten(require(`../../assets/locales/${language}.json`)),
  );

  test('has every key, with each of its own plural forms', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const needed = [...english.keys()].flatMap(key =>
      PLURAL_FORM.test(key)
        ? pluralCategories.map(form => key.replace(PLURAL_FORM, `_${form}`))
        : key,
    );
    expect([...translated.keys()].sort()).toEqual([...new Set(needed)].sort());
  });

  test('keeps every placeholder and leaves nothing blank', () => {
    const faulty = [...translated].filter(
      ([key, text]) =>
        !text.trim() ||
        `${placeholdersIn(text)}` !==
          `${placeholdersIn(english.get(key.replace(PLURAL_FORM, '_other')) ?? '')}`,
    );
    expect(faulty).toEqual([]);
  });

  test('leaves no sentence in English', () => {
    const untranslated = [...translated].filter(
      ([key, text]) =>
        language !== 'en' &&
        text === english.get(key) &&
        /[a-z]+ [a-z]+ [a-z]+/.test(text),
    );
    expect(untranslated).toEqual([]);
  });
});
