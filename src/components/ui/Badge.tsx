import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { STATUS_STYLES, type StatusTone } from './tones';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { fillClass, captionTone } = STATUS_STYLES[tone];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-badge px-1.5 py-0.5',
        fillClass,
        className,
      )}
    >
      {icon ? <Icon name={icon} size={12} tone={captionTone} /> : null}
      <Text variant="small" tone={captionTone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
