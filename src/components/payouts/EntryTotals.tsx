import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyValueRow } from '@/components/ui';
import type { LedgerEntry } from '@/domain/ledger';
import { listGroupTotals, sumAmounts } from '@/domain/payout';
import { useFormatters } from '@/hooks/useFormatters';

/** The sum below a list of entries, by group when there are several. */
export function EntryTotals({ entries }: { entries: LedgerEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const groupTotals = listGroupTotals(entries);
  return (
    <View className="px-gutter pt-1">
      {groupTotals.length > 1
        ? groupTotals.map(({ group, amountCents }) => (
            <KeyValueRow
              key={group}
              label={t(`payouts.groups.${group}`)}
              value={formatSignedMoney(amountCents)}
            />
          ))
        : null}
      <KeyValueRow
        isTotal
        label={t('payouts.statement.total')}
        value={formatMoney(sumAmounts(entries))}
      />
    </View>
  );
}
