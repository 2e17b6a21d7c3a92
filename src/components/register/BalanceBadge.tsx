import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

export function BalanceBadge({ differenceCents }: { differenceCents: number }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(Math.abs(differenceCents));
  if (differenceCents === 0) return <Badge tone="success" label={t('register.balance.exact')} />;
  return differenceCents > 0 ? (
    <Badge tone="warning" label={t('register.balance.over', { amount })} />
  ) : (
    <Badge tone="danger" label={t('register.balance.short', { amount })} />
  );
}
