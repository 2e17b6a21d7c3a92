import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useAuthErrorMessage } from '@/hooks/useAuthErrorMessage';
import { useCancelShopDeletion } from '@/hooks/useShopSettings';

/** Cancels the shop's deletion and reports the result in a toast. */
export function useKeepShop(): { keepShop: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useAuthErrorMessage();
  const { mutateAsync, isPending } = useCancelShopDeletion();
  // Success unmounts the caller, which would drop the callbacks of `mutate`.
  const keepShop = (): void =>
    void mutateAsync().then(
      () => showToast(t('settings.deletion.cancelled')),
      (error: unknown) => showToast(getErrorMessage(error), { isError: true }),
    );
  return { keepShop, isPending };
}
