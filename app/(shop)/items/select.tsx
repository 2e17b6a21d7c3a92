import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { BulkActionSheets } from '@/components/item-selection/BulkActionSheets';
import { SelectionList } from '@/components/item-selection/SelectionList';
import { SelectionScanner } from '@/components/item-selection/SelectionScanner';
import { useItemSelection } from '@/components/item-selection/useItemSelection';
import { useOpenLabels } from '@/components/labels/useOpenLabels';
import { Button, IconButton, Screen, StackHeader, TextLink } from '@/components/ui';

export default function ItemSelectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { itemId, text = '' } = useLocalSearchParams<{ itemId?: string; text?: string }>();
  const selection = useItemSelection(itemId ? [itemId] : []);
  const openLabels = useOpenLabels();
  const { guardAction } = useUpgradePrompt();
  const menu = useTargetSheet<string[]>();
  const [isScanning, setIsScanning] = useState(false);
  const selectedIds = [...selection.selectedIds];
  const isEmpty = selectedIds.length === 0;

  return (
    <Screen
      layout="fixed"
      areActionsAboveKeyboard={false}
      header={
        <StackHeader
          variant="close"
          backLabel={t('common.actions.done')}
          title={
            isEmpty
              ? t('inventory.selection.title')
              : t('inventory.selection.count', { count: selectedIds.length })
          }
          actions={
            <>
              {isEmpty ? null : (
                <TextLink
                  variant="label"
                  label={t('common.actions.clear')}
                  onPress={selection.clearSelection}
                  className="px-2"
                />
              )}
              <IconButton
                icon={isScanning ? 'list' : 'maximize'}
                label={t(`inventory.selection.${isScanning ? 'stopScanning' : 'startScanning'}`)}
                onPress={() => setIsScanning(!isScanning)}
              />
            </>
          }
        />
      }
      actions={
        <>
          <Button
            variant="secondary"
            collapsedIcon="edit-2"
            label={t('inventory.selection.change')}
            isDisabled={isEmpty}
            onPress={guardAction('editItem', () => menu.open(selectedIds))}
          />
          <Button
            icon="printer"
            label={t('labels.title')}
            isDisabled={isEmpty}
            onPress={() => openLabels(selectedIds)}
          />
        </>
      }
    >
      {isScanning ? (
        <SelectionScanner selection={selection} isPaused={menu.sheetProps.isOpen} />
      ) : (
        <SelectionList selection={selection} initialText={String(text)} />
      )}
      {menu.target ? (
        <BulkActionSheets
          key={menu.key}
          {...menu.sheetProps}
          selectedIds={menu.target}
          onRemoved={selection.clearSelection}
        />
      ) : null}
    </Screen>
  );
}
