import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditItemForm } from '@/components/item-editor/EditItemForm';
import { AccessGuard } from '@/components/access/AccessGuard';
import { QueryState, Screen, StackHeader } from '@/components/ui';
import { useEditableItem } from '@/hooks/useItemEditor';

export default function EditItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableItem(id);
  return (
    <AccessGuard action="editItem">
      {query.data ? (
        <EditItemForm item={query.data} />
      ) : (
        <Screen header={<StackHeader variant="close" title={t('itemEditor.editTitle')} />}>
          <QueryState query={query}>{() => null}</QueryState>
        </Screen>
      )}
    </AccessGuard>
  );
}
