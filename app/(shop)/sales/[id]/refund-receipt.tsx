import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { joinFacts } from '@/domain/joinFacts';
import { DamageAdjustmentOffer } from '@/components/sales/DamageAdjustmentOffer';
import { SaleLoader } from '@/components/sales/SaleLoader';
import {
  Button,
  ButtonRow,
  Card,
  HeroFigure,
  IconTile,
  KeyValueRow,
  Screen,
  Text,
  useGoBack,
} from '@/components/ui';
import type { RefundDetail } from '@/db/queries/saleDetail';
import type { Sale } from '@/db/schema';
import { describeParts } from '@/documents/receipt';
import { renderRefundReceipt } from '@/documents/refundReceipt';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';

function RefundReceipt({ sale, refund }: { sale: Sale; refund: RefundDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const shop = useShop();
  const formatters = useFormatters();
  const { formatMoney, formatDateTime } = formatters;
  const title = t('sales.refundReceipt.title', { number: sale.number });
  const amount = formatMoney(refund.countedCents);
  const lines = refund.lines.filter((line) => line.conflictStatus !== 'voided');

  return (
    <Screen layout="form" actions={<Button label={t('common.actions.done')} onPress={goBack} />}>
      <View className="pt-6">
        <IconTile isRound icon="corner-up-left" size="medium" tone="success" />
      </View>
      <HeroFigure
        label={t(`sales.refundReceipt.heading.${refund.method}`)}
        value={amount}
        caption={joinFacts(
          refund.method === 'split' && describeParts(refund, formatters),
          refund.reason && t('sales.refundReceipt.reason', { reason: refund.reason }),
        )}
      />
      {lines
        .filter((line) => line.removeItem)
        .map(({ id, saleLine }) => (
          <DamageAdjustmentOffer key={id} line={saleLine} />
        ))}
      <Card>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        <Text variant="caption" className="pb-1">
          {joinFacts(formatDateTime(refund.createdAt), refund.memberName)}
        </Text>
        {lines.map(({ id, saleLine, amountCents, removeItem }) => (
          <KeyValueRow
            key={id}
            label={joinFacts(removeItem && t('sales.refund.damaged'), saleLine.titleSnapshot)}
            maxLabelLineCount={2}
            value={formatMoney(amountCents)}
          />
        ))}
        <KeyValueRow isTotal label={t('sales.refundReceipt.total')} value={amount} />
      </Card>
      <ButtonRow>
        <DocumentButtons
          name={title}
          render={() => renderRefundReceipt({ sale, refund }, shop, formatters)}
        />
      </ButtonRow>
    </Screen>
  );
}

export default function RefundReceiptScreen(): ReactElement {
  const { refundId } = useLocalSearchParams<{ refundId: string }>();
  return (
    <SaleLoader>
      {({ sale, refunds }) => {
        const refund = refunds.find(({ id }) => id === refundId);
        return refund ? <RefundReceipt sale={sale} refund={refund} /> : null;
      }}
    </SaleLoader>
  );
}
