import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeSearchField } from '@/components/inventory/CodeSearchField';
import { ItemRow } from '@/components/inventory/ItemRow';
import { ScanArea } from '@/components/scanner/ScanArea';
import { EmptyState, PagedList, useIsShortWindow } from '@/components/ui';
import { useItemEntries, useLookUpCode } from '@/hooks/useItemSearch';

import type { ItemSelection } from './useItemSelection';

/** The camera above the selected items, latest first. */
export function SelectionScanner({
  selection,
  isPaused,
}: {
  selection: ItemSelection;
  isPaused: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const lookUpCode = useLookUpCode();
  const entries = useItemEntries([...selection.selectedIds].reverse());
  const isShortWindow = useIsShortWindow();
  const [text, setText] = useState('');

  const selectCode = async (code: string): Promise<boolean> =>
    selection.selectCodeMatch(await lookUpCode(code));

  return (
    <>
      {/* Above the camera, where the keyboard cannot cover it on a small phone. */}
      <CodeSearchField
        value={text}
        onChangeText={setText}
        placeholder={t('inventory.selection.codePlaceholder')}
        onSubmitCode={async (code) => {
          await selectCode(code);
          return true;
        }}
      />
      <ScanArea
        className="mt-2 h-44"
        isPaused={isPaused}
        onScan={async (code) => ((await selectCode(code)) ? 'success' : 'error')}
      />
      <PagedList
        query={entries}
        rows={entries.data}
        keyExtractor={({ id }) => id}
        renderRow={(item) => <ItemRow isSelected item={item} onPress={selection.toggleItem} />}
        empty={
          <EmptyState
            isCompact={isShortWindow}
            icon="maximize"
            title={t('inventory.selection.scanEmptyTitle')}
            message={t('inventory.selection.scanEmptyMessage')}
          />
        }
      />
    </>
  );
}
