import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, FieldButton, type FieldProps } from './Field';
import { findOptionLabel } from './options';
import { OptionSheet, type OptionChoiceProps } from './OptionSheet';
import { useDisclosure } from './useDisclosure';

export interface ChoiceFieldProps<TValue extends string>
  extends FieldProps, OptionChoiceProps<TValue> {
  isDisabled?: boolean;
}

/** A field that opens an `OptionSheet`, for lists too long for a picker wheel. */
export function OptionField<TValue extends string>({
  label,
  hint,
  error,
  isDisabled,
  ...choiceProps
}: ChoiceFieldProps<TValue>): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { options, value, onClear, clearLabel = t('common.fields.none') } = choiceProps;
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        error={error}
        valueLabel={findOptionLabel(options, value)}
        placeholder={onClear && clearLabel}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <OptionSheet {...sheet.sheetProps} {...choiceProps} title={label} />
    </Field>
  );
}
