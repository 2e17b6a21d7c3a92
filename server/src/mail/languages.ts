import type { Request } from 'express';

export const LANGUAGES = ['en', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export function getRequestLanguage(request: Request): Language {
  const acceptedLanguage = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === acceptedLanguage) ?? 'en';
}
