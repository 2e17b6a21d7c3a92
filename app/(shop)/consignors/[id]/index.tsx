import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsignorHeader } from '@/components/consignors/ConsignorHeader';
import { ConsignorRoute } from '@/components/consignors/ConsignorRoute';
import { ConsignorTabs } from '@/components/consignors/ConsignorTabs';
import { useStartIntake } from '@/components/consignors/useStartIntake';
import { Button, Screen } from '@/components/ui';
import type { ConsignorDetail } from '@/hooks/useConsignors';

function ConsignorScreen({ detail }: { detail: ConsignorDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { consignor, balanceCents } = detail;
  const startIntake = useStartIntake(consignor.id);
  return (
    <Screen
      layout="fixed"
      header={<ConsignorHeader consignor={consignor} />}
      actions={
        <>
          <Button
            variant="secondary"
            collapsedIcon="file-plus"
            label={t('contracts.new')}
            isDisabled={consignor.deletedAt !== null}
            onPress={() => router.push(`/contracts/new?consignorId=${consignor.id}`)}
          />
          {balanceCents > 0 || consignor.deletedAt ? (
            <Button
              label={t('consignors.detail.recordPayout')}
              isDisabled={balanceCents <= 0}
              onPress={() => router.push(`/payouts/new?consignorId=${consignor.id}`)}
            />
          ) : (
            <Button label={t('consignors.intake.start')} onPress={startIntake} />
          )}
        </>
      }
    >
      <ConsignorTabs detail={detail} />
    </Screen>
  );
}

export default function ConsignorDetailRoute(): ReactElement {
  return <ConsignorRoute>{(detail) => <ConsignorScreen detail={detail} />}</ConsignorRoute>;
}
