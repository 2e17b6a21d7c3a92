import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ConsignorForm } from '@/components/consignors/ConsignorForm';
import { AccessGuard } from '@/components/access/AccessGuard';
import { useCreateConsignor } from '@/hooks/useConsignors';

export default function NewConsignorRoute(): ReactElement {
  const router = useRouter();
  const creation = useCreateConsignor();
  return (
    <AccessGuard action="manageConsignors">
      <ConsignorForm
        isSaving={creation.isPending || creation.isSuccess}
        error={creation.error}
        onSave={(fields, allowLeaving) =>
          creation.mutate(fields, {
            onSuccess(id) {
              allowLeaving();
              router.replace(`/consignors/${id}`);
            },
          })
        }
      />
    </AccessGuard>
  );
}
