import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { ContractDetail } from '@/db/queries/contractDetail';
import { useFormatters } from '@/hooks/useFormatters';

export function DraftNotices({ detail }: { detail: ContractDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { contract, content } = detail;
  const omittedCount = contract.itemIds.length - content.items.length;
  return (
    <>
      {omittedCount > 0 ? (
        <Notice
          tone="warning"
          title={t('contracts.detail.leftOut', { count: omittedCount })}
          message={t('contracts.detail.leftOutHint', { count: omittedCount })}
          onPress={() => router.push(`/contracts/${contract.id}/edit`)}
        />
      ) : null}
      {content.parties.consignorAddress ? null : (
        <Notice
          icon="map-pin"
          title={t('contracts.detail.noAddress')}
          onPress={() => router.push(`/consignors/${contract.consignorId}/edit`)}
        />
      )}
    </>
  );
}

interface UnsoldNoticeProps {
  detail: ContractDetail;
  isExpired: boolean;
}

export function UnsoldNotice({ detail, isExpired }: UnsoldNoticeProps): ReactElement {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(detail.content.endDate, 'long');
  return (
    <Notice
      tone={isExpired ? 'danger' : 'warning'}
      icon="clock"
      title={t('contracts.detail.unsold', { count: detail.undecidedItems.length })}
      message={t(isExpired ? 'contracts.detail.endedOn' : 'contracts.detail.endsOn', { date })}
    />
  );
}
