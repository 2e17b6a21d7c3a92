import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, KeyValueRow, Text } from '@/components/ui';
import type { Receipt } from '@/db/queries/receipt';
import { getMarginSchemeNote, listPaymentRows, listVatRows } from '@/documents/receipt';
import { joinFacts } from '@/domain/joinFacts';
import { shortenName } from '@/domain/shortenName';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const formatters = useFormatters();
  const { formatMoney, formatDateTime } = formatters;
  const { sale, lines, locationName, sellerName } = receipt;
  // The German note has no space, so a zero-width one lets it wrap after its slash.
  const marginSchemeNote = getMarginSchemeNote(lines)?.replace('/', '/\u200b');
  const footerRows = [
    ...listVatRows(lines, formatters),
    ...(sale.method === 'split' ? listPaymentRows(sale, formatters) : []),
  ];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text variant="amount" numberOfLines={2} className="flex-1 uppercase">
          {shop.name}
        </Text>
        <Text variant="label">{sale.number}</Text>
      </View>
      <Text variant="caption" className="pb-1">
        {joinFacts(
          formatDateTime(sale.createdAt),
          locationName && shortenName(locationName),
          sellerName,
        )}
      </Text>
      {lines.map((line) => (
        <KeyValueRow
          key={line.id}
          label={line.titleSnapshot}
          maxLabelLineCount={2}
          value={formatMoney(line.priceCents)}
        />
      ))}
      {sale.discountCents > 0 ? (
        <KeyValueRow
          label={t('checkout.receipt.discount')}
          value={formatMoney(-sale.discountCents)}
        />
      ) : null}
      <KeyValueRow isTotal label={t('checkout.total')} value={formatMoney(sale.totalCents)} />
      {footerRows.map(({ label, value }) => (
        <View key={label} className="flex-row justify-between gap-3 py-0.5">
          <Text variant="caption" className="shrink">
            {label}
          </Text>
          <Text variant="caption">{value}</Text>
        </View>
      ))}
      {marginSchemeNote ? <Text variant="caption">{marginSchemeNote}</Text> : null}
    </Card>
  );
}
