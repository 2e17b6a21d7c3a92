// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';

import { createInstance, type i18n as I18n, type InitOptions } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { memoize } from '@/domain/memoize';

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

const OPTIONS: InitOptions = {
  fallbackLng: 'en',
  resources: RESOURCES,
  initAsync: false,
  // React and the document templates escape their own output.
  interpolation: { escapeValue: false },
};

const i18n = createInstance();

void i18n.use(initReactI18next).init({ ...OPTIONS, lng: 'en' });

/** Translates outside components. Call it inside a function: the language changes at run time. */
export const t = i18n.t;

function setNumberFormat(instance: I18n, locale: string): void {
  const numberFormat = new Intl.NumberFormat(locale);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
}

/** Translates into `language` and formats counts in `locale`, whatever the app is set to. */
export const getTranslator = memoize((language: string, locale: string): typeof t => {
  // The number format is registered per instance, so `getFixedT` would share the device's.
  const instance = createInstance();
  void instance.init({ ...OPTIONS, lng: language });
  setNumberFormat(instance, locale);
  return instance.t;
});

export function getLanguage(): string {
  return i18n.language;
}

/** Takes effect synchronously, because every catalogue is bundled. */
export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

/** Formats `{{count, number}}` in `locale`, which can differ from the catalogue's language. */
export function setNumberLocale(locale: string): void {
  setNumberFormat(i18n, locale);
}
