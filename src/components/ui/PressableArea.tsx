import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

interface PressableAreaProps extends ViewProps {
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A button when it has `onPress`, and a plain view otherwise. */
export function PressableArea({
  onPress,
  onLongPress,
  className,
  ...viewProps
}: PressableAreaProps): ReactElement {
  if (!onPress) return <View {...viewProps} className={className} />;
  return (
    <Pressable
      {...viewProps}
      role={viewProps.role ?? 'button'}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={clsx('active:opacity-60', className)}
    />
  );
}
