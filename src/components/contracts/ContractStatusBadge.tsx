import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusTone } from '@/components/ui';
import {
  getContractStatus,
  getDaysUntilImminentEnd,
  type ContractState,
  type ContractStatus,
} from '@/domain/contract';
import type { PlainDate } from '@/domain/period';

const STATUS_TONES: Record<ContractStatus, StatusTone> = {
  draft: 'neutral',
  signed: 'success',
  expired: 'danger',
  closed: 'neutral',
};

interface ContractStatusBadgeProps {
  state: ContractState;
  today: PlainDate;
}

export function ContractStatusBadge({ state, today }: ContractStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const dayCount = getDaysUntilImminentEnd(state, today);
  if (dayCount !== null) {
    return <Badge tone="warning" label={t('contracts.daysLeft', { count: dayCount })} />;
  }
  const status = getContractStatus(state, today);
  return <Badge tone={STATUS_TONES[status]} label={t(`contracts.status.${status}`)} />;
}
