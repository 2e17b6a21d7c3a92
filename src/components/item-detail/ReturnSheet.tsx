import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorMessage } from '@/components/item-editor/useSaveErrorMessage';
import { ConfirmSheet, useToast, type SheetControlProps } from '@/components/ui';
import type { ItemDetail } from '@/db/queries/itemDetail';
import { shortenName } from '@/domain/shortenName';
import { useReturnItems } from '@/hooks/useItemMutations';

export function ReturnSheet({
  detail,
  ...sheetProps
}: SheetControlProps & { detail: ItemDetail }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useSaveErrorMessage();
  const { mutate, reset, isPending, error } = useReturnItems();
  const name = shortenName(detail.consignorName ?? '');

  const onSuccess = (): void => {
    sheetProps.onClose();
    showToast(t('inventory.return.done', { name }));
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('inventory.return.title', { name })}
      message={t('inventory.return.message', { title: shortenName(detail.item.title) })}
      confirmLabel={t('inventory.return.confirm')}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate({ itemIds: [detail.item.id] }, { onSuccess })}
      onClosed={reset}
    />
  );
}
