import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';

interface PaymentInstructionProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the keypad for a method that is settled outside the app. */
export function PaymentInstruction({
  icon,
  title,
  message,
}: PaymentInstructionProps): ReactElement {
  return (
    <View aria-live="polite" className="grow items-center justify-center gap-2 bg-surface p-5">
      <Icon name={icon} size={40} />
      <Text role="heading" variant="heading" className="mt-2 max-w-80 text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {message}
      </Text>
    </View>
  );
}
