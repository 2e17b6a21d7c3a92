import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { ActionSheet, useDisclosure, type SheetControlProps } from '@/components/ui';
import type { Container } from '@/db/schema';
import { useDeleteContainer } from '@/hooks/useContainers';

import { ContainerSheet } from './ContainerSheet';
import { DeleteSheet } from './DeleteSheet';
import { useTargetSheet } from './useTargetSheet';

interface ContainerMenuProps extends SheetControlProps {
  container: Container;
  itemCount: number;
  onShowItems: () => void;
}

/** A container's menu, with the sheets that its actions open. */
export function ContainerMenu({
  container,
  itemCount,
  onShowItems,
  ...sheetProps
}: ContainerMenuProps): ReactElement {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const deleteContainer = useDeleteContainer();
  const router = useRouter();
  const editSheet = useTargetSheet<Container>();
  const deleteSheet = useDisclosure();
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={container.name}
        actions={[
          {
            icon: 'printer',
            label: t('catalog.containers.showLabel'),
            onPress: () => router.push(`/containers/${container.id}/label`),
          },
          {
            icon: 'edit-2',
            label: t('catalog.renameOrMove'),
            onPress: guardAction('manageContainers', () => editSheet.open(container)),
          },
          {
            icon: 'trash-2',
            label: t('common.actions.delete'),
            isDestructive: true,
            onPress: guardAction('manageContainers', deleteSheet.open),
          },
        ]}
      />
      {editSheet.target ? (
        <ContainerSheet
          key={editSheet.key}
          {...editSheet.sheetProps}
          container={editSheet.target}
        />
      ) : null}
      <DeleteSheet
        {...deleteSheet.sheetProps}
        row={container}
        itemCount={itemCount}
        message={t('catalog.containers.deleteMessage')}
        mutation={deleteContainer}
        onShowItems={onShowItems}
      />
    </>
  );
}
