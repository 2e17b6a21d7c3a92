import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { findOptionLabel, type Option } from './options';
import { OptionSheet } from './OptionSheet';
import { useDisclosure } from './useDisclosure';

interface FilterChipProps<TValue extends string> {
  label: string;
  options: readonly Option<TValue>[];
  /** `null` while the filter is off. */
  value: TValue | null;
  onChange: (value: TValue | null) => void;
  /** The text of the row that turns the filter off; defaults to "All". */
  clearLabel?: string;
}

export function FilterChip<TValue extends string>({
  label,
  clearLabel,
  ...choiceProps
}: FilterChipProps<TValue>): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const valueLabel = findOptionLabel(choiceProps.options, choiceProps.value);
  return (
    <>
      <Chip
        label={valueLabel ?? label}
        accessibilityLabel={
          valueLabel && t('common.fields.labelWithValue', { label, value: valueLabel })
        }
        trailingIcon="chevron-down"
        isSelected={choiceProps.value !== null}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        {...choiceProps}
        title={label}
        clearLabel={clearLabel ?? t('common.fields.all')}
        onClear={() => choiceProps.onChange(null)}
      />
    </>
  );
}
