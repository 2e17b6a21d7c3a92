import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditItemForm } from '@/components/item-editor/EditItemForm';
import { AccessGuard } from '@/components/access/AccessGuard';
import { QueryScreen, StackHeader } from '@/components/ui';
import { useEditableItem } from '@/hooks/useItemEditor';

export default function EditItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableItem(id);
  return (
    <AccessGuard action="editItem">
      <QueryScreen
        query={query}
        header={<StackHeader variant="close" title={t('itemEditor.editTitle')} />}
      >
        {(item) => <EditItemForm item={item} />}
      </QueryScreen>
    </AccessGuard>
  );
}
