import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  Field,
  HeroFigure,
  Notice,
  Section,
  SectionHeader,
  SegmentedControl,
} from '@/components/ui';
import type { PayoutPreview } from '@/db/queries/ledger';
import type { Payout } from '@/db/schema';
import { formatIban } from '@/domain/iban';
import type { PlainDate } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

interface PayoutFormProps {
  preview: PayoutPreview;
  method: Payout['method'];
  onChangeMethod: (method: Payout['method']) => void;
  onChangePeriodTo: (periodTo: PlainDate) => void;
}

function NothingDueNotice({ preview }: { preview: PayoutPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { balanceCents, periodTo } = preview;
  if (balanceCents > 0) {
    return (
      <Notice
        title={t('payouts.record.nothingDueUntil', { date: formatDate(periodTo) })}
        message={t('payouts.record.chooseLaterDate')}
      />
    );
  }
  return (
    <Notice
      tone={balanceCents < 0 ? 'warning' : 'neutral'}
      title={t('payouts.record.nothingDue')}
      message={
        balanceCents < 0
          ? t('payouts.balance.negativeExplanation', { amount: formatMoney(-balanceCents) })
          : t('payouts.balance.emptyMessage')
      }
    />
  );
}

export function PayoutForm({
  preview,
  method,
  onChangeMethod,
  onChangePeriodTo,
}: PayoutFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const { consignor, amountCents, balanceCents, periodTo } = preview;
  const isPayable = amountCents > 0;
  const remainderCents = balanceCents - amountCents;
  const transferHint = consignor.iban
    ? t('payouts.record.transferHint', { iban: formatIban(consignor.iban) })
    : t('payouts.record.transferWithoutIban');

  return (
    <>
      <Section className="gap-y-4 pt-1">
        <HeroFigure
          label={isPayable ? t('payouts.record.payTo', { name: consignor.name }) : consignor.name}
          value={formatMoney(amountCents)}
          tone={amountCents < 0 ? 'danger' : undefined}
        />
        {isPayable ? (
          <Field
            label={t('payouts.record.method')}
            hint={method === 'cash' ? t('payouts.record.cashHint') : transferHint}
          >
            <SegmentedControl
              label={t('payouts.record.method')}
              options={[
                { value: 'cash', label: t('payouts.methods.cash'), icon: 'banknote' },
                { value: 'transfer', label: t('payouts.methods.transfer'), icon: 'send' },
              ]}
              value={method}
              onChange={onChangeMethod}
            />
          </Field>
        ) : (
          <NothingDueNotice preview={preview} />
        )}
        <DateField
          label={t('payouts.record.periodTo')}
          hint={
            remainderCents === 0
              ? undefined
              : t('payouts.record.remainder', { amount: formatMoney(remainderCents) })
          }
          value={periodTo}
          maximumDate={today}
          onChange={onChangePeriodTo}
        />
      </Section>
      {preview.entries.length > 0 ? <SectionHeader title={t('payouts.record.entries')} /> : null}
    </>
  );
}
