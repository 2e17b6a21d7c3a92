import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { CodeSearchField } from '@/components/inventory/CodeSearchField';
import { ScanArea } from '@/components/scanner/ScanArea';
import {
  Badge,
  Button,
  HeroFigure,
  PagedList,
  ProgressBar,
  Screen,
  Section,
  StackHeader,
  Text,
  useGoBack,
  useToast,
} from '@/components/ui';
import type { CountEntry, CountProgress } from '@/db/queries/inventoryCounts';
import { useFormatters } from '@/hooks/useFormatters';
import { useCountCode, useLatestScans } from '@/hooks/useInventoryCounts';
import type { HapticFeedback } from '@/platform/haptics';

import { CountEntryMenu } from './CountEntryMenu';
import { CountEntryRow } from './CountEntryRow';
import { OUTCOME_TONES } from './outcomeTones';

function RunningCount({ entryCounts }: Pick<CountProgress, 'entryCounts'>): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const foundCount = entryCounts.found ?? 0;
  const expectedCount = foundCount + (entryCounts.unscanned ?? 0);
  const surplusOutcomes = (['misplaced', 'unknown'] as const).filter(
    (outcome) => entryCounts[outcome],
  );
  return (
    <Section className="pb-3 pt-2">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <View className="flex-1">
          <HeroFigure
            value={formatCount(foundCount)}
            accessory={
              <Text tone="muted">{t('inventoryCount.ofExpected', { expectedCount })}</Text>
            }
          />
        </View>
        <View className="items-end gap-1">
          {surplusOutcomes.map((outcome) => (
            <Badge
              key={outcome}
              tone={OUTCOME_TONES[outcome]}
              label={t(`inventoryCount.surplus.${outcome}`, { count: entryCounts[outcome] ?? 0 })}
            />
          ))}
        </View>
      </View>
      <ProgressBar label={t('inventoryCount.progress')} ratio={foundCount / expectedCount} />
    </Section>
  );
}

/** The scanning step of an open count. Each scan is stored, so leaving the screen pauses it. */
export function CountScanner({ count, entryCounts }: CountProgress): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const scans = useLatestScans(count);
  const countCode = useCountCode().mutateAsync;
  const menu = useTargetSheet<CountEntry>();
  const [text, setText] = useState('');

  async function handleScan(code: string): Promise<HapticFeedback> {
    const result = await countCode({ countId: count.id, code });
    if (result === 'repeated' || result === 'container') {
      showToast(t(`inventoryCount.scanResults.${result}`));
      return 'selection';
    }
    if (result === 'found') return 'success';
    return result === 'misplaced' ? 'warning' : 'error';
  }

  return (
    <Screen
      layout="fixed"
      areActionsAboveKeyboard={false}
      header={
        <StackHeader
          variant="close"
          backLabel={t('inventoryCount.scannerTitle', { name: count.scopeName })}
        />
      }
      actions={
        <>
          <Button
            variant="secondary"
            icon="pause"
            collapsedIcon="pause"
            label={t('inventoryCount.pause')}
            onPress={goBack}
          />
          <Button
            label={t('inventoryCount.review')}
            onPress={() => router.replace(`/inventory-count/${count.id}`)}
          />
        </>
      }
    >
      {/* Above the camera, where the keyboard cannot cover it on a small phone. */}
      <CodeSearchField
        placeholder={t('inventoryCount.codePlaceholder')}
        value={text}
        onChangeText={setText}
        onSubmitCode={(code) => handleScan(code).then(() => true)}
      />
      <ScanArea
        className="mt-2 h-[28%] min-h-32"
        isPaused={menu.sheetProps.isOpen}
        onScan={handleScan}
      />
      <RunningCount entryCounts={entryCounts} />
      <PagedList
        query={scans}
        rows={scans.data}
        keyExtractor={({ key }) => key}
        renderRow={(entry) => <CountEntryRow entry={entry} onPress={() => menu.open(entry)} />}
        empty={
          <Section className="pt-3">
            <Text tone="muted">{t('inventoryCount.firstScanHint')}</Text>
          </Section>
        }
      />
      {menu.target ? (
        <CountEntryMenu {...menu.sheetProps} count={count} entry={menu.target} />
      ) : null}
    </Screen>
  );
}
