import { LANGUAGES } from '../../src/lib/localization/languages';
import { loadMessages } from '../../src/lib/localization/messages';

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

/** Returns `[key, text]` for each string of `tree`, including each plural form. */
function listEntries(tree, keyPrefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listEntries(value, `${keyPrefix}${name}.`),
  );
}

const englishTexts = new Map(listEntries(loadMessages('en')));

function getParentKey(key) {
  return key.slice(0, key.lastIndexOf('.'));
}

function isPluralForm(key) {
  return englishTexts.has(`${getParentKey(key)}.one`);
}

function listKeys(language) {
  return listEntries(loadMessages(language))
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();
}

it.each(TRANSLATED_LANGUAGES)('%s has the same non-plural keys as English', (language) => {
  const isNonPlural = (key) => !isPluralForm(key);

  expect(listKeys(language).filter(isNonPlural)).toEqual(listKeys('en').filter(isNonPlural));
});

it.each(LANGUAGES)(
  '%s has exactly its CLDR plural categories in each plural message',
  (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const messageKeys = new Set(listKeys('en').filter(isPluralForm).map(getParentKey));
    const expectedKeys = [...messageKeys].flatMap((key) =>
      pluralCategories.map((category) => `${key}.${category}`),
    );

    expect(listKeys(language).filter(isPluralForm)).toEqual(expectedKeys.sort());
  },
);

it.each(LANGUAGES)('%s has the English placeholders in each message', (language) => {
  const mismatchedEntries = listEntries(loadMessages(language)).filter(([key, text]) => {
    const englishKey = isPluralForm(key) ? `${getParentKey(key)}.other` : key;
    return listPlaceholders(text) !== listPlaceholders(englishTexts.get(englishKey));
  });

  expect(mismatchedEntries).toEqual([]);
});

it.each(TRANSLATED_LANGUAGES)('%s has no sentence equal to the English one', (language) => {
  const englishEntries = listEntries(loadMessages(language)).filter(
    ([key, text]) => text === englishTexts.get(key) && /[a-z][.?]$/.test(text),
  );

  expect(englishEntries).toEqual([]);
});
