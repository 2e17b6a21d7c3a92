import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { useToast } from '@/components/ui';

/** Returns a function that copies text to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const showToast = useToast();
  return (text) =>
    void clipboard.copyText(text).then(
      () => showToast(t('settings.copied')),
      () => showToast(t('settings.copyFailed'), { isError: true }),
    );
}
