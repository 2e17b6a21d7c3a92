import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast, type SheetControlProps } from '@/components/ui';
import type { Item } from '@/db/schema';
import { shortenName } from '@/domain/shortenName';
import { useDeleteItem } from '@/hooks/useItemMutations';

import { useSaveErrorMessage } from './useSaveErrorMessage';

interface DeleteItemSheetProps extends SheetControlProps {
  item: Item;
  /** Called after the delete, before the sheet leaves the screen. */
  onDeleted: () => void;
}

export function DeleteItemSheet({
  item,
  onDeleted,
  ...sheetProps
}: DeleteItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const getErrorMessage = useSaveErrorMessage();
  const { mutateAsync, isPending, error } = useDeleteItem();

  function leaveScreen(): void {
    onDeleted();
    sheetProps.onClose();
    showToast(t('itemEditor.deleted'));
    router.dismissTo('/inventory');
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('itemEditor.deleteTitle', { title: shortenName(item.title) })}
      message={t('itemEditor.deleteMessage')}
      confirmLabel={t('common.actions.delete')}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      // The commit unmounts this sheet, which would drop the callbacks of `mutate`.
      onConfirm={() => void mutateAsync(item.id).then(leaveScreen, () => undefined)}
    />
  );
}
