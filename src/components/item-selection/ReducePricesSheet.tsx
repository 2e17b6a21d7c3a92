import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveErrorMessage } from '@/components/item-editor/useSaveErrorMessage';
import {
  Button,
  Chip,
  KeyValueRow,
  Notice,
  PercentageField,
  Sheet,
  useToast,
  type SheetControlProps,
} from '@/components/ui';
import type { Item } from '@/db/schema';
import { parsePercentage, sumCents } from '@/domain/money';
import { calculateReducedPrice, isValidReduction } from '@/domain/priceReduction';
import { useFormatters } from '@/hooks/useFormatters';
import { useReducePrices } from '@/hooks/useReducePrices';

const SUGGESTED_PERCENTAGES = [10, 20, 30, 50];

function parseReduction(text: string): number | null {
  const percentage = parsePercentage(text);
  return percentage !== null && isValidReduction(percentage) ? percentage : null;
}

export function ReducePricesSheet({
  items,
  ...sheetProps
}: SheetControlProps & { items: Item[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useSaveErrorMessage();
  const { formatMoney, formatPercentage } = useFormatters();
  const reduction = useReducePrices();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const percentage = parseReduction(text);
  const pricesCents = items.flatMap(({ priceCents }) => priceCents ?? []);
  const newPricesCents = pricesCents.map((priceCents) =>
    percentage === null ? priceCents : calculateReducedPrice(priceCents, percentage),
  );

  function reducePrices(): void {
    setWasSubmitted(true);
    // A second submission would reduce the reduced prices.
    if (percentage === null || reduction.isPending || reduction.isSuccess) return;
    const onSuccess = (count: number): void => {
      sheetProps.onClose();
      showToast(t('inventory.reduce.done', { count }));
    };
    reduction.mutate({ itemIds: items.map(({ id }) => id), percentage }, { onSuccess });
  }

  function resetForm(): void {
    setText('');
    setWasSubmitted(false);
    reduction.reset();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('inventory.reduce.action')}
      onClosed={resetForm}
      actions={
        <Button
          label={t('inventory.reduce.action')}
          isLoading={reduction.isPending}
          onPress={reducePrices}
        />
      }
    >
      <PercentageField
        label={t('inventory.reduce.percentage')}
        value={text}
        onChangeText={setText}
        onSubmit={reducePrices}
        error={wasSubmitted && percentage === null ? t('inventory.reduce.invalid') : undefined}
      />
      <View className="flex-row flex-wrap gap-2">
        {SUGGESTED_PERCENTAGES.map((suggestion) => (
          <Chip
            key={suggestion}
            isStretched
            label={formatPercentage(suggestion)}
            isSelected={suggestion === percentage}
            onPress={() => setText(String(suggestion))}
          />
        ))}
      </View>
      <View>
        <KeyValueRow
          label={t('inventory.reduce.currentTotal')}
          value={formatMoney(sumCents(pricesCents))}
        />
        <KeyValueRow
          label={t('inventory.reduce.preview', { count: pricesCents.length })}
          value={formatMoney(sumCents(newPricesCents))}
        />
      </View>
      {reduction.error ? <Notice tone="danger" title={getErrorMessage(reduction.error)} /> : null}
    </Sheet>
  );
}
