// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import type { Language } from './languages';
import { addManyForms, type MessageTree } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const RESOURCES: Record<Language, { translation: MessageTree }> = {
  en: { translation: en },
  fr: { translation: addManyForms(fr) },
  de: { translation: de },
};

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: RESOURCES,
  initAsync: false,
  // React and the document templates escape their own output.
  interpolation: { escapeValue: false },
});

/** Translates outside components. Call it inside a function: the language changes at run time. */
export const t = i18n.t;

/** Translates into `language`, whatever the app's current language is. */
export function createTranslator(language: string): typeof t {
  return i18n.getFixedT(language);
}

export function getLanguage(): string {
  return i18n.language;
}

/** Takes effect synchronously, because every catalogue is bundled. */
export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

/** Formats `{{count, number}}` in `locale`, which can differ from the catalogue's language. */
export function setNumberLocale(locale: string): void {
  const numberFormat = new Intl.NumberFormat(locale);
  i18n.services.formatter?.add('number', (value: number) => numberFormat.format(value));
}
