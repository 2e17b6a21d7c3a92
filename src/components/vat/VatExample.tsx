import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { calculateVat } from '@/domain/vat';
import { useFormatters } from '@/hooks/useFormatters';

const EXAMPLE_LINE = { netCents: 10_000, costCents: 4_000, consignorShareCents: null };

interface VatExampleProps {
  vatScheme: 'standard' | 'margin';
  vatRatePct: number;
}

export function VatExample(settings: VatExampleProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Notice
      title={t(`vat.examples.${settings.vatScheme}`, {
        price: formatMoney(EXAMPLE_LINE.netCents),
        cost: formatMoney(EXAMPLE_LINE.costCents),
        vat: formatMoney(calculateVat(EXAMPLE_LINE, settings)),
      })}
      message={settings.vatScheme === 'margin' ? t('vat.marginNote') : undefined}
    />
  );
}
