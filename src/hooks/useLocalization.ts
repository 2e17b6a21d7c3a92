import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { createDocumentFormatter, type DocumentFormatter } from '@/documents/documentFormatter';
import type { Localization } from '@/domain/localization';

import { useShop } from './useShop';

/** This device's language and locale. */
export function useLocalization(): Localization {
  const { i18n } = useTranslation();
  return { language: i18n.language, locale: usePlatform().device.locale };
}

/** Follows the device unless a record supplies its `storedLocalization`. */
export function useDocumentFormatter(storedLocalization?: Localization | null): DocumentFormatter {
  const deviceLocalization = useLocalization();
  return createDocumentFormatter(useShop(), storedLocalization ?? deviceLocalization);
}
