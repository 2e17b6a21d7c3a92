import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDefaultLocationId } from '@/components/catalog/useDefaultLocationId';
import { createFormValues } from '@/components/item-editor/itemForm';
import { NewItemForm } from '@/components/item-editor/NewItemForm';
import { AccessGuard } from '@/components/access/AccessGuard';
import { QueryScreen, StackHeader } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useNewItemDefaults } from '@/hooks/useItemEditor';

type Params = Partial<
  Record<'barcode' | 'consignorId' | 'containerId' | 'copyOf' | 'intake' | 'cart', string>
>;

function NewItem(): ReactElement {
  const { t } = useTranslation();
  const { intake, cart, ...source } = useLocalSearchParams<Params>();
  const formatters = useFormatters();
  const locationId = useDefaultLocationId();
  const query = useNewItemDefaults(source);
  const title = t(source.copyOf ? 'itemEditor.copyTitle' : 'itemEditor.newTitle');

  return (
    <QueryScreen query={query} header={<StackHeader variant="close" title={title} />}>
      {({ fields, isBarcodeTaken }) => (
        <NewItemForm
          title={title}
          initialValues={createFormValues({ locationId, ...fields }, formatters)}
          isIntake={intake === '1'}
          isForCart={cart === '1'}
          barcodeHint={isBarcodeTaken ? t('itemEditor.barcodeStays') : undefined}
        />
      )}
    </QueryScreen>
  );
}

export default function NewItemScreen(): ReactElement {
  return (
    <AccessGuard action="createItem">
      <NewItem />
    </AccessGuard>
  );
}
