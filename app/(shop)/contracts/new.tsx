import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContractForm } from '@/components/contracts/ContractForm';
import { AccessGuard } from '@/components/access/AccessGuard';
import { QueryScreen } from '@/components/ui';
import type { DraftInput } from '@/db/mutations/contracts';
import { useCreateContract, useNewContractData } from '@/hooks/useContracts';

export default function NewContractRoute(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { consignorId = '', intake } = useLocalSearchParams<{
    consignorId?: string;
    intake?: string;
  }>();
  const query = useNewContractData(consignorId);
  const creation = useCreateContract();

  const save = (input: DraftInput, allowLeaving: () => void): void =>
    creation.mutate(
      { ...input, consignorId },
      {
        onSuccess(id) {
          allowLeaving();
          // The intake screen is below this one, and its items are now on the contract.
          if (intake) router.dismiss();
          router.replace(`/contracts/${id}`);
        },
      },
    );

  return (
    <AccessGuard action="manageContracts">
      <QueryScreen query={query}>
        {(data) => (
          <ContractForm
            title={t('contracts.new')}
            data={data}
            isSaving={creation.isPending || creation.isSuccess}
            error={creation.error}
            onSave={save}
          />
        )}
      </QueryScreen>
    </AccessGuard>
  );
}
