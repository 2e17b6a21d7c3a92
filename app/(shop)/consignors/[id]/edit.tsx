import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { ConsignorForm } from '@/components/consignors/ConsignorForm';
import { ConsignorRoute } from '@/components/consignors/ConsignorRoute';
import { DeleteConsignorButton } from '@/components/consignors/DeleteConsignorButton';
import { useGoBack, useToast } from '@/components/ui';
import type { ConsignorFields } from '@/db/mutations/consignors';
import { pickChangedFields } from '@/domain/changedFields';
import { shortenName } from '@/domain/shortenName';
import { useUpdateConsignor, type ConsignorDetail } from '@/hooks/useConsignors';

function EditConsignorScreen({ detail }: { detail: ConsignorDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const update = useUpdateConsignor();
  // Edits are relative to the opening values, so fields that sync meanwhile are not overwritten.
  const [initialConsignor] = useState(detail.consignor);

  const save = (fields: ConsignorFields, allowLeaving: () => void): void =>
    update.mutate(
      { id: initialConsignor.id, fields: pickChangedFields(initialConsignor, fields) },
      {
        onSuccess() {
          allowLeaving();
          showToast(t('consignors.form.saved', { name: shortenName(fields.name) }));
          goBack();
        },
      },
    );

  return (
    <ConsignorForm
      consignor={initialConsignor}
      isSaving={update.isPending || update.isSuccess}
      error={update.error}
      onSave={save}
      renderFooter={(allowLeaving) => (
        <DeleteConsignorButton detail={detail} allowLeaving={allowLeaving} />
      )}
    />
  );
}

export default function EditConsignorRoute(): ReactElement {
  return (
    <AccessGuard action="manageConsignors">
      <ConsignorRoute>{(detail) => <EditConsignorScreen detail={detail} />}</ConsignorRoute>
    </AccessGuard>
  );
}
