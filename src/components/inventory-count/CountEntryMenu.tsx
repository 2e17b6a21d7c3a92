import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useToast, type SheetControlProps } from '@/components/ui';
import type { CountEntry } from '@/db/queries/inventoryCounts';
import type { InventoryCount } from '@/db/schema';
import { useCountItem, useUndoScan } from '@/hooks/useInventoryCounts';

interface CountEntryMenuProps extends SheetControlProps {
  count: InventoryCount;
  entry: CountEntry;
}

export function CountEntryMenu({ count, entry, ...sheetProps }: CountEntryMenuProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const countItem = useCountItem();
  const undoScan = useUndoScan();
  const { item } = entry;
  const countId = count.id;
  const isOpen = count.completedAt === null;
  const callbacks = { onError: () => showToast(t('common.saveFailed'), { isError: true }) };
  const newItemParams = { barcode: entry.key, containerId: count.containerId ?? undefined };

  return (
    <ActionSheet
      {...sheetProps}
      title={item?.title ?? entry.key}
      actions={[
        isOpen &&
          item !== null &&
          entry.scannedAt === null && {
            icon: 'check',
            label: t('inventoryCount.markFound'),
            caption: t('inventoryCount.markFoundCaption'),
            onPress: () => countItem.mutate({ countId, item }, callbacks),
          },
        item
          ? {
              icon: 'tag',
              label: t('inventoryCount.openItem'),
              onPress: () => router.push(`/items/${item.id}`),
            }
          : {
              icon: 'plus',
              label: t('inventoryCount.addItem'),
              onPress: () => router.push({ pathname: '/items/new', params: newItemParams }),
            },
        isOpen &&
          entry.scannedAt !== null && {
            icon: 'rotate-ccw',
            label: t('inventoryCount.undoScan'),
            onPress: () => undoScan.mutate({ countId, entryId: entry.id }, callbacks),
          },
      ]}
    />
  );
}
