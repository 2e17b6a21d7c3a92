import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContractForm } from '@/components/contracts/ContractForm';
import { AccessGuard } from '@/components/access/AccessGuard';
import { DeletedState, QueryScreen, useGoBack } from '@/components/ui';
import type { DraftInput } from '@/db/mutations/contracts';
import { useDraftContractData, useUpdateContract } from '@/hooks/useContracts';

export default function EditContractRoute(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDraftContractData(id);
  const update = useUpdateContract();

  const save = (input: DraftInput, allowLeaving: () => void): void =>
    update.mutate(
      { ...input, id },
      {
        onSuccess() {
          allowLeaving();
          goBack();
        },
      },
    );

  return (
    <AccessGuard action="manageContracts">
      <QueryScreen
        query={query}
        deleted={
          <DeletedState
            title={t('contracts.form.notDraftTitle')}
            message={t('contracts.form.notDraftMessage')}
          />
        }
      >
        {(data) => (
          <ContractForm
            title={t('contracts.edit')}
            data={data}
            isSaving={update.isPending || update.isSuccess}
            error={update.error}
            onSave={save}
          />
        )}
      </QueryScreen>
    </AccessGuard>
  );
}
