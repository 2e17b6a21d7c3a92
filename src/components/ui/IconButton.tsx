import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  surface: { className: 'bg-surface', tone: 'foreground' },
  primary: { className: 'bg-primary', tone: 'primary-foreground' },
  plain: { className: '', tone: 'foreground' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { className, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-control active:opacity-60',
        isDisabled && 'opacity-30',
        className,
      )}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
