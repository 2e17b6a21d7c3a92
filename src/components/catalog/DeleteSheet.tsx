import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorMessage } from '@/components/item-editor/useSaveErrorMessage';
import { ConfirmSheet, useToast, type SheetControlProps } from '@/components/ui';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { shortenName } from '@/domain/shortenName';
import { RowInUseError } from '@/hooks/useCatalog';

interface DeleteSheetProps extends SheetControlProps {
  row: { id: string; name: string };
  itemCount: number;
  /** Names what the delete affects. */
  message: string;
  mutation: UseMutationResult<void, Error, string>;
  onShowItems: () => void;
}

/** Asks before a category, location or container is deleted, or says which items prevent it. */
export function DeleteSheet({
  row,
  itemCount,
  message,
  mutation,
  onShowItems,
  ...sheetProps
}: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useSaveErrorMessage();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { id } = row;
  const name = shortenName(row.name);
  const error = mutation.variables === id ? mutation.error : null;

  if (itemCount > 0) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('catalog.blockedTitle', { name })}
        message={t('catalog.blockedMessage', { count: itemCount })}
        confirmLabel={t('catalog.showItems')}
        onClosed={runDeferredAction}
        onConfirm={() => {
          deferAction(onShowItems);
          sheetProps.onClose();
        }}
      />
    );
  }

  function reportDeleted(): void {
    sheetProps.onClose();
    showToast(t('catalog.deleted', { name }));
  }
  const describeError = (cause: Error): string =>
    cause instanceof RowInUseError
      ? t('catalog.blockedMessage', { count: cause.itemCount })
      : getErrorMessage(cause);

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('catalog.deleteTitle', { name })}
      message={message}
      confirmLabel={t('common.actions.delete')}
      isLoading={mutation.isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={() => mutation.mutate(id, { onSuccess: reportDeleted })}
    />
  );
}
