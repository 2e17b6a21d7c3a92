import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  Notice,
  Screen,
  StackHeader,
  useDisclosure,
  useGoBack,
  useToast,
} from '@/components/ui';
import type { Item } from '@/db/schema';
import { pickChangedFields } from '@/domain/changedFields';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveItem } from '@/hooks/useSaveItem';

import { DeleteItemSheet } from './DeleteItemSheet';
import { createFormValues } from './itemForm';
import { ItemFormFields } from './ItemFormFields';
import { useItemForm } from './useItemForm';

export function EditItemForm({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const formatters = useFormatters();
  const { saveEdits } = useSaveItem();
  const deleteSheet = useDisclosure();
  // Edits are measured against the item as it was opened, so that a field which another device
  // changes meanwhile is not written back.
  const [openedItem] = useState(item);
  const isDraft = item.status === 'draft';
  const isSold = item.status === 'sold';

  const controller = useItemForm(
    createFormValues(openedItem, formatters),
    async ({ fields, photos, intent, allowLeaving }) => {
      const edits = pickChangedFields(openedItem, fields);
      // The commission that was shown may have come from the previous consignor's contract.
      if (edits.consignorId) edits.commissionPct = fields.commissionPct;
      const status = isDraft && intent === 'save' ? 'in_stock' : undefined;
      await saveEdits({ id: item.id, fields: { ...edits, status } }, photos);
      showToast(t('itemEditor.changesSaved'));
      allowLeaving();
      goBack();
    },
  );
  const { getButtonProps } = controller;

  return (
    <Screen
      layout="form"
      header={
        <StackHeader
          variant="close"
          title={t('itemEditor.editTitle')}
          actions={
            isSold ? null : (
              <IconButton
                icon="trash-2"
                label={t('itemEditor.delete')}
                onPress={deleteSheet.open}
              />
            )
          }
        />
      }
      error={controller.saveError}
      actions={
        <>
          {isDraft ? (
            <Button
              {...getButtonProps('draft')}
              variant="secondary"
              label={t('itemEditor.saveDraft')}
            />
          ) : null}
          <Button {...getButtonProps('save')} label={t('common.actions.save')} />
        </>
      }
    >
      {isSold ? (
        <Notice title={t('itemEditor.soldTitle')} message={t('itemEditor.soldMessage')} />
      ) : null}
      <ItemFormFields controller={controller} />
      <DeleteItemSheet
        {...deleteSheet.sheetProps}
        item={item}
        onDeleted={controller.allowLeaving}
      />
    </Screen>
  );
}
