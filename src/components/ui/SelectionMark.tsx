import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

interface SelectionMarkProps {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactElement {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center border-[1.5px]',
        role === 'radio' ? 'rounded-full' : 'rounded-badge',
        isSelected ? 'border-primary bg-primary' : 'border-muted bg-background',
      )}
    >
      {isSelected ? <Icon name="check" size={15} tone="primary-foreground" /> : null}
    </View>
  );
}
