import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '@/components/providers/PlatformProvider';
import type { PlainDate } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';

import { Field, FieldButton, type FieldProps } from './Field';
import { useDisclosure } from './useDisclosure';

interface DateFieldProps extends FieldProps {
  value: PlainDate;
  onChange: (date: PlainDate) => void;
  minimumDate?: PlainDate;
  maximumDate?: PlainDate;
}

export function DateField({
  label,
  hint,
  error,
  onChange,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatform();
  const { formatDate } = useFormatters();
  const picker = useDisclosure();
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        error={error}
        icon="calendar"
        maxLineCount={2}
        valueLabel={formatDate(pickerProps.value)}
        onPress={() => {
          Keyboard.dismiss();
          picker.open();
        }}
      />
      {picker.sheetProps.isOpen ? (
        <DatePicker
          {...pickerProps}
          onDismiss={picker.close}
          onSelect={(date) => {
            picker.close();
            onChange(date);
          }}
        />
      ) : null}
    </Field>
  );
}
