import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1; clamped. */
  ratio: number;
  /** The accessible name. */
  label: string;
  /** `primary` is for the bars of a ranking. */
  tone?: 'accent' | 'primary';
}

export function ProgressBar({ ratio, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(1, Math.max(0, ratio || 0)) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1 bg-border"
    >
      {/* The minimum width keeps progress at 0% from looking like a divider. */}
      <Animated.View style={fillStyle}>
        <View className={clsx('h-1', tone === 'accent' ? 'min-w-1 bg-accent' : 'bg-primary')} />
      </Animated.View>
    </View>
  );
}
