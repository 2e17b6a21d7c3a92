import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceCard } from '@/components/payouts/BalanceCard';
import { Chip, StatTile, StatTileRow, Text, TextLink } from '@/components/ui';
import type { ConsignorDetail } from '@/hooks/useConsignors';
import { useFormatters } from '@/hooks/useFormatters';
import { usePaidCents } from '@/hooks/usePayouts';

import { useStartIntake } from './useStartIntake';

function ContactLines({ detail }: { detail: ConsignorDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, address, phone, email, deletedAt } = detail.consignor;
  const startIntake = useStartIntake(id);
  // With nothing to pay out, the screen's main action starts the intake instead.
  const isIntakeShown = !deletedAt && detail.balanceCents > 0;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pb-1">
      <View className="max-w-full grow items-start">
        {[address?.replace(/,?\s*\n\s*/g, ', '), phone, email]
          .filter(Boolean)
          .map((line, index) => (
            <Text key={index} variant="caption" numberOfLines={2} selectable className="max-w-full">
              {line}
            </Text>
          ))}
        {address || deletedAt ? null : (
          <TextLink
            icon="map-pin"
            label={t('consignors.detail.addAddress')}
            onPress={() => router.push(`/consignors/${id}/edit`)}
          />
        )}
      </View>
      {isIntakeShown ? (
        <Chip icon="plus" label={t('consignors.intake.title')} onPress={startIntake} />
      ) : null}
    </View>
  );
}

/** The contact details, balance and figures above the tabs of a consignor's page. */
export function ConsignorOverview({ detail }: { detail: ConsignorDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatWholeMoney } = useFormatters();
  const { consignor, activeItemCount, soldItemCount } = detail;
  const paidCents = usePaidCents(consignor.id).data;
  return (
    <View className="gap-2">
      <ContactLines detail={detail} />
      <BalanceCard consignorId={consignor.id} />
      <StatTileRow>
        <StatTile label={t('consignors.detail.inStock')} value={formatCount(activeItemCount)} />
        <StatTile label={t('consignors.detail.sold')} value={formatCount(soldItemCount)} />
        <StatTile
          label={t('consignors.detail.paid')}
          value={paidCents === undefined ? '–' : formatWholeMoney(paidCents)}
        />
      </StatTileRow>
    </View>
  );
}
