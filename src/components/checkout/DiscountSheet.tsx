import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chip,
  MoneyField,
  PercentageField,
  SegmentedControl,
  Sheet,
  type SheetControlProps,
} from '@/components/ui';
import { createMoneySchema, createPercentageSchema } from '@/components/ui/fieldSchemas';
import type { Cart } from '@/db/queries/cart';
import type { Discount } from '@/domain/cart';
import { shortenName } from '@/domain/shortenName';
import { useCartErrorMessage, useSetDiscount } from '@/hooks/useCart';
import { useFormatters, type Formatters } from '@/hooks/useFormatters';

const SUGGESTED_PERCENTAGES = [5, 10, 20, 50];

interface DiscountSheetProps extends SheetControlProps {
  cart: Cart;
  /** Null for the cart's own discount. */
  lineId: string | null;
}

function formatDiscountInput(discount: Discount | null, formatters: Formatters): string {
  if (!discount) return '';
  return discount.kind === 'amount'
    ? formatters.formatMoneyInput(discount.amountCents)
    : formatters.formatPercentageInput(discount.percentage);
}

export function DiscountSheet({ cart, lineId, ...sheetProps }: DiscountSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const line = cart.lines.find(({ id }) => id === lineId);
  const { discount } = line ?? cart;
  const baseCents = line?.priceCents ?? cart.subtotalCents;
  const getErrorMessage = useCartErrorMessage();
  const { mutate, isPending } = useSetDiscount();
  const [kind, setKind] = useState(discount?.kind ?? 'amount');
  const [text, setText] = useState(formatDiscountInput(discount, formatters));
  const [error, setError] = useState<string>();
  const base = formatters.formatMoney(baseCents);

  const saveDiscount = (newDiscount: Discount | null): void =>
    mutate(
      { lineId, discount: newDiscount },
      { onSuccess: sheetProps.onClose, onError: (cause) => setError(getErrorMessage(cause)) },
    );

  function submitText(): void {
    const schema =
      kind === 'amount'
        ? createMoneySchema(formatters, t('checkout.discount.required')).refine(
            (amountCents) => amountCents <= baseCents,
            t('checkout.discount.tooLarge', { base }),
          )
        : createPercentageSchema();
    const { data: value, error: parseError } = schema.safeParse(text);
    if (value === undefined) setError(parseError?.issues[0]?.message);
    else if (value === 0) saveDiscount(null);
    else
      saveDiscount(kind === 'amount' ? { kind, amountCents: value } : { kind, percentage: value });
  }

  const ValueField = kind === 'amount' ? MoneyField : PercentageField;
  return (
    <Sheet
      {...sheetProps}
      title={line ? shortenName(line.title) : t('checkout.cart.cartDiscount')}
      actions={
        <>
          {discount ? (
            <Button
              variant="secondary"
              label={t('checkout.discount.remove')}
              onPress={() => saveDiscount(null)}
            />
          ) : null}
          <Button label={t('checkout.discount.apply')} isLoading={isPending} onPress={submitText} />
        </>
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {SUGGESTED_PERCENTAGES.map((percentage) => (
          <Chip
            key={percentage}
            isStretched
            label={formatters.formatPercentage(percentage)}
            isSelected={discount?.kind === 'percentage' && discount.percentage === percentage}
            onPress={() => saveDiscount({ kind: 'percentage', percentage })}
          />
        ))}
      </View>
      <SegmentedControl
        label={t('checkout.discount.kind')}
        options={[
          { value: 'amount', label: t('checkout.discount.amount') },
          { value: 'percentage', label: t('checkout.discount.percentage') },
        ]}
        value={kind}
        onChange={(newKind) => {
          setKind(newKind);
          setError(undefined);
        }}
      />
      <ValueField
        autoFocus
        label={t(`checkout.discount.${kind}Off`, { base })}
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmit={submitText}
      />
    </Sheet>
  );
}
