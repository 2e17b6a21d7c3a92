import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { MoveSheet } from '@/components/inventory/MoveSheet';
import { RemoveSheet } from '@/components/inventory/RemoveSheet';
import { useOutcomeToasts } from '@/components/inventory/useOutcomeToasts';
import { AdjustmentSheet } from '@/components/payouts/AdjustmentSheet';
import { ActionSheet, IconButton, useDisclosure } from '@/components/ui';
import type { RemovalReason } from '@/db/mutations/items';
import type { ItemDetail } from '@/db/queries/itemDetail';
import { isActiveStatus } from '@/domain/itemStatus';
import { shortenName } from '@/domain/shortenName';
import { useAccess } from '@/hooks/useAccess';
import { useRestockItems } from '@/hooks/useItemMutations';

import { ReturnSheet } from './ReturnSheet';

/** The header's edit and menu buttons, with the sheets that the menu opens. */
export function ItemMenu({ detail }: { detail: ItemDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const reportOutcome = useOutcomeToasts();
  const { guardAction } = useUpgradePrompt();
  const { isAllowedForRole } = useAccess();
  const { mutate: restockItems } = useRestockItems();
  const menu = useDisclosure();
  const moveSheet = useDisclosure();
  const returnSheet = useDisclosure();
  const removeSheet = useDisclosure();
  const adjustmentSheet = useTargetSheet<RemovalReason>();

  const { item, shareCents } = detail;
  const isActive = isActiveStatus(item.status);
  const canAdjustBalance = item.consignorId !== null && isAllowedForRole('recordPayout');

  function offerAdjustment(reason: RemovalReason): void {
    if (canAdjustBalance) adjustmentSheet.open(reason);
  }

  return (
    <>
      <IconButton
        icon="edit-2"
        label={t('common.actions.edit')}
        onPress={() => router.push(`/items/${item.id}/edit`)}
      />
      <IconButton
        icon="more-horizontal"
        label={t('common.actions.moreActions')}
        onPress={menu.open}
      />
      <ActionSheet
        {...menu.sheetProps}
        title={item.title}
        actions={[
          {
            icon: 'copy',
            label: t('inventory.detail.addCopy'),
            onPress: () => router.push({ pathname: '/items/new', params: { copyOf: item.id } }),
          },
          isActive && {
            icon: 'map-pin',
            label: t('inventory.move.action'),
            onPress: guardAction('editItem', moveSheet.open),
          },
          isActive &&
            item.consignorId !== null && {
              icon: 'corner-up-left',
              label: t('inventory.return.action'),
              onPress: guardAction('editItem', returnSheet.open),
            },
          isActive && {
            icon: 'minus-circle',
            label: t('inventory.remove.action'),
            isDestructive: true,
            onPress: guardAction('editItem', removeSheet.open),
          },
          !isActive &&
            item.status !== 'sold' && {
              icon: 'rotate-ccw',
              label: t('inventory.restock.action'),
              onPress: () =>
                restockItems({ itemIds: [item.id] }, reportOutcome(t('inventory.restock.done'))),
            },
          item.status === 'removed' &&
            canAdjustBalance && {
              icon: 'sliders',
              label: t('inventory.remove.adjust'),
              onPress: () => adjustmentSheet.open(item.removalReason ?? 'other'),
            },
        ]}
      />
      <MoveSheet {...moveSheet.sheetProps} itemIds={[item.id]} current={item} />
      <ReturnSheet {...returnSheet.sheetProps} detail={detail} />
      <RemoveSheet
        {...removeSheet.sheetProps}
        itemIds={[item.id]}
        message={t('inventory.remove.message', { title: shortenName(item.title) })}
        onRemoved={offerAdjustment}
      />
      {adjustmentSheet.target && item.consignorId !== null ? (
        <AdjustmentSheet
          key={adjustmentSheet.key}
          {...adjustmentSheet.sheetProps}
          consignorId={item.consignorId}
          itemId={item.id}
          defaultAmountCents={shareCents ?? undefined}
          defaultReason={t('inventory.remove.adjustmentReason', {
            reason: t(`inventory.remove.reasons.${adjustmentSheet.target}`),
            sku: item.sku,
          })}
        />
      ) : null}
    </>
  );
}
