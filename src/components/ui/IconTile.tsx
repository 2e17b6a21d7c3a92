import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { STATUS_STYLES, type StatusTone } from './tones';

const SIZES = {
  small: { className: 'h-9 w-9', iconSize: 18 },
  medium: { className: 'h-14 w-14', iconSize: 24 },
  large: { className: 'h-20 w-20', iconSize: 34 },
} as const;

interface IconTileProps {
  icon: IconName;
  size?: keyof typeof SIZES;
  tone?: StatusTone;
  isRound?: boolean;
}

export function IconTile({
  icon,
  size = 'small',
  tone = 'neutral',
  isRound,
}: IconTileProps): ReactElement {
  const { fillClass, textTone } = STATUS_STYLES[tone];
  return (
    <View
      className={clsx(
        'items-center justify-center',
        SIZES[size].className,
        fillClass,
        isRound && 'rounded-full',
      )}
    >
      <Icon name={icon} size={SIZES[size].iconSize} tone={textTone} />
    </View>
  );
}
