import { useLayoutEffect, type ReactNode } from 'react';

import { setLanguage, setNumberLocale } from '@/i18n';
import { resolveLanguage } from '@/i18n/languages';

import { usePlatform } from './PlatformProvider';
import { useSettings } from './SettingsProvider';

/** Applies the language preference and the phone's number format before the first paint. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = usePlatform().device;
  const preference = useSettings((state) => state.languagePreference);
  const language = resolveLanguage(preference, locale);

  useLayoutEffect(() => setNumberLocale(locale), [locale]);
  useLayoutEffect(() => setLanguage(language), [language]);

  return children;
}
