import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Field } from '@/components/ui';

interface ChoiceChipsProps<Value> {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice inside a sheet, where a picker cannot open a second sheet. */
export function ChoiceChips<Value extends string | null>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value ?? ''}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
