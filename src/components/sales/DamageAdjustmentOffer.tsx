import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustmentSheet } from '@/components/payouts/AdjustmentSheet';
import { Notice, useDisclosure } from '@/components/ui';
import type { SaleLine } from '@/db/schema';
import { joinFacts } from '@/domain/joinFacts';
import { shortenName } from '@/domain/shortenName';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';

/** Lets the owner compensate the consignor of an item that a refund removed as damaged. */
export function DamageAdjustmentOffer({ line }: { line: SaleLine }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const sheet = useDisclosure();
  const canAdjust = useAccess().isAllowedForRole('recordPayout');
  if (!canAdjust || line.consignorId === null) return null;
  return (
    <>
      <Notice
        title={t('sales.refundReceipt.consignedDamage', { title: shortenName(line.titleSnapshot) })}
        message={t('sales.refundReceipt.consignedDamageHint', {
          amount: formatMoney(line.consignorShareCents),
        })}
        action={{ label: t('sales.refundReceipt.adjust'), onPress: sheet.open }}
      />
      <AdjustmentSheet
        {...sheet.sheetProps}
        consignorId={line.consignorId}
        itemId={line.itemId ?? undefined}
        defaultAmountCents={line.consignorShareCents}
        defaultReason={joinFacts(t('sales.refund.damaged'), line.skuSnapshot)}
      />
    </>
  );
}
