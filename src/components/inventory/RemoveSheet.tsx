import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorMessage } from '@/components/item-editor/useSaveErrorMessage';
import {
  ConfirmSheet,
  Field,
  SegmentedControl,
  useToast,
  type SheetControlProps,
} from '@/components/ui';
import type { RemovalReason } from '@/db/mutations/items';
import { useRemoveItems } from '@/hooks/useItemMutations';

const REASONS: RemovalReason[] = ['damaged', 'lost', 'donated', 'other'];

interface RemoveSheetProps extends SheetControlProps {
  itemIds: string[];
  /** Names the items and the consequence. */
  message: string;
  onRemoved?: (reason: RemovalReason) => void;
}

export function RemoveSheet({
  itemIds,
  message,
  onRemoved,
  ...sheetProps
}: RemoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useSaveErrorMessage();
  const showToast = useToast();
  const removal = useRemoveItems();
  const [reason, setReason] = useState<RemovalReason | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function removeItem(): void {
    setWasSubmitted(true);
    if (reason === null) return;
    const onSuccess = (): void => {
      sheetProps.onClose();
      showToast(t('inventory.remove.done'));
      onRemoved?.(reason);
    };
    removal.mutate({ itemIds, reason }, { onSuccess });
  }

  function resetForm(): void {
    setReason(null);
    setWasSubmitted(false);
    removal.reset();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('inventory.remove.title')}
      message={message}
      confirmLabel={t('inventory.remove.confirm')}
      isLoading={removal.isPending}
      error={removal.error ? getErrorMessage(removal.error) : undefined}
      onConfirm={removeItem}
      onClosed={resetForm}
    >
      <Field
        label={t('inventory.remove.reason')}
        error={wasSubmitted && reason === null ? t('inventory.remove.reasonRequired') : undefined}
      >
        <SegmentedControl
          label={t('inventory.remove.reason')}
          options={REASONS.map((value) => ({
            value,
            label: t(`inventory.remove.reasons.${value}`),
          }))}
          value={reason}
          onChange={setReason}
        />
      </Field>
    </ConfirmSheet>
  );
}
