import { flattenMessages } from '../../tests/helpers/flattenMessages';
import { RESOURCES, setLanguage, setNumberLocale, t } from '.';
import { LANGUAGES, type Language } from './languages';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

function getMessages(language: Language) {
  return flattenMessages(RESOURCES[language].translation);
}

function getVariables(text = '') {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
}

afterEach(() => setLanguage('en'));

describe.each(['fr', 'de'] as const)('the %s catalogue', (language) => {
  const englishMessages = getMessages('en');
  const messages = getMessages(language);

  it('has exactly the English keys', () => {
    const keys = [...messages.keys()].filter((key) => !key.endsWith('_many'));

    expect(keys.sort()).toEqual([...englishMessages.keys()].sort());
  });

  it('interpolates the same variables as English', () => {
    const mismatches = [...englishMessages].filter(
      ([key, text]) => getVariables(text) !== getVariables(messages.get(key)),
    );

    expect(mismatches).toEqual([]);
  });

  it('has no empty message', () => {
    expect([...messages].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each(LANGUAGES)('has every plural category of %s', (language) => {
  const messages = getMessages(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

  const expectedKeys = [...messages.keys()]
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

  expect(expectedKeys.filter((key) => !messages.has(key))).toEqual([]);
});

it('puts a no-break space before French double punctuation', () => {
  const mismatches = [...getMessages('fr')].filter(([, text]) => /[^\u00a0][;:?!»]/.test(text));

  expect(mismatches).toEqual([]);
});

it.each([
  ['fr', 0, '0 article'],
  ['fr', 2, '2 articles'],
  ['fr', 1_000_000, '1,000,000 articles'],
  ['de', 2, '2 Artikel'],
] as const)('selects the %s plural form for %d', (language, count, expectedText) => {
  setNumberLocale('en-IE');
  setLanguage(language);

  expect(t('catalog.itemCount', { count })).toBe(expectedText);
});

it.each([
  ['fr', 'Régime particulier - Biens d’occasion'],
  ['de', 'Gebrauchtgegenstände/Sonderregelung'],
] as const)('has the statutory margin scheme note in %s', (language, expectedNote) => {
  setLanguage(language);

  expect(t('checkout.receipt.marginSchemeNote')).toBe(expectedNote);
});
