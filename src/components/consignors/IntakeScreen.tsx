import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemRow } from '@/components/inventory/ItemRow';
import {
  Button,
  EmptyState,
  Notice,
  PagedList,
  Screen,
  Section,
  SectionHeader,
  StackHeader,
  Text,
} from '@/components/ui';
import type { Consignor, Item } from '@/db/schema';
import { sumCents } from '@/domain/money';
import { useIntakeItems } from '@/hooks/useContracts';
import { useFormatters } from '@/hooks/useFormatters';

const STEPS = ['items', 'contract', 'labels'] as const;

function IntakeSteps(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section className="flex-row">
      {STEPS.map((step, index) => (
        <View
          key={step}
          className={clsx('flex-1 border-t-4 pt-2', index ? 'border-border' : 'border-accent')}
        >
          <Text variant="small" tone={index ? 'muted' : 'foreground'}>
            {t('consignors.intake.step', {
              number: index + 1,
              name: t(`consignors.intake.steps.${step}`),
            })}
          </Text>
        </View>
      ))}
    </Section>
  );
}

function IntakeSummary({ items }: { items: Item[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const draftCount = items.filter(({ status }) => status === 'draft').length;
  return (
    <>
      {draftCount > 0 ? (
        <Section className="pt-4">
          <Notice
            tone="warning"
            title={t('consignors.intake.drafts', { count: draftCount })}
            message={t('consignors.intake.draftsHint')}
          />
        </Section>
      ) : null}
      <SectionHeader
        title={t('consignors.intake.listTitle', { count: items.length })}
        value={formatMoney(sumCents(items.map(({ priceCents }) => priceCents ?? 0)))}
      />
    </>
  );
}

/** Derives its list from the items without a contract, so an interrupted intake resumes. */
export function IntakeScreen({ consignor }: { consignor: Consignor }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useIntakeItems(consignor.id);
  const items = query.data ?? [];
  const hasItems = items.length > 0;
  return (
    <Screen
      layout="fixed"
      header={<StackHeader backLabel={consignor.name} title={t('consignors.intake.title')} />}
      actions={
        <>
          <Button
            variant={hasItems ? 'secondary' : 'primary'}
            icon="plus"
            collapsedIcon={hasItems ? 'plus' : undefined}
            label={t(hasItems ? 'consignors.intake.addItem' : 'consignors.intake.addFirstItem')}
            onPress={() => router.push(`/items/new?consignorId=${consignor.id}&intake=1`)}
          />
          {hasItems ? (
            <Button
              label={t('consignors.intake.makeContract')}
              isDisabled={items.every(({ status }) => status === 'draft')}
              onPress={() => router.push(`/contracts/new?consignorId=${consignor.id}&intake=1`)}
            />
          ) : null}
        </>
      }
    >
      <PagedList
        query={query}
        rows={items}
        keyExtractor={({ id }) => id}
        renderRow={(item) => (
          <ItemRow item={item} onPress={() => router.push(`/items/${item.id}/edit`)} />
        )}
        header={
          <>
            <IntakeSteps />
            {hasItems ? <IntakeSummary items={items} /> : null}
          </>
        }
        empty={
          <EmptyState
            icon="shopping-bag"
            title={t('consignors.intake.emptyTitle')}
            message={t('consignors.intake.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
