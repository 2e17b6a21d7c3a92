import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { Card, KeyValueRow, ListRow, Section, SectionHeader, Text } from '@/components/ui';
import type { ContractDetail } from '@/db/queries/contractDetail';
import { listPartyFacts, listTermFacts, listTotalFacts } from '@/documents/contract';
import type { ContractItem } from '@/domain/contract';
import { useFormatters } from '@/hooks/useFormatters';
import { useDocumentFormatter } from '@/hooks/useLocalization';

function ContractItemRow({ item }: { item: ContractItem }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney, formatPercentage } = useFormatters();
  return (
    <ListRow
      title={item.title}
      caption={t('contracts.form.itemCaption', {
        sku: item.sku,
        commission: formatPercentage(item.commissionPct),
      })}
      amount={formatMoney(item.priceCents)}
      detail={t('contracts.detail.itemShare', { share: formatMoney(item.consignorShareCents) })}
      onPress={() => router.push(`/items/${item.itemId}`)}
    />
  );
}

function ContractFacts({ detail }: { detail: ContractDetail }): ReactElement {
  const formatter = useDocumentFormatter();
  return (
    <Card>
      <View className="flex-row flex-wrap gap-4 pb-2">
        {listPartyFacts(detail.content.parties, formatter).map(({ label, value }) => (
          <View key={label} className="max-w-full grow gap-1">
            <Text variant="label">{label}</Text>
            <Text variant="caption" tone="foreground">
              {value}
            </Text>
          </View>
        ))}
      </View>
      {listTermFacts(detail, formatter).map((fact, index, facts) => (
        <KeyValueRow key={fact.label} {...fact} isLast={index === facts.length - 1} />
      ))}
    </Card>
  );
}

function ContractClauses({ detail }: { detail: ContractDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useDocumentFormatter();
  const { contract, content } = detail;
  const editTerms = {
    label: t('common.actions.edit'),
    onPress: () => router.push('/settings/contract-terms'),
  };
  return (
    <View className="px-gutter pb-10">
      {listTotalFacts(content.items, formatter).map((fact, index) => (
        <KeyValueRow key={fact.label} {...fact} isTotal={index > 0} />
      ))}
      <SectionHeader isFlush title={t('contracts.unsoldItems')} />
      <Text>{t(`contracts.unsoldClauses.${contract.unsoldRule}`)}</Text>
      <SectionHeader
        isFlush
        title={t('contracts.document.terms')}
        action={contract.status === 'draft' ? editTerms : undefined}
      />
      <View className="gap-2">
        {content.terms.split(/\n+/).map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </View>
    </View>
  );
}

interface ContractPreviewProps {
  detail: ContractDetail;
  notices: ReactNode;
}

/** The content of the contract's PDF, in the same order. */
export function ContractPreview({ detail, notices }: ContractPreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlashList
      data={detail.content.items}
      keyExtractor={({ itemId }) => itemId}
      renderItem={({ item }) => <ContractItemRow item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <Section>
            {notices}
            <ContractFacts detail={detail} />
          </Section>
          <SectionHeader title={t('contracts.document.items')} />
        </>
      }
      ListFooterComponent={<ContractClauses detail={detail} />}
    />
  );
}
