import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { TextTone } from './tones';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'captionStrong' | 'strong' | 'label';
  tone?: TextTone;
  isUnderlined?: boolean;
  className?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  variant = 'captionStrong',
  tone = 'foreground',
  isUnderlined,
  className,
}: TextLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx('min-h-11 min-w-11 flex-row items-center gap-2 active:opacity-60', className)}
    >
      {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
      <Text variant={variant} tone={tone} className={clsx('shrink', isUnderlined && 'underline')}>
        {label}
      </Text>
    </Pressable>
  );
}
