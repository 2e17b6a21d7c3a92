import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinFacts } from '@/domain/joinFacts';
import { KeyValueRow, ListRow, SectionHeader } from '@/components/ui';
import type { MovementEntry } from '@/db/queries/registerDay';
import { sumCents } from '@/domain/money';
import { PAYMENT_METHODS } from '@/domain/refund';
import { getNetSalesCents, listCashTerms, type RegisterTotals } from '@/domain/registerClosing';
import { useFormatters } from '@/hooks/useFormatters';

/** How the expected cash comes about. `children` are further rows below the terms. */
export function CashSection({
  totals,
  children,
}: {
  totals: RegisterTotals;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const terms = listCashTerms(totals).filter(({ name }) => name !== 'openingCashCents');
  return (
    <>
      <SectionHeader title={t('register.cashSection')} />
      <View className="px-gutter">
        <KeyValueRow
          label={t('register.terms.openingCashCents')}
          value={formatMoney(totals.openingCashCents)}
        />
        {terms
          .filter(({ name, signedCents }) => name === 'cashSalesCents' || signedCents !== 0)
          .map(({ name, signedCents }) => (
            <KeyValueRow
              key={name}
              label={t(`register.terms.${name}`)}
              value={formatSignedMoney(signedCents)}
            />
          ))}
        {children}
      </View>
    </>
  );
}

export function MethodSection({ totals }: { totals: RegisterTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totalCents = sumCents(PAYMENT_METHODS.map((method) => getNetSalesCents(totals, method)));
  return (
    <>
      <SectionHeader title={t('register.methodSection')} />
      <View className="px-gutter">
        {PAYMENT_METHODS.map((method) => (
          <KeyValueRow
            key={method}
            label={t(`checkout.methods.${method}`)}
            value={formatMoney(getNetSalesCents(totals, method))}
          />
        ))}
        <KeyValueRow isTotal label={t('register.report.total')} value={formatMoney(totalCents)} />
      </View>
    </>
  );
}

export function MovementRow({ movement }: { movement: MovementEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedMoney, formatTime } = useFormatters();
  const kindName = t(`register.kinds.${movement.kind}`);
  return (
    <ListRow
      icon={movement.amountCents < 0 ? 'arrow-up-right' : 'arrow-down-left'}
      title={movement.reason || kindName}
      caption={joinFacts(
        formatTime(movement.createdAt),
        movement.reason && kindName,
        movement.memberName,
      )}
      amount={formatSignedMoney(movement.amountCents)}
    />
  );
}

export function MovementSection({
  movements,
}: {
  movements: MovementEntry[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (movements.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('register.movementSection')} />
      {movements.map((movement) => (
        <MovementRow key={movement.id} movement={movement} />
      ))}
    </>
  );
}
