import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Text, type IconName } from '@/components/ui';

interface StepperProps {
  /** `value` in words. */
  text: string;
  value: number;
  range: { min: number; max: number; step: number };
  decrease: { icon: IconName; label: string };
  increase: { icon: IconName; label: string };
  onChange: (value: number) => void;
}

export function Stepper({
  text,
  value,
  range,
  decrease,
  increase,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-control bg-surface">
      <IconButton
        {...decrease}
        isDisabled={value <= range.min}
        onPress={() => onChange(value - range.step)}
      />
      <Text variant="captionStrong" aria-live="polite" className="flex-1 text-center">
        {text}
      </Text>
      <IconButton
        {...increase}
        isDisabled={value >= range.max}
        onPress={() => onChange(value + range.step)}
      />
    </View>
  );
}
