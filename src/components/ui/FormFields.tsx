import type { ComponentType, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { MoneyField } from './MoneyField';
import { PasswordField, PercentageField, TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
}

type FormField = <TValues extends FieldValues, TOutput>(
  props: FormFieldProps<TValues, TOutput>,
) => ReactElement;

/** Binds a text field to a react-hook-form value, which holds the text as typed. */
function bindToForm(FieldComponent: ComponentType<TextFieldProps>): FormField {
  return function BoundField({ control, name, ...fieldProps }) {
    const {
      field: { ref, value, onChange, onBlur },
      fieldState: { error },
    } = useController({ control, name });
    return (
      <FieldComponent
        {...fieldProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error?.message}
      />
    );
  };
}

export const FormTextField = bindToForm(TextField);
export const FormPasswordField = bindToForm(PasswordField);
export const FormMoneyField = bindToForm(MoneyField);
export const FormPercentageField = bindToForm(PercentageField);
