import { getDateLocale, resolveLanguage } from './languages';

describe('resolveLanguage', () => {
  it.each([
    ['fr-BE', 'fr'],
    ['de', 'de'],
    ['es-ES', 'en'],
    ['fry-NL', 'en'],
  ])('resolves the system preference on a %s phone to %s', (deviceLocale, expectedLanguage) => {
    expect(resolveLanguage('system', deviceLocale)).toBe(expectedLanguage);
  });

  it('prefers the chosen language to the phone’s', () => {
    expect(resolveLanguage('de', 'fr-CH')).toBe('de');
  });
});

describe('getDateLocale', () => {
  it.each([
    ['fr', 'nl-BE', 'fr-BE'],
    ['de', 'zh-Hans-CN', 'de-CN'],
    ['en', 'es', 'en'],
    ['en', 'en-US-u-hc-h23', 'en-US-u-hc-h23'],
  ])('combines %s and %s into %s', (language, deviceLocale, expectedLocale) => {
    expect(getDateLocale(language, deviceLocale)).toBe(expectedLocale);
  });
});
