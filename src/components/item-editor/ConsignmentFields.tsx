import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConsignorField } from '@/components/consignors/ConsignorField';
import { FormPercentageField, Text } from '@/components/ui';
import { calculateConsignorShare } from '@/domain/commission';
import { parsePercentage } from '@/domain/money';
import { shortenName } from '@/domain/shortenName';
import { useConsignor, useGetPrefilledCommission } from '@/hooks/useConsignors';
import { useFormatters } from '@/hooks/useFormatters';

import type { ItemFormState } from './itemForm';

function ShareHint({ form: { control } }: { form: ItemFormState }): ReactElement | null {
  const { t } = useTranslation();
  const { parseMoney, formatMoney } = useFormatters();
  const [consignorId, price, commission] = useWatch({
    control,
    name: ['consignorId', 'price', 'commission'],
  });
  const consignor = useConsignor(consignorId).data;
  const priceCents = parseMoney(price);
  const commissionPct = parsePercentage(commission);
  if (!consignor || priceCents === null || commissionPct === null) return null;
  const shareCents = calculateConsignorShare(priceCents, commissionPct);
  return (
    <Text variant="caption">
      {t('itemEditor.shareHint', {
        name: shortenName(consignor.name),
        consignorShare: formatMoney(shareCents),
        shopShare: formatMoney(priceCents - shareCents),
      })}
    </Text>
  );
}

interface ConsignmentFieldsProps {
  form: ItemFormState;
  isConsignorFixed?: boolean;
}

export function ConsignmentFields({
  form,
  isConsignorFixed,
}: ConsignmentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercentageInput } = useFormatters();
  const getCommission = useGetPrefilledCommission();
  const consignorId = useWatch({ control: form.control, name: 'consignorId' });

  async function changeConsignor(id: string | null): Promise<void> {
    if (id === consignorId) return;
    // After a failed read the commission stays empty, and validation asks for it.
    const commission = id && (await getCommission(id).then(formatPercentageInput, () => ''));
    form.setValue('consignorId', id, { shouldDirty: true });
    form.setValue('commission', commission ?? '', { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <ConsignorField
            value={consignorId}
            isDisabled={isConsignorFixed}
            onChange={(id) => void changeConsignor(id)}
          />
        </View>
        {consignorId === null ? null : (
          <View className="w-[36%] min-w-28">
            <FormPercentageField
              control={form.control}
              name="commission"
              label={t('itemEditor.commission')}
            />
          </View>
        )}
      </View>
      <ShareHint form={form} />
    </View>
  );
}
