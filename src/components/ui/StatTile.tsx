import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PressableArea } from './PressableArea';
import { Text } from './Text';
import { STATUS_STYLES, type StatusTone } from './tones';

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  tone?: StatusTone;
  /** Takes half of the row whatever its content, so a changing figure does not resize it. */
  isHalfWidth?: boolean;
  onPress?: () => void;
}

export function StatTile({
  label,
  value,
  caption,
  tone = 'neutral',
  isHalfWidth,
  onPress,
}: StatTileProps): ReactElement {
  const { fillClass, textTone, captionTone } = STATUS_STYLES[tone];
  return (
    <PressableArea
      accessible
      onPress={onPress}
      className={clsx('max-w-full grow gap-1 p-3.5', isHalfWidth && 'min-w-[48%]', fillClass)}
    >
      <Text variant="label" tone={captionTone}>
        {label}
      </Text>
      <Text variant="heading" tone={textTone}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone={captionTone}>
          {caption}
        </Text>
      ) : null}
    </PressableArea>
  );
}

/** Tiles share a row, and wrap instead of truncating a figure. */
export function StatTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
