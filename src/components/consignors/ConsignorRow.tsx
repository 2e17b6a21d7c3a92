import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListRow, memoByValue, Text } from '@/components/ui';
import type { ConsignorEntry } from '@/db/queries/consignors';
import { useFormatters } from '@/hooks/useFormatters';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map(([firstCodePoint]) => firstCodePoint);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export const ConsignorRow = memoByValue(function ConsignorRow({
  entry,
}: {
  entry: ConsignorEntry;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const { id, name, phone, email, balanceCents } = entry;
  const isNegative = balanceCents < 0;
  return (
    <ListRow
      leading={
        <View aria-hidden className="h-11 w-11 items-center justify-center bg-surface">
          <Text variant="amount" maxFontSizeMultiplier={1}>
            {getInitials(name)}
          </Text>
        </View>
      }
      title={name}
      caption={phone ?? email ?? undefined}
      maxCaptionLineCount={1}
      amount={balanceCents === 0 ? undefined : formatMoney(balanceCents)}
      amountTone={isNegative ? 'danger' : undefined}
      detail={balanceCents === 0 ? t('consignors.list.settled') : undefined}
      badge={
        isNegative ? <Badge tone="danger" label={t('consignors.list.negativeBalance')} /> : null
      }
      onPress={() => router.push(`/consignors/${id}`)}
    />
  );
});
