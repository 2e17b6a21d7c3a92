import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/photos/ItemThumbnail';
import { IconTile, ListRow } from '@/components/ui';
import type { LinkedEntry } from '@/db/queries/ledger';
import { useFormatters } from '@/hooks/useFormatters';

/** A source can have several entries, so the index is part of the key. */
export function getEntryKey(entry: LinkedEntry, index: number): string {
  return `${entry.sourceId} ${index}`;
}

export function EntryRow({ entry }: { entry: LinkedEntry }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatMoney, formatPercentage, formatSignedMoney } = useFormatters();
  const { reason, netCents = null, saleId } = entry;

  function getCaption(): string {
    if (reason) return t(`payouts.entry.reasons.${reason}`);
    const date = formatDate(entry.date, 'dayMonth');
    if (netCents === null) return t('payouts.entry.adjustment', { date });
    const commission = formatPercentage(entry.commissionPct ?? 0);
    return t('payouts.entry.sale', { date, price: formatMoney(netCents), commission });
  }

  return (
    <ListRow
      leading={
        netCents === null ? (
          <IconTile icon="edit-3" size="medium" />
        ) : (
          <ItemThumbnail item={entry} />
        )
      }
      title={entry.title || t('payouts.entry.untitled')}
      caption={getCaption()}
      maxCaptionLineCount={5}
      amount={formatSignedMoney(entry.amountCents)}
      amountTone={entry.amountCents < 0 ? 'danger' : undefined}
      canWrapAmount
      onPress={saleId ? () => router.push(`/sales/${saleId}`) : undefined}
    />
  );
}
