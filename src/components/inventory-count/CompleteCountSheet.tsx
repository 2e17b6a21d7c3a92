import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorMessage } from '@/components/item-editor/useSaveErrorMessage';
import { CheckboxRow, ConfirmSheet, type SheetControlProps } from '@/components/ui';
import type { CountSummary } from '@/db/queries/inventoryCounts';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';
import { useCompleteInventoryCount } from '@/hooks/useInventoryCounts';

export function CompleteCountSheet({
  count,
  totals: { missing, misplaced },
  ...sheetProps
}: CountSummary & SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getErrorMessage = useSaveErrorMessage();
  const isAllowed = useAccess().isAllowedForRole('applyInventoryCount');
  const { mutate, isPending, error } = useCompleteInventoryCount();
  const [isMoveChecked, setIsMoveChecked] = useState(true);
  const [isRemoveChecked, setIsRemoveChecked] = useState(true);
  const canMove = isAllowed && misplaced.entryCount > 0;
  const canRemove = isAllowed && missing.entryCount > 0;
  const movesMisplaced = canMove && isMoveChecked;
  const removesMissing = canRemove && isRemoveChecked;
  const discrepancyMessage = t(
    isAllowed ? 'inventoryCount.applyMessage' : 'inventoryCount.staffMessage',
  );
  const hasDiscrepancies = missing.entryCount + misplaced.entryCount > 0;
  const missingCaption = [
    t('inventoryCount.missingValue', { value: formatMoney(missing.valueCents) }),
    missing.consignedCount > 0 &&
      t('inventoryCount.consignedMissing', { count: missing.consignedCount }),
  ];

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('inventoryCount.finishTitle')}
      message={hasDiscrepancies ? discrepancyMessage : t('inventoryCount.finishMessage')}
      confirmLabel={t(
        movesMisplaced || removesMissing ? 'inventoryCount.apply' : 'inventoryCount.finish',
      )}
      isDestructive={removesMissing}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() =>
        mutate(
          { countId: count.id, movesMisplaced, removesMissing },
          { onSuccess: sheetProps.onClose },
        )
      }
    >
      {canMove ? (
        <CheckboxRow
          label={t('inventoryCount.moveMisplaced', { count: misplaced.entryCount })}
          value={isMoveChecked}
          onChange={setIsMoveChecked}
        />
      ) : null}
      {canRemove ? (
        <CheckboxRow
          label={t('inventoryCount.removeMissing', { count: missing.entryCount })}
          caption={missingCaption.filter(Boolean).join('\n')}
          value={isRemoveChecked}
          onChange={setIsRemoveChecked}
        />
      ) : null}
    </ConfirmSheet>
  );
}
