import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';
import type { ItemDetail } from '@/db/queries/itemDetail';
import { isActiveStatus } from '@/domain/itemStatus';
import { shortenName } from '@/domain/shortenName';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';

export function ConsignorCard({ detail }: { detail: ItemDetail }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { isAllowedForRole } = useAccess();
  const { formatMoney, formatPercentage } = useFormatters();
  const { item, consignorName, commissionPct, shareCents } = detail;
  if (consignorName === null || commissionPct === null) return null;

  const name = shortenName(consignorName);
  const openConsignor = (): void => router.push(`/consignors/${item.consignorId}`);
  // Once the item has left, the sale's own amounts count, and they may include a discount.
  const isShareShown = isActiveStatus(item.status) && shareCents !== null;
  return (
    <Card onPress={isAllowedForRole('viewConsignors') ? openConsignor : undefined}>
      <Text variant="label">
        {t('inventory.detail.commission', { percentage: formatPercentage(commissionPct) })}
      </Text>
      <Text variant="strong">
        {isShareShown
          ? t('inventory.detail.share', { name, amount: formatMoney(shareCents) })
          : name}
      </Text>
    </Card>
  );
}
