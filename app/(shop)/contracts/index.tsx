import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContractList } from '@/components/contracts/ContractList';
import { AccessGuard } from '@/components/access/AccessGuard';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import {
  Button,
  IconButton,
  OptionSheet,
  Screen,
  Section,
  SegmentedControl,
  StackHeader,
  useDisclosure,
} from '@/components/ui';
import { useConsignorNames } from '@/hooks/useConsignors';

const FILTERS = ['all', 'attention', 'draft'] as const;

function ContractsScreen(): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const router = useRouter();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = FILTERS.find((value) => value === params.filter) ?? 'all';
  const consignorSheet = useDisclosure();
  const consignors = useConsignorNames().data ?? [];
  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader
          backLabel={backLabel}
          title={t('contracts.title')}
          actions={
            <IconButton
              icon="settings"
              label={t('contracts.terms.title')}
              onPress={() => router.push('/settings/contract-terms')}
            />
          }
        />
      }
      actions={<Button icon="plus" label={t('contracts.new')} onPress={consignorSheet.open} />}
    >
      <Section className="pb-1">
        <SegmentedControl
          label={t('contracts.list.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`contracts.list.filters.${value}`) }))}
          value={filter}
          onChange={(value) => router.setParams({ filter: value })}
        />
      </Section>
      <ContractList key={filter} filter={filter} />
      <OptionSheet
        {...consignorSheet.sheetProps}
        title={t('contracts.list.chooseConsignor')}
        options={consignors.map(({ id, name }) => ({ value: id, label: name }))}
        value={null}
        onChange={(consignorId) => router.push(`/contracts/new?consignorId=${consignorId}`)}
        createAction={{ label: t('consignors.new'), onPress: () => router.push('/consignors/new') }}
      />
    </Screen>
  );
}

export default function ContractsRoute(): ReactElement {
  return (
    <AccessGuard action="viewConsignors">
      <ContractsScreen />
    </AccessGuard>
  );
}
