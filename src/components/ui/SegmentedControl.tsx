import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import type { Option } from './options';
import { Text } from './Text';

interface SegmentedControlProps<TValue extends string> {
  /** The group's accessible name. Wrap the control in `Field` to show it. */
  label: string;
  options: readonly (Option<TValue> & { isDisabled?: boolean })[];
  /** Null until the user has chosen. */
  value: TValue | null;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-surface px-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary-foreground' : 'foreground';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-11 max-w-full grow py-[3px] active:opacity-60',
              option.isDisabled && 'opacity-40',
            )}
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-chip px-2 py-1',
                isSelected ? 'bg-primary' : 'bg-surface',
              )}
            >
              {option.icon ? <Icon name={option.icon} size={15} tone={tone} /> : null}
              <Text variant="captionStrong" tone={tone} className="shrink">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
