import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReceiptCard } from '@/components/checkout/ReceiptCard';
import { DocumentButtons } from '@/components/documents/DocumentButtons';
import {
  Button,
  ButtonRow,
  HeroFigure,
  IconTile,
  QueryState,
  Screen,
  useIsShortWindow,
} from '@/components/ui';
import type { Receipt } from '@/db/queries/receipt';
import { calculateChangeCents } from '@/domain/payment';
import { useFormatters } from '@/hooks/useFormatters';
import { useReceipt, useReceiptDocument } from '@/hooks/useReceipt';

function SaleConfirmation({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const document = useReceiptDocument(receipt);
  const isShortWindow = useIsShortWindow();
  const { sale } = receipt;
  const changeCents = calculateChangeCents(sale);
  const hasChange = changeCents > 0;

  function describePayment(): string {
    if (sale.method === 'split') {
      return t(`checkout.confirmation.${sale.cardCents > 0 ? 'splitCard' : 'splitOther'}`, {
        cash: formatMoney(sale.cashCents),
        remainder: formatMoney(sale.totalCents - sale.cashCents),
      });
    }
    if (!hasChange) return t(`checkout.confirmation.methods.${sale.method}`);
    return t('checkout.confirmation.cashWithChange', {
      total: formatMoney(sale.totalCents),
      received: formatMoney(sale.totalCents + changeCents),
    });
  }

  return (
    <View className="gap-4 px-gutter">
      <View className={isShortWindow ? 'flex-row-reverse items-center gap-3 pt-3' : 'gap-4 pt-7'}>
        <IconTile isRound icon="check" size="medium" tone="success" />
        <View className={isShortWindow ? 'flex-1' : undefined}>
          <HeroFigure
            label={t(hasChange ? 'checkout.confirmation.giveChange' : 'checkout.confirmation.paid')}
            value={formatMoney(hasChange ? changeCents : sale.totalCents)}
            caption={describePayment()}
          />
        </View>
      </View>
      <ReceiptCard receipt={receipt} />
      <ButtonRow>
        <DocumentButtons {...document} />
      </ButtonRow>
    </View>
  );
}

export default function ReceiptScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { saleId } = useLocalSearchParams<{ saleId?: string }>();
  const query = useReceipt(saleId ?? '');
  return (
    <Screen
      actions={
        <Button
          label={t('checkout.confirmation.newSale')}
          onPress={() => router.dismissTo('/checkout')}
        />
      }
    >
      <QueryState query={query}>{(receipt) => <SaleConfirmation receipt={receipt} />}</QueryState>
    </Screen>
  );
}
