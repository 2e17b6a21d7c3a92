// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the document templates escape their own output.
  interpolation: { escapeValue: false },
});

/** Translates outside components, which use `useTranslation`. */
export const t = i18n.t;

/** Translates into `language`, whatever the app's current language is. */
export function createTranslator(language: string): typeof t {
  return i18n.getFixedT(language);
}

export function getLanguage(): string {
  return i18n.language;
}

/** Formats `{{count, number}}` in `locale`, which can differ from the catalogue's language. */
export function setNumberLocale(locale: string): void {
  const numberFormat = new Intl.NumberFormat(locale);
  i18n.services.formatter?.add('number', (value: number) => numberFormat.format(value));
}
