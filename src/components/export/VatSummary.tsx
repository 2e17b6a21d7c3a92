import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyValueRow, Notice, SectionHeader } from '@/components/ui';
import type { VatGroup } from '@/db/queries/vatSummary';
import { sumCents } from '@/domain/money';
import { useFormatters } from '@/hooks/useFormatters';

export function VatSummary({ groups }: { groups: VatGroup[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercentage } = useFormatters();
  const sumField = (field: 'refundedVatCents' | 'vatCents' | 'missingCostCount'): number =>
    sumCents(groups.map((group) => group[field]));
  const missingCostCount = sumField('missingCostCount');
  return (
    <View>
      <SectionHeader isFlush title={t('export.vat.title')} />
      {groups.map(({ vatScheme, vatRatePct, salesVatCents }) => (
        <KeyValueRow
          key={`${vatScheme}-${vatRatePct}`}
          label={t(vatScheme === 'margin' ? 'export.vat.margin' : 'export.vat.standard', {
            rate: formatPercentage(vatRatePct),
          })}
          value={formatMoney(salesVatCents)}
        />
      ))}
      <KeyValueRow
        label={t('export.vat.refunded')}
        value={formatMoney(-sumField('refundedVatCents'))}
      />
      <KeyValueRow
        isTotal
        label={t('export.vat.total')}
        value={formatMoney(sumField('vatCents'))}
      />
      {missingCostCount > 0 ? (
        <Notice
          tone="warning"
          title={t('export.vat.missingCost', { count: missingCostCount })}
          message={t('export.vat.missingCostMessage')}
        />
      ) : null}
    </View>
  );
}
