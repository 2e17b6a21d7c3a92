import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, SectionHeader, SwitchRow } from '@/components/ui';
import type { RefundInput } from '@/db/mutations/refunds';
import type { SaleLine } from '@/db/schema';
import { getNetCents } from '@/domain/refund';
import { useFormatters } from '@/hooks/useFormatters';

type Selection = RefundInput['lines'];

interface RefundLinePickerProps {
  lines: SaleLine[];
  value: Selection;
  onChange: (selection: Selection) => void;
}

export function RefundLinePicker({ lines, value, onChange }: RefundLinePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const findEntry = (lineId: string): Selection[number] | undefined =>
    value.find(({ saleLineId }) => saleLineId === lineId);
  const omitEntry = (lineId: string): Selection =>
    value.filter(({ saleLineId }) => saleLineId !== lineId);
  const setEntry = (saleLineId: string, removeItem: boolean): void =>
    onChange([...omitEntry(saleLineId), { saleLineId, removeItem }]);

  const selectAll = {
    label: t('sales.refund.selectAll'),
    onPress: (): void =>
      onChange(lines.map(({ id }) => findEntry(id) ?? { saleLineId: id, removeItem: false })),
  };
  const selectNone = { label: t('common.actions.clear'), onPress: (): void => onChange([]) };
  const bulkAction = lines.every(({ id }) => findEntry(id)) ? selectNone : selectAll;

  return (
    <>
      <SectionHeader
        title={t('sales.refund.lines')}
        action={lines.length > 1 ? bulkAction : undefined}
      />
      {lines.map((line) => {
        const entry = findEntry(line.id);
        const isConflict = line.conflictStatus === 'open';
        return (
          <Fragment key={line.id}>
            <ListRow
              title={line.titleSnapshot}
              caption={
                isConflict ? t('sales.refund.conflictHint') : (line.skuSnapshot ?? undefined)
              }
              amount={formatMoney(getNetCents(line))}
              previousAmount={line.discountCents > 0 ? formatMoney(line.priceCents) : undefined}
              isSelected={entry !== undefined}
              onPress={() => (entry ? onChange(omitEntry(line.id)) : setEntry(line.id, false))}
            />
            {entry && line.itemId !== null && !isConflict ? (
              <View className="border-b border-border bg-surface px-gutter py-1">
                <SwitchRow
                  label={t('sales.refund.damaged')}
                  caption={t(`sales.refund.${entry.removeItem ? 'damagedHint' : 'restockHint'}`)}
                  value={entry.removeItem}
                  onChange={(removeItem) => setEntry(line.id, removeItem)}
                />
              </View>
            ) : null}
          </Fragment>
        );
      })}
    </>
  );
}
