import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Notice,
  SegmentedControl,
  Text,
  useIsNarrowWindow,
  useIsShortWindow,
} from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

import { CardReferenceField } from './CardReferenceField';
import { CashPanel } from './CashPanel';
import { PaymentInstruction } from './PaymentInstruction';
import { SplitPanel } from './SplitPanel';
import type { PaymentForm } from './usePaymentDraft';

const METHODS = [
  { value: 'cash', icon: 'banknote' },
  { value: 'card', icon: 'credit-card' },
  { value: 'other', icon: 'more-horizontal' },
  { value: 'split', icon: 'pie-chart' },
] as const;

interface PaymentEntryProps {
  form: PaymentForm;
  totalCents: number;
  isOnline: boolean;
}

/** The choice of method, and what that method asks for. */
export function PaymentEntry({ form, totalCents, isOnline }: PaymentEntryProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(totalCents);
  const { draft, updateDraft } = form;
  const hasIcons = !useIsNarrowWindow();
  const isShortWindow = useIsShortWindow();
  const isDense = draft.method === 'split' || (draft.method === 'cash' && isShortWindow);
  const hasKeypad = draft.method === 'cash' || draft.method === 'split';
  return (
    <View className={clsx('grow', hasKeypad ? '-mb-8' : '-mb-6', isDense ? 'gap-2' : 'gap-4')}>
      <SegmentedControl
        label={t('checkout.payment.method')}
        options={METHODS.map(({ value, icon }) => ({
          value,
          icon: hasIcons ? icon : undefined,
          label: t(`checkout.methods.${value}`),
          isDisabled: value === 'card' && !isOnline,
        }))}
        value={draft.method}
        onChange={(method) => {
          if (method === draft.method) return;
          const remainderMethod = isOnline ? 'card' : 'other';
          updateDraft({
            method,
            remainderMethod,
            receivedText: '',
            partText: '',
            typedPart: 'cash',
          });
        }}
      />
      {isOnline || draft.method === 'card' ? null : (
        <Text variant="caption" tone="warning">
          {t(`checkout.payment.${form.hasCardPart ? 'cardInterrupted' : 'cardOffline'}`)}
        </Text>
      )}
      {draft.method === 'cash' ? <CashPanel form={form} /> : null}
      {draft.method === 'split' ? (
        <SplitPanel form={form} totalCents={totalCents} isOnline={isOnline} />
      ) : null}
      {draft.method === 'card' && !isOnline ? (
        <Notice tone="warning" icon="wifi-off" title={t('checkout.payment.cardInterrupted')} />
      ) : null}
      {draft.method === 'card' && isOnline ? (
        <>
          <PaymentInstruction
            icon="credit-card"
            title={t('checkout.payment.cardTitle', { amount })}
            message={t('checkout.payment.cardMessage')}
          />
          <CardReferenceField form={form} />
        </>
      ) : null}
      {draft.method === 'other' ? (
        <PaymentInstruction
          icon="gift"
          title={t('checkout.payment.otherTitle', { amount })}
          message={t('checkout.payment.otherMessage')}
        />
      ) : null}
    </View>
  );
}
