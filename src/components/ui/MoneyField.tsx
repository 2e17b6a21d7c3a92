import type { ReactElement } from 'react';

import { useFormatters } from '@/hooks/useFormatters';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export function MoneyField(props: TextFieldProps): ReactElement {
  const { getCurrencySymbol } = useFormatters();
  return (
    <TextField
      inputMode="decimal"
      isStrong={Boolean(props.value)}
      leading={
        <Text aria-hidden variant="strong" tone={props.value ? 'foreground' : 'muted'}>
          {getCurrencySymbol()}
        </Text>
      }
      {...props}
    />
  );
}
