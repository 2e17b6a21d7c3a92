import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemBrowser } from '@/components/inventory/ItemBrowser';
import { ItemRow } from '@/components/inventory/ItemRow';
import { useCriteriaParams } from '@/components/inventory/useCriteriaParams';
import { TextLink, useToast } from '@/components/ui';
import { useLookUpCode } from '@/hooks/useItemSearch';

import type { ItemSelection } from './useItemSelection';

export function SelectionList({
  selection,
  initialText,
}: {
  selection: ItemSelection;
  initialText: string;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const lookUpCode = useLookUpCode();
  const [params] = useCriteriaParams();
  const [text, setText] = useState(initialText);

  async function selectCode(code: string): Promise<boolean> {
    const match = await lookUpCode(code);
    if (match.kind === 'unknown') return false;
    await selection.selectCodeMatch(match);
    return true;
  }

  function selectAll(): void {
    selection
      .selectMatches({ ...params, text })
      .catch(() => showToast(t('common.loadFailed.title'), { isError: true }));
  }

  return (
    <ItemBrowser
      isActiveOnly
      text={text}
      onChangeText={setText}
      onSubmitCode={selectCode}
      toolbarAction={<TextLink label={t('inventory.selection.selectAll')} onPress={selectAll} />}
      renderRow={(item) => (
        <ItemRow
          item={item}
          isSelected={selection.selectedIds.has(item.id)}
          onPress={selection.toggleItem}
        />
      )}
    />
  );
}
