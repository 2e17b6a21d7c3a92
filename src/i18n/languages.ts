export const LANGUAGES = ['en', 'fr', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

/** Each name is in its own language, so that it is readable whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
};

/** For `system`, returns the language of `deviceLocale` if it has a catalogue, else English. */
export function resolveLanguage(preference: LanguagePreference, deviceLocale: string): Language {
  if (preference !== 'system') return preference;
  const [deviceLanguage] = deviceLocale.split('-');
  return LANGUAGES.find((language) => language === deviceLanguage) ?? 'en';
}

/** Combines `language` with the region of `deviceLocale`: `fr` and `nl-BE` give `fr-BE`. */
export function getDateLocale(language: string, deviceLocale: string): string {
  const [deviceLanguage, ...subtags] = deviceLocale.split('-');
  if (deviceLanguage === language) return deviceLocale;
  const region = subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return region ? `${language}-${region}` : language;
}
