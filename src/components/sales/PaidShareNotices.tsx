import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { shortenName } from '@/domain/shortenName';
import { useFormatters } from '@/hooks/useFormatters';
import { usePaidShares } from '@/hooks/useSaleDetail';

/** Says what refunding `lineIds` takes back from consignors who were already paid for them. */
export function PaidShareNotices({ lineIds }: { lineIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data: shares = [] } = usePaidShares(lineIds);
  return (
    <>
      {shares.map(({ consignorId, consignorName, amountCents }) => (
        <Notice
          key={consignorId}
          title={t('sales.refund.paidShareTitle', { name: shortenName(consignorName) })}
          message={t('sales.refund.paidShareMessage', { amount: formatMoney(amountCents) })}
        />
      ))}
    </>
  );
}
