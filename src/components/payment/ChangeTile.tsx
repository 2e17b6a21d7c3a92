import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

/** `changeCents` is negative while too little cash was received. */
export function ChangeTile({ changeCents }: { changeCents: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isShort = changeCents < 0;
  return (
    <StatTile
      isHalfWidth
      tone={isShort ? 'warning' : 'success'}
      label={t(isShort ? 'checkout.payment.stillDue' : 'checkout.payment.changeDue')}
      value={formatMoney(Math.abs(changeCents))}
    />
  );
}
