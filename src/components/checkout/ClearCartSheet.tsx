import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type SheetControlProps } from '@/components/ui';
import { useCart, useClearCart, useShowCartError } from '@/hooks/useCart';

export function ClearCartSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const showCartError = useShowCartError();
  const { mutate } = useClearCart();
  const count = useCart().data?.lines.length ?? 1;
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('checkout.cart.clearTitle')}
      message={t('checkout.cart.clearMessage', { count })}
      confirmLabel={t('checkout.cart.clearConfirm')}
      onConfirm={() => {
        sheetProps.onClose();
        mutate(undefined, { onError: showCartError });
      }}
    />
  );
}
